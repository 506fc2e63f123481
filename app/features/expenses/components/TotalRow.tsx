import { View } from 'react-native';

import { Text } from '../../../components';
import { useMoney } from '../../../hooks';

/** A sum in large figures, for a footer. */
export function TotalRow({ label, totalMinor }: { label: string; totalMinor: number }) {
  const money = useMoney();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text color="muted">{label}</Text>
      <Text variant="heading" isTabular>
        {money.format(totalMinor)}
      </Text>
    </View>
  );
}
