import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import type { Project } from '../../../api/schema';
import { Avatar, Card, Icon, IconCircle, Text, type IconName } from '../../../components';
import { useMoney } from '../../../hooks';
import type { Tone } from '../../../theme';
import { abridgeNames } from '../../../utils/abridgeNames';
import { ProjectProgress } from './ProjectProgress';

interface LinkTileProps {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

function LinkTile({ label, icon, tone, onPress }: LinkTileProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-11 grow flex-row items-center gap-2 rounded-card bg-surface p-3 active:opacity-60"
    >
      <IconCircle icon={icon} tone={tone} size={32} />
      <Text variant="label" weight="semibold" isTabular className="shrink grow">
        {label}
      </Text>
      <Icon name="chevron-forward" size={16} color="muted" />
    </Pressable>
  );
}

/** A project's description, owner and progress, and links to its costs, thread and opportunity. */
export function ProjectSummary({ project, costMinor }: { project: Project; costMinor?: number }) {
  const navigation = useNavigation();
  const money = useMoney();
  const { id, thread_id: threadId, opportunity_id: opportunityId } = project;
  const otherNames = (project.members ?? [])
    .filter((member) => member.id !== project.owner_id)
    .map(({ name }) => name);

  return (
    <>
      <Card className="gap-3">
        <View className="gap-1">
          <Text variant="heading">{project.name}</Text>
          {project.description ? (
            <Text color="muted" selectable>
              {project.description}
            </Text>
          ) : null}
        </View>
        <View className="flex-row items-center gap-2">
          <Avatar name={project.owner_name} size={28} />
          <Text variant="label" className="flex-1">
            {abridgeNames([project.owner_name, ...otherNames], 1)}
          </Text>
        </View>
        <ProjectProgress project={project} />
      </Card>
      <View className="flex-row flex-wrap gap-3">
        <LinkTile
          label={costMinor === undefined ? 'Costs' : `Costs ${money.format(costMinor)}`}
          icon="receipt-outline"
          tone="amber"
          onPress={() => navigation.navigate('ProjectCosts', { id })}
        />
        {threadId && (
          <LinkTile
            label="Chat"
            icon="chatbubbles-outline"
            tone="blue"
            onPress={() => navigation.navigate('Thread', { id: threadId })}
          />
        )}
        {opportunityId && (
          <LinkTile
            label="Opportunity"
            icon="trending-up-outline"
            tone="green"
            onPress={() => navigation.navigate('Opportunity', { id: opportunityId })}
          />
        )}
      </View>
    </>
  );
}
