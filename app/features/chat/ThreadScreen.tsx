import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { Thread } from '../../api/schema';
import {
  Avatar,
  BackButton,
  EmptyState,
  Icon,
  QueryScreen,
  QueryState,
  Screen,
  Skeleton,
  Text,
  useBottomInset,
} from '../../components';
import { useFormat, useMember, useRuntime } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { Composer } from './components/Composer';
import { MessageList } from './components/MessageList';
import { describeThread } from './describeMessage';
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

function ThreadHeader({ thread }: { thread: Thread }) {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-3">
      <BackButton />
      <Pressable
        role="button"
        aria-label={`${thread.name}, details`}
        onPress={() => navigation.navigate('ThreadDetails', { id: thread.id })}
        className="min-h-11 flex-1 flex-row items-center gap-3 active:opacity-60"
      >
        <Avatar name={thread.name} />
        <View className="flex-1">
          <Text variant="section" numberOfLines={1}>
            {thread.name}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {describeThread(thread) + (thread.is_muted ? ' · Muted' : '')}
          </Text>
        </View>
        <Icon name="information-circle-outline" size={24} color="muted" />
      </Pressable>
    </View>
  );
}

interface ConversationProps extends ReturnType<typeof useHistory> {
  thread: Thread;
}

function Conversation({ thread, query, loadOlder, isLoadingOlder }: ConversationProps) {
  const { outbox } = useRuntime();
  const { id: memberId } = useMember();
  const format = useFormat();
  const bottomInset = useBottomInset();
  const entries = useOutboxEntries(thread.id);
  const history = query.data ?? { messages: [], version: 0, olderCursor: null };
  const items = buildMessageItems({ thread, history, entries, memberId, format });
  useReadMarker(thread, history.messages.at(-1)?.sequence);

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
              // FlashList starts at the end only when it mounts.
              key={query.data ? 'history' : 'outbox'}
              thread={thread}
              items={items}
              hasOlder={history.olderCursor !== null}
              isLoadingOlder={isLoadingOlder}
              onLoadOlder={loadOlder}
            />
          )}
        </View>
        <Composer thread={thread} />
      </Screen>
    </KeyboardAvoidingView>
  );
}

function ThreadLoader({ id }: { id: string }) {
  const threadQuery = useThread(id);
  const history = useHistory(id);
  return (
    <QueryScreen title="Chat" query={threadQuery}>
      {(thread) => <Conversation thread={thread} {...history} />}
    </QueryScreen>
  );
}

/** One thread: its messages above the composer. */
export function ThreadScreen({ route }: ScreenProps<'Thread'>) {
  return <ThreadLoader key={route.params.id} id={route.params.id} />;
}
