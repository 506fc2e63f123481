import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { memo } from 'react';
import { Pressable, View } from 'react-native';

import type { Thread } from '../../../api/schema';
import { Avatar, Icon, Text } from '../../../components';
import { useFormat, useMember } from '../../../hooks';
import { describeLastMessage, formatActivityTime } from '../describeMessage';
import { useOutboxEntries } from '../useOutbox';

const MAX_UNREAD_COUNT = 99;

function UnreadBadge({ count, isMuted }: { count: number; isMuted: boolean }) {
  return (
    <View
      className={clsx(
        'min-w-5 items-center rounded-full px-1.5 py-0.5',
        isMuted ? 'bg-grey-tint' : 'bg-primary',
      )}
    >
      <Text variant="badge" color={isMuted ? 'grey' : 'white'} isTabular>
        {count > MAX_UNREAD_COUNT ? `${MAX_UNREAD_COUNT}+` : count}
      </Text>
    </View>
  );
}

/** A thread with its unread count, and its latest message or a failure to send one. */
export const ThreadRow = memo(function ThreadRow({ thread }: { thread: Thread }) {
  const navigation = useNavigation();
  const member = useMember();
  const time = formatActivityTime(thread.updated_at, useFormat());
  const hasUnsent = useOutboxEntries(thread.id).some(({ status }) => status === 'failed');
  const preview = hasUnsent ? 'Message not sent' : describeLastMessage(thread, member.id);
  const isUnread = thread.unread_count > 0;
  const previewColor = isUnread ? 'foreground' : 'muted';
  const labelParts = [
    thread.name,
    isUnread && `${thread.unread_count} unread`,
    thread.has_unread_mention && 'mentions you',
    thread.is_muted && 'muted',
    preview,
    time,
  ];

  return (
    <Pressable
      role="button"
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Thread', { id: thread.id })}
      className="flex-row items-center gap-3 py-3 active:opacity-60"
    >
      <Avatar name={thread.name} size={48} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text weight="semibold" numberOfLines={1} className="flex-1">
            {thread.name}
          </Text>
          <Text variant="secondary" color={isUnread ? 'blue' : 'muted'} isTabular>
            {time}
          </Text>
        </View>
        <View className="flex-row items-center gap-1.5">
          <Text
            variant="label"
            weight="regular"
            color={hasUnsent ? 'red' : previewColor}
            numberOfLines={1}
            className="flex-1"
          >
            {preview}
          </Text>
          {thread.is_muted && <Icon name="notifications-off-outline" size={16} color="muted" />}
          {thread.has_unread_mention && <Icon name="at" size={18} color="blue" />}
          {isUnread && <UnreadBadge count={thread.unread_count} isMuted={thread.is_muted} />}
        </View>
      </View>
    </Pressable>
  );
});
