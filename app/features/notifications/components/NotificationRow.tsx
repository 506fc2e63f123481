import { Pressable, View } from 'react-native';

import type { Notification } from '../../../api/schema';
import { IconCircle, Text } from '../../../components';
import { formatAge } from '../../../utils/format';
import { NOTIFICATION_KINDS } from '../kinds';

interface NotificationRowProps {
  notification: Notification;
  now: number;
  onPress: () => void;
}

/** An Inbox entry. An unread one has a bold title and a dot. */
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
        <Text weight={is_read ? 'regular' : 'semibold'}>{title}</Text>
        {body ? (
          <Text variant="secondary" color={is_read ? 'muted' : 'foreground'} numberOfLines={4}>
            {body}
          </Text>
        ) : null}
        <Text variant="badge" weight="regular" color="muted">
          {age}
        </Text>
      </View>
      {!is_read && <View className="mt-1.5 h-2.5 w-2.5 rounded-full bg-primary" />}
    </Pressable>
  );
}
