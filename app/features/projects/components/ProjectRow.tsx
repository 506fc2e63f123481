import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import type { Project } from '../../../api/schema';
import { Avatar, Icon, ListCard, Skeleton, Text } from '../../../components';
import { ProjectProgress } from './ProjectProgress';

const SKELETON_ROW_COUNT = 3;

/** The loading state of a list of `ProjectRow`. */
export function ProjectListSkeleton() {
  return (
    <ListCard>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} className="gap-3 py-3.5">
          <View className="flex-row items-center gap-3">
            <Skeleton className="h-10 w-10 rounded-full" />
            <Skeleton className="h-3 w-1/2 rounded-full" />
          </View>
          <Skeleton className="h-1.5 rounded-full" />
          <Skeleton className="h-2.5 w-1/3 rounded-full" />
        </View>
      ))}
    </ListCard>
  );
}

/** A project with its owner and progress. It opens the project. */
export function ProjectRow({ project }: { project: Project }) {
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Project', { id: project.id })}
      className="gap-3 py-3.5 active:opacity-60"
    >
      <View className="flex-row items-center gap-3">
        <Avatar name={project.name} />
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={2}>
            {project.name}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {project.owner_name}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="muted" />
      </View>
      <ProjectProgress project={project} />
    </Pressable>
  );
}
