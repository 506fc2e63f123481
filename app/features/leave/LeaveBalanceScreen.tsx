import { useNavigation } from '@react-navigation/native';

import type { LeaveBalance, LeaveEntry, LeaveEntryType } from '../../api/schema';
import {
  Button,
  Card,
  DetailRow,
  Divider,
  ListRow,
  PagedList,
  Screen,
  SectionHeader,
  Text,
  type ListRowProps,
} from '../../components';
import { useFormat, useMember } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { formatDateRange, formatDayCount } from '../../utils/dateRange';
import { hasPermission } from '../../utils/permissions';
import { BalanceSummary } from './components/Balances';
import { formatDayChange } from './describeLeave';
import { useLeaveBalances, useLeaveEntries } from './queries';

const ENTRY_STYLES: Record<LeaveEntryType, ListRowProps> = {
  reserve: { title: 'Requested', icon: 'sunny-outline', tone: 'violet' },
  release: { title: 'Given back', icon: 'arrow-undo-outline', tone: 'green' },
  adjustment: { title: 'Adjusted', icon: 'create-outline', tone: 'blue' },
};

function EntryRow({ entry }: { entry: LeaveEntry }) {
  const navigation = useNavigation();
  const { formatDateTime } = useFormat();
  const { type, days, request_id, start_date, end_date, note, actor_name, at } = entry;
  const subject = note ?? (start_date && end_date && formatDateRange(start_date, end_date));
  return (
    <ListRow
      {...ENTRY_STYLES[type]}
      subtitle={[subject, `${actor_name} · ${formatDateTime(at)}`].filter(Boolean).join('\n')}
      trailing={
        <Text variant="section" color={days > 0 ? 'green' : 'foreground'} isTabular>
          {formatDayChange(days)}
        </Text>
      }
      onPress={
        request_id ? () => navigation.navigate('RequestDetail', { id: request_id }) : undefined
      }
    />
  );
}

function BalanceCard({ balance }: { balance: LeaveBalance }) {
  const { allowance_days, carried_over_days, adjusted_days } = balance;
  return (
    <Card className="gap-3">
      <BalanceSummary balance={balance} />
      {allowance_days !== null && (
        <>
          <Divider />
          <DetailRow label="Allowance" value={formatDayCount(allowance_days)} />
          <DetailRow label="Carried over" value={formatDayCount(carried_over_days)} />
          <DetailRow label="Adjustments" value={formatDayCount(adjusted_days)} />
        </>
      )}
    </Card>
  );
}

/** How one balance is made up, and every change to it. */
export function LeaveBalanceScreen({ navigation, route: { params } }: ScreenProps<'LeaveBalance'>) {
  const member = useMember();
  const balances = useLeaveBalances(params.memberId, params.year);
  const entries = useLeaveEntries(params);
  const balance = balances.data?.find(({ leave_type }) => leave_type.id === params.leaveTypeId);
  const canAdjust = hasPermission(member, 'hr') && balance && balance.remaining_days !== null;

  return (
    <Screen
      title={`${params.memberName ?? 'Balance'} · ${params.year}`}
      isScrollable={false}
      footer={
        canAdjust && (
          <Button
            label="Adjust balance"
            onPress={() => navigation.navigate('LeaveAdjustment', params)}
          />
        )
      }
    >
      <PagedList
        query={{ ...entries, refetch: () => Promise.all([entries.refetch(), balances.refetch()]) }}
        getKey={(entry) => entry.id}
        renderItem={(entry) => <EntryRow entry={entry} />}
        empty={{
          icon: 'list-outline',
          tone: 'violet',
          title: 'No changes',
          message: 'Requests and adjustments for this year show here.',
        }}
        header={
          <>
            {balance && <BalanceCard balance={balance} />}
            <SectionHeader title="History" />
          </>
        }
      />
    </Screen>
  );
}
