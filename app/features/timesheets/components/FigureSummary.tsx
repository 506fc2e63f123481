import { View } from 'react-native';

import type { Timesheet } from '../../../api/schema';
import { Avatar, Card, Divider, Text } from '../../../components';
import { listFigures } from '../figures';

/** These rarely apply, so they show only when they are not 0. */
const OPTIONAL_KEYS = ['holiday_min', 'worked_on_leave_min'];

/** A member's totals for a period. */
export function FigureSummary({ timesheet: { name, figures } }: { timesheet: Timesheet }) {
  const shownFigures = listFigures(figures).filter(
    ({ key, amount }) => amount > 0 || !OPTIONAL_KEYS.includes(key),
  );
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={name} />
        <Text variant="section" className="flex-1">
          {name}
        </Text>
      </View>
      <Divider />
      <View className="flex-row flex-wrap gap-y-3">
        {shownFigures.map(({ key, label, amount, formatAmount }) => (
          <View key={key} accessible className="w-1/2 pr-2">
            <Text variant="secondary">{label}</Text>
            <Text variant="title" color={amount > 0 ? 'foreground' : 'muted'} isTabular>
              {formatAmount(amount)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
