import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import type { Announcement } from '../../../api/schema';
import { Badge, IconCircle, Text } from '../../../components';
import { useTimeValue } from '../../../hooks';
import { formatAge } from '../../../utils/format';
import { joinParts } from '../../../utils/text';

const AGE_TICK_MS = 60_000;

/** An announcement's title, first lines and age. It opens the announcement. */
export function AnnouncementRow({ announcement }: { announcement: Announcement }) {
  const { id, title, body, at, is_pinned, is_acknowledged } = announcement;
  const navigation = useNavigation();
  const age = useTimeValue((now) => formatAge(at, now), AGE_TICK_MS);
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Announcement', { id })}
      className="min-h-14 flex-row gap-3 py-3 active:opacity-60"
    >
      <IconCircle icon="megaphone-outline" tone="violet" />
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="secondary" numberOfLines={2}>
          {body.replace(/\s+/g, ' ')}
        </Text>
        <View className="mt-0.5 flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="secondary">{joinParts(is_pinned && 'Pinned', age)}</Text>
          {!is_acknowledged && <Badge label="New" tone="blue" />}
        </View>
      </View>
    </Pressable>
  );
}
