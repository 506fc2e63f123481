import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';

import { IconButton, Text } from '../../../components';
import { useFormat, useMember, useTimeValue } from '../../../hooks';
import { formatDate } from '../../../utils/dates';
import { InboxButton } from '../../notifications/components/InboxButton';
import { MemberAvatar } from '../../people/components/MemberAvatar';

const TICK_MS = 60_000;
/** Below this width in scaled points, the greeting and the date take their short forms. */
const MIN_FULL_WIDTH = 360;

function getGreeting(hour: number): string {
  if (hour >= 4 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
}

/** The greeting, the date, the search and the bell. */
export function PortalHeader({ unreadCount }: { unreadCount: number }) {
  const navigation = useNavigation();
  const member = useMember();
  const { width, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < MIN_FULL_WIDTH;
  const format = useFormat();
  const { greeting, today } = useTimeValue(
    (now) => ({ greeting: getGreeting(format.getHour(now)), today: format.toDate(now) }),
    TICK_MS,
  );

  return (
    <View className="flex-row items-center gap-2">
      <MemberAvatar member={member} size={44} />
      <View className="flex-1">
        <Text
          variant="title"
          weight="bold"
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.75}
        >
          {isCompact ? 'Hi' : greeting}, {member.name.trim().split(/\s+/)[0]}
        </Text>
        <Text variant="secondary" numberOfLines={1}>
          {formatDate(today, isCompact ? 'medium' : 'long')}
        </Text>
      </View>
      <IconButton
        icon="search-outline"
        label="Search"
        onPress={() => navigation.navigate('CollaborationCentre', { shouldFocusSearch: true })}
      />
      <InboxButton unreadCount={unreadCount} />
    </View>
  );
}
