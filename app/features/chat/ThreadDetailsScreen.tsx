import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import type { Member, Thread } from '../../api/schema';
import {
  Avatar,
  ListCard,
  ListRow,
  ListSkeleton,
  PagedList,
  QueryScreen,
  Screen,
  SectionHeader,
  Skeleton,
  SwitchField,
  Text,
  type QueryResult,
} from '../../components';
import { useApi, useApiAction, useIsOffline, useMember, useNameSearch } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { MemberSheet } from '../organisation/components/MemberSheet';
import { RenameSheet } from './components/RenameSheet';
import { ThreadMemberRow } from './components/ThreadMemberRow';
import { describeThread } from './describeMessage';
import { useThread } from './queries';

const SKELETON = (
  <>
    <View className="items-center gap-3 py-3">
      <Skeleton className="h-[72px] w-[72px] rounded-full" />
      <Skeleton className="h-5 w-1/3 rounded-full" />
      <Skeleton className="h-3 w-1/4 rounded-full" />
    </View>
    <ListSkeleton />
  </>
);

function ThreadSettings({ thread, onRename }: { thread: Thread; onRename: () => void }) {
  const api = useApi();
  const navigation = useNavigation();
  const member = useMember();
  const isOffline = useIsOffline();
  const { id, project_id: projectId } = thread;
  const mute = useApiAction({
    request: (is_muted: boolean) =>
      api.put('/threads/{id}/mute', { path: { id }, body: { is_muted } }),
  });
  const leave = useApiAction({
    request: () =>
      api.delete('/threads/{id}/members/{member_id}', { path: { id, member_id: member.id } }),
    confirmation: {
      title: 'Leave this group?',
      message: 'You can’t read it again unless someone adds you back.',
      confirmLabel: 'Leave',
      isDestructive: true,
    },
    successMessage: 'You left the group',
    // Closes this screen and the thread below it.
    onSuccess: () => navigation.dispatch(StackActions.pop(2)),
  });

  return (
    <ListCard>
      <SwitchField
        label="Mute"
        hint="Notify me only when I’m mentioned."
        icon="notifications-off-outline"
        tone="amber"
        value={thread.is_muted}
        onChange={mute.run}
        isDisabled={isOffline}
      />
      {projectId && (
        <ListRow
          title="Open project"
          icon="briefcase-outline"
          tone="violet"
          onPress={() => navigation.navigate('Project', { id: projectId })}
        />
      )}
      {!thread.is_direct && <ListRow title="Rename" icon="create-outline" onPress={onRename} />}
      {!thread.is_direct && (
        <ListRow title="Leave group" icon="exit-outline" tone="red" onPress={() => leave.run()} />
      )}
    </ListCard>
  );
}

function ThreadDetails({ thread, query }: { thread: Thread; query: QueryResult<Thread> }) {
  const api = useApi();
  const [openSheet, setOpenSheet] = useState<'rename' | 'add'>();
  const closeSheet = () => setOpenSheet(undefined);
  const list = useNameSearch({ ...query, data: thread.members }, 'Search people');
  const addition = useApiAction({
    request: ({ id }: Member) =>
      api.post('/threads/{id}/members', { path: { id: thread.id }, body: { member_ids: [id] } }),
    successMessage: 'Added to the group',
  });
  const addAction = { label: 'Add people', onPress: () => setOpenSheet('add') };

  return (
    <Screen title="Chat details" isScrollable={false}>
      <PagedList
        {...list}
        header={
          <>
            <View className="items-center gap-1 py-2">
              <Avatar name={thread.name} size={72} />
              <Text variant="heading" className="mt-1 text-center">
                {thread.name}
              </Text>
              <Text color="muted">{describeThread(thread)}</Text>
            </View>
            <ThreadSettings thread={thread} onRename={() => setOpenSheet('rename')} />
            <SectionHeader title="People" action={thread.is_direct ? undefined : addAction} />
          </>
        }
        getKey={(member) => member.id}
        renderItem={(member) => <ThreadMemberRow thread={thread} member={member} />}
        empty={{ icon: 'people-outline', title: 'Nobody here', message: 'Add people to start.' }}
      />
      <RenameSheet thread={thread} isOpen={openSheet === 'rename'} onClose={closeSheet} />
      <MemberSheet
        isMultiple
        title="Add people"
        isOpen={openSheet === 'add'}
        onClose={closeSheet}
        excludedIds={thread.member_ids}
        selectedIds={[]}
        onSelect={addition.run}
      />
    </Screen>
  );
}

/** A thread's members and settings. */
export function ThreadDetailsScreen({ route }: ScreenProps<'ThreadDetails'>) {
  const query = useThread(route.params.id);
  return (
    <QueryScreen title="Chat details" query={query} skeleton={SKELETON}>
      {(thread) => <ThreadDetails thread={thread} query={query} />}
    </QueryScreen>
  );
}
