import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { View, type NativeScrollEvent } from 'react-native';

import type { Thread } from '../../../api/schema';
import { Button, IconButton, ListCell } from '../../../components';
import { useStableCallback } from '../../../hooks';
import { PhotoViewer } from '../../files';
import type { History, PageDirection } from '../history';
import { listActions, type MessageCommand } from '../messageActions';
import type { MessageItem } from '../messageItems';
import { useMessageActions } from '../useMessageActions';
import { MessageMenu } from './MessageMenu';
import { MessageRow } from './MessageRow';

interface MessageListProps {
  thread: Thread;
  items: MessageItem[];
  history: History;
  loadingDirection?: PageDirection;
  onLoadPage: (direction: PageDirection) => void;
  /** Replaces a history that does not reach the latest message with one that does. */
  onShowLatest: () => void;
}

/** The distance from the end, in list heights, within which the list follows a new message. */
const FOLLOW_THRESHOLD = 0.2;

function isFarFromEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
  return contentSize.height - contentOffset.y > 2 * layoutMeasurement.height;
}

/** A thread's rows. It starts at the highlighted one or the latest, and pages in position. */
export function MessageList({
  thread,
  items,
  history: { olderCursor, hasNewer },
  loadingDirection,
  onLoadPage,
  onShowLatest,
}: MessageListProps) {
  const list = useRef<FlashListRef<MessageItem>>(null);
  const [menu, setMenu] = useState<{ item: MessageItem; isOpen: boolean }>();
  const [viewedFileId, setViewedFileId] = useState<string>();
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const { runAction, openCard } = useMessageActions(thread.id);
  const closeMenu = () => setMenu(menu && { ...menu, isOpen: false });

  const handleCommand = useStableCallback((command: MessageCommand, item: MessageItem) => {
    const { image, card } = item.message;
    if (command === 'showMenu') {
      if (listActions(item).length > 0) setMenu({ item, isOpen: true });
    } else if (command !== 'open') runAction(command, item);
    else if (image) setViewedFileId(image.id);
    else if (card) openCard(card);
  });

  const lastItem = items.at(-1);
  const sendingId = lastItem?.entry?.status === 'sending' ? lastItem.message.id : undefined;
  useEffect(() => {
    if (sendingId) list.current?.scrollToEnd();
  }, [sendingId]);

  const highlightedIndex = items.findIndex(({ isHighlighted }) => isHighlighted);
  // Following from a distance would scroll the highlighted row out of view.
  const followThreshold = highlightedIndex < 0 ? FOLLOW_THRESHOLD : 0;
  const renderPageButton = (direction: PageDirection, label: string) => (
    <Button
      label={label}
      variant="text"
      isCompact
      isLoading={loadingDirection === direction}
      onPress={() => onLoadPage(direction)}
    />
  );

  return (
    <View className="flex-1">
      <FlashList
        ref={list}
        data={items}
        CellRendererComponent={ListCell}
        keyExtractor={({ message }) => message.id}
        renderItem={({ item }) => <MessageRow {...item} onCommand={handleCommand} />}
        initialScrollIndex={highlightedIndex < 0 ? undefined : highlightedIndex}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: hasNewer ? undefined : followThreshold,
        }}
        onStartReached={() => onLoadPage('older')}
        onStartReachedThreshold={1}
        onEndReached={() => onLoadPage('newer')}
        onEndReachedThreshold={1}
        onScroll={({ nativeEvent }) => setIsScrolledUp(isFarFromEnd(nativeEvent))}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        ListHeaderComponent={
          // The height is constant, because FlashList anchors the rows and not the header.
          <View className="h-12 items-center justify-center">
            {olderCursor !== null && renderPageButton('older', 'Earlier messages')}
          </View>
        }
        ListFooterComponent={
          <View className="min-h-3 items-center">
            {hasNewer && renderPageButton('newer', 'Later messages')}
          </View>
        }
      />
      {(isScrolledUp || hasNewer) && (
        <View className="absolute bottom-3 right-4">
          <IconButton
            icon="chevron-down"
            label="Go to the latest message"
            variant="floating"
            onPress={hasNewer ? onShowLatest : () => list.current?.scrollToEnd()}
          />
        </View>
      )}
      {menu && (
        <MessageMenu
          {...menu}
          thread={thread}
          onClose={closeMenu}
          onAction={(action) => {
            closeMenu();
            runAction(action, menu.item);
          }}
        />
      )}
      {viewedFileId && (
        <PhotoViewer
          fileId={viewedFileId}
          label="Photo"
          onClose={() => setViewedFileId(undefined)}
        />
      )}
    </View>
  );
}
