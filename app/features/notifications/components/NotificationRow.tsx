import { Pressable, View } from 'react-native';

import type { Notification } from '../../../api/schema';
import { IconCircle, JoinedText, Text } from '../../../components';
import { formatAge } from '../../../utils/format';
import { joinParts } from '../../../utils/text';
import { NOTIFICATION_KINDS } from '../kinds';

interface NotificationRowProps {
  notification: Notification;
  now: number;
  onPress: () => void;
}

/** An Inbox entry. An unread one has a bold title and says "New". */
export function NotificationRow({ notification, now, onPress }: NotificationRowProps) {
  const { title, body, at, is_read } = notification;
  const style = NOTIFICATION_KINDS.find(({ kind }) => kind === notification.kind);
  const age = formatAge(at, now);
  return (
    <Pressable
      role="button"
      aria-label={[!is_read && 'Unread', title, body, age].filter(Boolean).join(', ')}
      onPress={onPress}
      className="flex-row gap-3 py-3 active:opacity-60"
    >
      <IconCircle icon={style?.icon ?? 'notifications-outline'} tone={style?.tone} />
      <View className="flex-1 gap-0.5">
        <Text weight={is_read ? 'regular' : 'semibold'} numberOfLines={3}>
          {title}
        </Text>
        {body ? (
          <JoinedText variant="secondary" numberOfLines={3}>
            {body}
          </JoinedText>
        ) : null}
        <View className="mt-0.5 flex-row items-center gap-1.5">
          {!is_read && <View className="h-2 w-2 rounded-full bg-primary" />}
          <Text variant="badge" weight="medium" color={is_read ? 'muted' : 'blue'}>
            {joinParts(!is_read && 'New', age)}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}
