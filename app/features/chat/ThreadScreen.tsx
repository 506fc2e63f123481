import { useEffect } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { Thread } from '../../api/schema';
import {
  EmptyState,
  Notice,
  QueryScreen,
  QueryState,
  Screen,
  Skeleton,
  useBottomInset,
} from '../../components';
import { useFormat, useMember, useRuntime } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { Composer } from './components/Composer';
import { MessageList } from './components/MessageList';
import { ThreadHeader } from './components/ThreadHeader';
import { getLastSequence, type History } from './history';
import { buildMessageItems } from './messageItems';
import { useThread } from './queries';
import { useHistory } from './useHistory';
import { useOutboxEntries } from './useOutbox';
import { useReadMarker } from './useReadMarker';

const SKELETON = (
  <>
    <Skeleton className="h-16 w-2/3 rounded-card" />
    <Skeleton className="h-12 w-1/2 self-end rounded-card" />
    <Skeleton className="h-20 w-3/4 rounded-card" />
  </>
);

const EMPTY_HISTORY: History = { messages: [], version: 0, olderCursor: null, hasNewer: false };

interface ConversationProps extends ReturnType<typeof useHistory> {
  thread: Thread;
  highlightedId?: string;
  onShowLatest: () => void;
}

function Conversation({
  thread,
  highlightedId,
  onShowLatest,
  query,
  loadPage,
  loadingDirection,
}: ConversationProps) {
  const { outbox } = useRuntime();
  const { id: memberId } = useMember();
  const format = useFormat();
  const bottomInset = useBottomInset();
  const entries = useOutboxEntries(thread.id);
  const history = query.data ?? EMPTY_HISTORY;
  const items = buildMessageItems({ thread, history, entries, memberId, highlightedId, format });
  const departedMember = thread.is_direct && thread.members?.find(({ active }) => !active);
  useReadMarker(thread, getLastSequence(history));

  // A request can fail after the server has stored its message.
  const deliveredId = entries.find(({ message }) =>
    history.messages.some(({ id }) => id === message.id),
  )?.message.id;
  useEffect(() => {
    if (deliveredId) outbox.removeEntry(deliveredId);
  }, [outbox, deliveredId]);

  return (
    // The keyboard covers the composer's bottom inset.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={{ flex: 1 }}
    >
      <Screen header={<ThreadHeader thread={thread} />} isScrollable={false}>
        <View className="gap-3 px-4">
          <QueryState query={query} skeleton={SKELETON}>
            {() =>
              items.length === 0 && (
                <EmptyState
                  icon="chatbubble-ellipses-outline"
                  title="No messages yet"
                  message="Say hello. Only the people in this chat can read it."
                />
              )
            }
          </QueryState>
        </View>
        <View className="flex-1">
          {items.length > 0 && (
            <MessageList
              // FlashList takes its initial position only when it mounts.
              key={query.data ? (highlightedId ?? 'latest') : 'outbox'}
              thread={thread}
              items={items}
              history={history}
              loadingDirection={loadingDirection}
              onLoadPage={loadPage}
              onShowLatest={onShowLatest}
            />
          )}
        </View>
        {departedMember ? (
          <View className="px-4" style={{ paddingBottom: bottomInset + 12 }}>
            <Notice
              tone="grey"
              message={`${departedMember.name} has left and no longer gets messages.`}
            />
          </View>
        ) : (
          <Composer thread={thread} onSend={history.hasNewer ? onShowLatest : undefined} />
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

/** One thread: its messages above the composer. */
export function ThreadScreen({ navigation, route }: ScreenProps<'Thread'>) {
  const { id, messageId } = route.params;
  const threadQuery = useThread(id);
  const history = useHistory(id, messageId);
  return (
    <QueryScreen title="Chat" query={threadQuery} skeleton={SKELETON}>
      {(thread) => (
        <Conversation
          {...history}
          key={id}
          thread={thread}
          highlightedId={messageId}
          onShowLatest={() => navigation.setParams({ messageId: undefined })}
        />
      )}
    </QueryScreen>
  );
}
