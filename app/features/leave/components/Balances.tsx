import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, ListCard, QueryState } from '../../../components';
import { useFormat } from '../../../hooks';
import { getYear } from '../days';
import { useLeaveBalances } from '../queries';
import { BalanceSkeleton, BalanceSummary } from './BalanceSummary';
import { YearStepper } from './YearStepper';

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
      <QueryState query={query} skeleton={<BalanceSkeleton />}>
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
