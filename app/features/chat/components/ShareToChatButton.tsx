import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { useState } from 'react';

import type { CardInput } from '../../../api/schema';
import { Avatar, Icon, IconButton, ListRow, PagedList, Sheet } from '../../../components';
import { useApi, useApiAction, useIsOffline } from '../../../hooks';
import { createId } from '../../../utils/createId';
import { describeThread } from '../describeMessage';
import { useThreads } from '../queries';

function ThreadOptions({ card, onShared }: { card: CardInput; onShared: () => void }) {
  const api = useApi();
  const [search, setSearch] = useState('');
  // One id per thread, so that a retry after a timeout stores the message once.
  const [messageIds] = useState(() => new Map<string, string>());
  const threads = useThreads(search);
  const sheetScrollable = useBottomSheetScrollableCreator();
  const share = useApiAction({
    request: (threadId: string) => {
      const id = messageIds.get(threadId) ?? createId();
      messageIds.set(threadId, id);
      return api.post('/threads/{id}/messages', { path: { id: threadId }, body: { id, card } });
    },
    successMessage: 'Shared to chat',
    onSuccess: onShared,
  });

  return (
    <PagedList
      query={threads}
      search={{ placeholder: 'Search chats', onSearch: setSearch }}
      sheetScrollable={sheetScrollable}
      getKey={(thread) => thread.id}
      renderItem={(thread) => (
        <ListRow
          title={thread.name}
          subtitle={describeThread(thread)}
          leading={<Avatar name={thread.name} />}
          trailing={<Icon name="paper-plane-outline" color="blue" />}
          onPress={() => share.run(thread.id)}
        />
      )}
      empty={{
        icon: 'chatbubbles-outline',
        title: 'No chats yet',
        message: 'Start one on the Chat tab, then share this there.',
      }}
    />
  );
}

/** A header button that sends `card` to a thread of the member's choice. */
export function ShareToChatButton({ card }: { card: CardInput }) {
  const isOffline = useIsOffline();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <IconButton
        icon="paper-plane-outline"
        label="Share to chat"
        isDisabled={isOffline}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Share to chat" isOpen={isOpen} onClose={closeSheet} isTall>
        <ThreadOptions card={card} onShared={closeSheet} />
      </Sheet>
    </>
  );
}
