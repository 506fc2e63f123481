import { View } from 'react-native';

import type { LeaveBalance } from '../../../api/schema';
import { Card, ProgressBar, Skeleton, Text } from '../../../components';
import { formatDayCount } from '../../../utils/dateRange';
import { formatNumber } from '../../../utils/format';
import { joinParts } from '../../../utils/text';
import { describeUsage, getEntitledDays } from '../describeLeave';

/** The days left of one balance as a large figure and a bar, or its usage if it has no limit. */
export function BalanceSummary({ balance }: { balance: LeaveBalance }) {
  const { leave_type, remaining_days } = balance;
  const entitledDays = getEntitledDays(balance);
  if (remaining_days === null || entitledDays === null) {
    return (
      <View>
        <Text weight="semibold">{leave_type.name}</Text>
        <Text variant="secondary">{joinParts(describeUsage(balance), 'no limit')}</Text>
      </View>
    );
  }
  return (
    <View className="gap-1.5">
      <Text weight="semibold">{leave_type.name}</Text>
      <Text color="muted">
        <Text variant="hero" isTabular>
          {formatNumber(remaining_days, 1)}
        </Text>
        {` of ${formatDayCount(entitledDays)} left`}
      </Text>
      <ProgressBar progress={remaining_days / entitledDays} label={`${leave_type.name} left`} />
      <Text variant="secondary">{describeUsage(balance)}</Text>
    </View>
  );
}

/** The loading state of a card that holds a `BalanceSummary`. */
export function BalanceSkeleton() {
  return (
    <Card className="gap-3">
      <Skeleton className="h-3.5 w-1/4 rounded-full" />
      <Skeleton className="h-8 w-1/2 rounded-control" />
      <Skeleton className="h-1.5 rounded-full" />
      <Skeleton className="h-2.5 w-2/5 rounded-full" />
    </Card>
  );
}
