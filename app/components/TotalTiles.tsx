import { clsx } from 'clsx';
import { View } from 'react-native';

import { TINT_CLASSES, type StatusStyle } from '../theme';
import { formatNumber } from '../utils/format';
import { Text } from './Text';

/** A few counts side by side, each on a tint of its status. */
export function TotalTiles({ totals }: { totals: (StatusStyle & { count: number })[] }) {
  return (
    <View className="flex-row gap-2">
      {totals.map(({ label, tone, count }) => (
        <View key={label} className={clsx('flex-1 rounded-control px-3 py-2', TINT_CLASSES[tone])}>
          <Text variant="heading" color={tone} isTabular>
            {formatNumber(count)}
          </Text>
          <Text variant="secondary" weight="medium" color={tone}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
