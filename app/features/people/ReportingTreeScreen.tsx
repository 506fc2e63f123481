import { useState } from 'react';
import { Pressable, View } from 'react-native';

import type { Member } from '../../api/schema';
import { Icon, ListCard, ListRow, ListSkeleton, PagedList, Screen, Text } from '../../components';
import { useMember } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { formatCount, formatNumber } from '../../utils/format';
import { useMemberProfile, useMembers } from '../organisation/queries';
import { PersonRow } from './components/PersonRow';

/** Shows the team of `managerId`, or with null the members who have no manager. */
type SelectLevel = (managerId: string | null) => void;

/** A vertical line under the centre of the avatar above it. */
function Connector({ label }: { label?: string }) {
  return (
    <View className="ml-[35px] min-h-4 justify-center border-l-2 border-primary pl-3">
      {label ? (
        <Text variant="label" color="muted" role="heading" className="py-2.5">
          {label}
        </Text>
      ) : null}
    </View>
  );
}

function ManagerChain({ managerId, onSelect }: { managerId: string; onSelect: SelectLevel }) {
  const { data: manager, isPending } = useMemberProfile(managerId);
  if (!manager) return isPending && <ListSkeleton rowCount={2} />;
  return (
    <View className="-mb-3">
      <ListCard>
        <ListRow
          icon="arrow-up"
          tone="grey"
          title={manager.manager_name ?? 'Top level'}
          subtitle={manager.manager_id ? 'One level up' : 'Everyone without a manager'}
          onPress={() => onSelect(manager.manager_id)}
        />
      </ListCard>
      <Connector />
      <View className="rounded-card border-2 border-primary bg-surface px-3.5">
        <PersonRow member={manager} />
      </View>
      <Connector label={formatCount(manager.report_count, 'direct report')} />
    </View>
  );
}

function TeamButton({ member, onPress }: { member: Member; onPress: () => void }) {
  return (
    <Pressable
      role="button"
      aria-label={`${formatCount(member.report_count, 'report')} of ${member.name}`}
      onPress={onPress}
      className="min-h-11 justify-center px-2 active:opacity-60"
    >
      <View className="flex-row items-center gap-1 rounded-full bg-blue-tint py-1.5 pl-2.5 pr-1.5">
        <Icon name="people-outline" size={16} color="blue" />
        <Text variant="label" weight="semibold" color="blue" isTabular>
          {formatNumber(member.report_count)}
        </Text>
        <Icon name="chevron-forward" size={14} color="blue" />
      </View>
    </Pressable>
  );
}

function TreeLevel({ managerId, onSelect }: { managerId: string | null; onSelect: SelectLevel }) {
  const members = useMembers(managerId ? { manager_id: managerId } : { top_level_only: true });
  return (
    <PagedList
      query={members}
      header={
        managerId ? (
          <ManagerChain managerId={managerId} onSelect={onSelect} />
        ) : (
          <Text color="muted">These people have no manager.</Text>
        )
      }
      getKey={({ id }) => id}
      renderItem={(member) => (
        <PersonRow
          member={member}
          actions={
            member.report_count > 0 ? (
              <TeamButton member={member} onPress={() => onSelect(member.id)} />
            ) : undefined
          }
        />
      )}
      empty={{
        icon: 'git-network-outline',
        title: 'No direct reports',
        message: 'An admin sets who each person reports to.',
      }}
    />
  );
}

/** Who reports to whom, one team at a time. It opens on the member's own team. */
export function ReportingTreeScreen({ route }: ScreenProps<'ReportingTree'>) {
  const { id, manager_id, report_count } = useMember();
  const [managerId, setManagerId] = useState(
    route.params?.managerId ?? (report_count > 0 ? id : manager_id),
  );
  return (
    <Screen title="Reporting tree" isScrollable={false}>
      {/* The key resets the scroll offset at each level. */}
      <TreeLevel key={managerId} managerId={managerId} onSelect={setManagerId} />
    </Screen>
  );
}
