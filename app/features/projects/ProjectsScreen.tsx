import { useState } from 'react';
import { Pressable, View } from 'react-native';

import type { Project, ProjectState } from '../../api/schema';
import {
  Avatar,
  Icon,
  IconButton,
  ListCard,
  ListRow,
  PagedList,
  Screen,
  SegmentedControl,
  Text,
  type EmptyStateProps,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { ProjectProgress } from './components/ProjectProgress';
import { useProjects } from './queries';

const STATE_OPTIONS: { value: ProjectState; label: string }[] = [
  { value: 'active', label: 'Active' },
  { value: 'archived', label: 'Archived' },
];

function ProjectRow({ project, onPress }: { project: Project; onPress: () => void }) {
  return (
    <Pressable role="button" onPress={onPress} className="gap-3 py-3.5 active:opacity-60">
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

/** The active or archived projects that the member may open, with their progress. */
export function ProjectsScreen({ navigation }: ScreenProps<'Projects'>) {
  const [state, setState] = useState<ProjectState>('active');
  const [search, setSearch] = useState('');
  const projects = useProjects(state, search);
  const newProject = { label: 'New project', onPress: () => navigation.navigate('ProjectForm') };
  const emptyStates: Record<ProjectState, EmptyStateProps> = {
    active: {
      icon: 'briefcase-outline',
      title: 'No projects yet',
      message: 'Group tasks, owners and due dates in one place.',
      action: newProject,
    },
    archived: {
      icon: 'archive-outline',
      tone: 'grey',
      title: 'Nothing archived',
      message: 'Finished projects show here, with their tasks and costs.',
    },
  };

  return (
    <Screen
      title="Projects"
      isScrollable={false}
      action={<IconButton icon="add" {...newProject} />}
    >
      <View className="px-4 pb-3">
        <SegmentedControl options={STATE_OPTIONS} value={state} onChange={setState} />
      </View>
      <PagedList
        query={projects}
        search={{ placeholder: 'Search projects', onSearch: setSearch }}
        header={
          state === 'active' &&
          search === '' && (
            <ListCard>
              <ListRow
                title="My tasks"
                subtitle="Everything assigned to you"
                icon="checkbox-outline"
                tone="green"
                onPress={() => navigation.navigate('MyTasks')}
              />
            </ListCard>
          )
        }
        getKey={(project) => project.id}
        renderItem={(project) => (
          <ProjectRow
            project={project}
            onPress={() => navigation.navigate('Project', { id: project.id })}
          />
        )}
        empty={emptyStates[state]}
      />
    </Screen>
  );
}
