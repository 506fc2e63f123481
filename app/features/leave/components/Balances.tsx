import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import type { LeaveBalance } from '../../../api/schema';
import { Icon, ListCard, ProgressBar, QueryState, Text } from '../../../components';
import { useFormat } from '../../../hooks';
import { formatDayCount } from '../../../utils/dateRange';
import { formatNumber } from '../../../utils/format';
import { getYear } from '../days';
import { describeUsage, getEntitledDays } from '../describeLeave';
import { useLeaveBalances } from '../queries';
import { YearStepper } from './YearStepper';

/** The days left of one balance as a large figure and a bar, or its usage if it has no limit. */
export function BalanceSummary({ balance }: { balance: LeaveBalance }) {
  const { leave_type, remaining_days } = balance;
  const entitledDays = getEntitledDays(balance);
  if (remaining_days === null || entitledDays === null) {
    return (
      <View>
        <Text weight="semibold">{leave_type.name}</Text>
        <Text variant="secondary">{`${describeUsage(balance)} · no limit`}</Text>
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

/** A member's balances in a chosen year. Each opens its history. */
export function Balances({ memberId, memberName }: { memberId: string; memberName?: string }) {
  const navigation = useNavigation();
  const { getToday } = useFormat();
  const [year, setYear] = useState(() => getYear(getToday()));
  const query = useLeaveBalances(memberId, year);

  function openBalance(leaveTypeId: string) {
    navigation.navigate('LeaveBalance', { memberId, memberName, leaveTypeId, year });
  }

  return (
    <>
      <YearStepper year={year} onChange={setYear} />
      <QueryState query={query}>
        {(balances) => (
          <ListCard>
            {balances.map((balance) => (
              <Pressable
                key={balance.leave_type.id}
                role="button"
                onPress={() => openBalance(balance.leave_type.id)}
                className="flex-row items-center gap-3 py-3.5 active:opacity-60"
              >
                <View className="flex-1">
                  <BalanceSummary balance={balance} />
                </View>
                <Icon name="chevron-forward" size={18} color="muted" />
              </Pressable>
            ))}
          </ListCard>
        )}
      </QueryState>
    </>
  );
}
