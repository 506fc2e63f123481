import { View } from 'react-native';

import { Icon, Text } from '../../../components';
import { formatCount, formatNumber } from '../../../utils/format';
import { useNamesOnLeave } from '../queries';

const MAX_NAME_COUNT = 3;

function describeLeave(leaveCount: number, names: string[]): string {
  if (names.length === 0) return `${formatNumber(leaveCount)} on leave`;
  const otherCount = names.length - MAX_NAME_COUNT;
  const others = otherCount > 0 ? ` and ${formatCount(otherCount, 'other')}` : '';
  return `On leave: ${names.slice(0, MAX_NAME_COUNT).join(', ')}${others}`;
}

/** Who is on leave today. It shows `leaveCount` until the names have loaded. */
export function OnLeaveRow({ leaveCount }: { leaveCount: number }) {
  const names = useNamesOnLeave();
  return (
    <View className="flex-row items-center gap-2 rounded-control bg-violet-tint px-3 py-2.5">
      <Icon name="sunny-outline" size={18} color="violet" />
      <Text variant="secondary" weight="medium" color="violet" className="flex-1">
        {describeLeave(leaveCount, names)}
      </Text>
    </View>
  );
}
