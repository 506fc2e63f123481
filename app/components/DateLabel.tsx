import { View } from 'react-native';

import { Text } from './Text';
import { formatDate } from '../utils/dates';

/** A weekday above its day of the month, at the start of a row. */
export function DateLabel({ date, isToday }: { date: string; isToday: boolean }) {
  return (
    <View className="min-w-10 items-center">
      <Text variant="badge" weight="regular" color={isToday ? 'blue' : 'muted'}>
        {formatDate(date, 'weekday')}
      </Text>
      <Text variant="title" color={isToday ? 'blue' : 'foreground'} isTabular>
        {formatDate(date, 'day')}
      </Text>
    </View>
  );
}
