import { useState } from 'react';
import { View } from 'react-native';

import {
  Avatar,
  IconButton,
  ListRow,
  PagedList,
  Screen,
  SegmentedControl,
  type EmptyStateProps,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { describeMember } from './describeMember';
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

/** The organisation's active or deactivated members. */
export function MembersScreen({ navigation }: ScreenProps<'Members'>) {
  const [status, setStatus] = useState<MemberStatus>('active');
  const [search, setSearch] = useState('');
  const members = useMembers({ active: status === 'active', q: search || undefined });

  return (
    <Screen
      title="Members"
      isScrollable={false}
      action={
        <IconButton
          icon="person-add-outline"
          label="Invite someone"
          onPress={() => navigation.navigate('InviteForm')}
        />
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
            leading={<Avatar name={member.name} />}
            onPress={() => navigation.navigate('Member', { memberId: member.id })}
          />
        )}
        empty={EMPTY_STATES[status]}
      />
    </Screen>
  );
}
