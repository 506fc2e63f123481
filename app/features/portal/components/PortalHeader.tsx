import { View } from 'react-native';

import { Avatar, Text } from '../../../components';
import { useFormat, useMember, useOrganisation } from '../../../hooks';
import { useTimeValue } from '../../../hooks/useTimeValue';
import { formatDate } from '../../../utils/dates';
import { InboxButton } from '../../notifications/components/InboxButton';

const TICK_MS = 60_000;

function getGreeting(hour: number): string {
  if (hour >= 4 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
}

/** The greeting, the date and the bell. */
export function PortalHeader({ unreadCount }: { unreadCount: number }) {
  const { name } = useMember();
  const organisation = useOrganisation();
  const format = useFormat();
  const { greeting, today } = useTimeValue(
    (now) => ({ greeting: getGreeting(format.getHour(now)), today: format.toDate(now) }),
    TICK_MS,
  );

  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={name} size={44} />
      <View className="flex-1">
        <Text variant="title" weight="bold" role="heading" numberOfLines={1}>
          {greeting}, {name.trim().split(/\s+/)[0]}
        </Text>
        <Text variant="secondary" numberOfLines={1}>
          {formatDate(today)} · {organisation.name}
        </Text>
      </View>
      <InboxButton unreadCount={unreadCount} />
    </View>
  );
}
