import { View } from 'react-native';

import { Badge, Text } from '../../../components';
import { useMoney } from '../../../hooks';
import type { StatusStyle } from '../../../theme';

interface AmountStatusProps {
  /** Zero is not shown. */
  amountMinor: number;
  status?: StatusStyle | null;
}

/** An amount above a badge, at the end of a row. */
export function AmountStatus({ amountMinor, status }: AmountStatusProps) {
  const money = useMoney();
  return (
    <View className="items-end gap-0.5">
      {amountMinor > 0 && (
        <Text weight="semibold" isTabular>
          {money.format(amountMinor)}
        </Text>
      )}
      {status && <Badge {...status} />}
    </View>
  );
}
