import { useState } from 'react';
import { View } from 'react-native';

import type { Member } from '../../api/schema';
import {
  Badge,
  Button,
  ListRow,
  PagedList,
  Screen,
  SegmentedControl,
  type EmptyStateProps,
} from '../../components';
import { useMember } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { MemberAvatar } from '../people/components/MemberAvatar';
import { describeMember, getMembershipStatus } from './describeMember';
import { useMembers } from './queries';

const STATUS_OPTIONS = [
  { value: 'active', label: 'Active' },
  { value: 'deactivated', label: 'Deactivated' },
] as const;

type MemberStatus = (typeof STATUS_OPTIONS)[number]['value'];

const EMPTY_STATES: Record<MemberStatus, EmptyStateProps> = {
  active: {
    icon: 'people-outline',
    title: 'No members',
    message: 'Invite your team to get started.',
  },
  deactivated: {
    icon: 'person-remove-outline',
    tone: 'grey',
    title: 'Nobody is deactivated',
    message: 'People who leave show here, with their history.',
  },
};

function renderStatus(member: Member) {
  const status = getMembershipStatus(member);
  return status && <Badge {...status} />;
}

/** The organisation's active or deactivated members. */
export function MembersScreen({ navigation }: ScreenProps<'Members'>) {
  const isAdmin = useMember().role === 'admin';
  const [status, setStatus] = useState<MemberStatus>('active');
  const [search, setSearch] = useState('');
  const members = useMembers({ active: status === 'active', q: search || undefined });

  return (
    <Screen
      title="Members"
      isScrollable={false}
      footer={
        <View className="flex-row gap-2">
          <Button
            label="Import"
            icon="swap-vertical-outline"
            variant={isAdmin ? 'secondary' : 'primary'}
            className="flex-1"
            onPress={() => navigation.navigate('MemberImport')}
          />
          {isAdmin && (
            <Button
              label="Invite"
              icon="person-add-outline"
              className="flex-1"
              onPress={() => navigation.navigate('InviteForm')}
            />
          )}
        </View>
      }
    >
      <View className="px-4 pb-3">
        <SegmentedControl options={STATUS_OPTIONS} value={status} onChange={setStatus} />
      </View>
      <PagedList
        query={members}
        search={{ placeholder: 'Search members', onSearch: setSearch }}
        getKey={(member) => member.id}
        renderItem={(member) => (
          <ListRow
            title={member.name}
            subtitle={describeMember(member)}
            leading={<MemberAvatar member={member} />}
            trailing={renderStatus(member)}
            onPress={() => navigation.navigate('Member', { memberId: member.id })}
          />
        )}
        empty={EMPTY_STATES[status]}
      />
    </Screen>
  );
}
