import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Member } from '../../api/schema';
import { IconButton, PagedList, Screen } from '../../components';
import { useMember } from '../../hooks';
import { MemberSheet } from '../organisation/components/MemberSheet';
import { ThreadRow } from './components/ThreadRow';
import { useThreads } from './queries';
import { useOpenDirectThread } from './useOpenDirectThread';

/** The Chat tab: the member's threads, and the way to start one. */
export function ChatScreen() {
  const navigation = useNavigation();
  const member = useMember();
  const [search, setSearch] = useState('');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const threads = useThreads(search);
  const openDirectThread = useOpenDirectThread();
  const openPicker = () => setIsPickerOpen(true);

  function handleSelect({ id }: Member) {
    setIsPickerOpen(false);
    void openDirectThread.run(id);
  }

  return (
    <Screen
      title="Chat"
      hasLargeTitle
      isScrollable={false}
      secondaryAction={
        <IconButton
          icon="people-outline"
          label="New group"
          onPress={() => navigation.navigate('NewGroup')}
        />
      }
      action={<IconButton icon="create-outline" label="New message" onPress={openPicker} />}
    >
      <PagedList
        query={threads}
        search={{ placeholder: 'Search chats', onSearch: setSearch }}
        getKey={(thread) => thread.id}
        renderItem={(thread) => <ThreadRow thread={thread} />}
        empty={{
          icon: 'chatbubbles-outline',
          title: 'No chats yet',
          message: 'Message a colleague or start a group.',
          action: { label: 'Start a chat', onPress: openPicker },
        }}
      />
      <MemberSheet
        title="New message"
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        excludedIds={[member.id]}
        selectedIds={[]}
        onSelect={handleSelect}
      />
    </Screen>
  );
}
