import { clsx } from 'clsx';
import { Image } from 'expo-image';
import { memo } from 'react';
import { Pressable, View } from 'react-native';

import type { StoredFile } from '../../../api/schema';
import { Button, Text } from '../../../components';
import { useFormat } from '../../../hooks';
import { joinParts } from '../../../utils/text';
import { StoredImage } from '../../files';
import { DELETED_TEXT, summariseMessage, summariseQuote } from '../describeMessage';
import { splitMentions } from '../mentions';
import { listActions, MESSAGE_ACTIONS, type MessageCommand } from '../messageActions';
import type { MessageItem } from '../messageItems';
import { getCardStatus, LiveCard } from './LiveCard';
import { Quote } from './Quote';

const PHOTO_WIDTH = 216;
const ENTRY_STATUSES = { sending: 'Sending…', failed: 'Not sent' };

/** The size is known before the photo loads, so the row's height never changes. */
function getPhotoStyle({ width = 4, height = 3 }: Partial<StoredFile> = {}) {
  const aspectRatio = Math.min(2, Math.max(0.8, width / height));
  return { width: PHOTO_WIDTH, height: Math.round(PHOTO_WIDTH / aspectRatio), borderRadius: 13 };
}

function MessageBody({ item, isInverted }: { item: MessageItem; isInverted: boolean }) {
  const { body, is_deleted } = item.message;
  if (is_deleted) return <Text color="muted">{DELETED_TEXT}</Text>;
  if (!body) return null;
  return (
    <Text color={isInverted ? 'white' : 'foreground'}>
      {splitMentions(body, item.mentionPattern).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} weight="semibold" color={isInverted ? 'white' : 'blue'}>
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}

function describeForScreenReader(
  { message, isOwn, isHighlighted }: MessageItem,
  footer: string,
): string {
  const { reply_to, card, image, body } = message;
  const parts = [
    isOwn ? 'You' : message.sender_name,
    reply_to && `replying to ${reply_to.sender_name}: ${summariseQuote(reply_to)}`,
    image && body && 'Photo',
    summariseMessage(message),
    card && (getCardStatus(card)?.label ?? 'Not available'),
    footer,
    isHighlighted && 'highlighted',
  ];
  return parts.filter(Boolean).join(', ');
}

interface MessageRowProps extends MessageItem {
  onCommand: (command: MessageCommand, item: MessageItem) => void;
}

/** One message. A press opens its photo or card, and a long press its actions. */
export const MessageRow = memo(function MessageRow({ onCommand, ...item }: MessageRowProps) {
  const { message, entry, isOwn, dayLabel, receipt } = item;
  const time = useFormat().formatTime(message.at);
  const footer = entry ? ENTRY_STATUSES[entry.status] : joinParts(time, receipt);
  const actions = listActions(item);
  const isInverted = isOwn && !message.card && !message.is_deleted;
  const hasPhoto = Boolean(message.image ?? entry?.photo);
  const canOpen = Boolean(message.image ?? message.card?.is_available);

  return (
    <View className={item.isGroupStart ? 'pt-1.5' : 'pt-0'}>
      {dayLabel && (
        <Text variant="secondary" role="heading" className="pb-2 pt-2 text-center">
          {dayLabel}
        </Text>
      )}
      <View
        className={clsx('px-4', item.isHighlighted ? 'bg-amber-tint py-2' : 'bg-transparent py-px')}
      >
        <Pressable
          role="button"
          aria-label={describeForScreenReader(item, footer)}
          accessibilityActions={actions.map((name) => ({
            name,
            label: MESSAGE_ACTIONS[name].label,
          }))}
          onAccessibilityAction={({ nativeEvent }) => {
            const action = actions.find((name) => name === nativeEvent.actionName);
            if (action) onCommand(action, item);
          }}
          onPress={() => onCommand(canOpen ? 'open' : 'showMenu', item)}
          onLongPress={() => onCommand('showMenu', item)}
          className={clsx(
            'min-h-11 max-w-[80%] rounded-card p-1 active:opacity-80',
            message.card ? 'w-4/5' : 'w-auto',
            isOwn ? 'self-end rounded-br' : 'self-start rounded-bl',
            isInverted ? 'bg-primary' : 'bg-surface',
          )}
        >
          {item.hasSenderName && (
            <Text
              variant="secondary"
              weight="medium"
              color="blue"
              numberOfLines={1}
              className={clsx(
                'px-2 pt-1',
                hasPhoto || message.card || message.reply_to ? 'pb-1' : '-mb-0.5',
              )}
            >
              {message.sender_name}
            </Text>
          )}
          {message.reply_to && <Quote quote={message.reply_to} isInverted={isInverted} />}
          {message.card && <LiveCard card={message.card} />}
          {message.image && (
            <StoredImage
              fileId={message.image.id}
              label="Photo"
              isThumbnail
              style={getPhotoStyle(message.image)}
            />
          )}
          {entry?.photo && (
            <Image source={entry.photo.uri} accessibilityLabel="" style={getPhotoStyle()} />
          )}
          <View className="px-2 pb-0.5 pt-1" style={hasPhoto ? { width: PHOTO_WIDTH } : undefined}>
            <MessageBody item={item} isInverted={isInverted} />
            <Text
              variant="badge"
              weight="regular"
              color={isInverted ? 'white' : 'muted'}
              isTabular
              className="text-right"
            >
              {footer}
            </Text>
          </View>
        </Pressable>
      </View>
      {entry?.status === 'failed' && (
        <View className="flex-row items-center justify-end gap-2 px-4">
          <Text variant="secondary" color="red" role="alert" className="shrink text-right">
            {entry.refusal ?? 'Couldn’t send this.'}
          </Text>
          <Button label="Retry" variant="text" isCompact onPress={() => onCommand('retry', item)} />
        </View>
      )}
    </View>
  );
});
