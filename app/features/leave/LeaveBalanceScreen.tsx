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
import { joinParts } from '../../utils/text';
import { BalanceSkeleton, BalanceSummary } from './components/BalanceSummary';
import { formatDayChange } from './describeLeave';
import { useLeaveBalance, useLeaveEntries } from './queries';

const ENTRY_STYLES: Record<LeaveEntryType, ListRowProps> = {
  reserve: { title: 'Requested', icon: 'sunny-outline', tone: 'violet' },
  release: { title: 'Given back', icon: 'arrow-undo-outline', tone: 'green' },
  adjustment: { title: 'Adjusted', icon: 'create-outline', tone: 'blue' },
};

function EntryRow({ entry }: { entry: LeaveEntry }) {
  const navigation = useNavigation();
  const { formatDateTime } = useFormat();
  const { type, days, request_id, start_date, end_date, note, actor_name, at } = entry;
  const dates = start_date && end_date && formatDateRange(start_date, end_date);
  const { title, ...icon } = ENTRY_STYLES[type];
  return (
    <ListRow
      {...icon}
      title={joinParts(title, dates)}
      subtitle={joinParts(note, `${actor_name}, ${formatDateTime(at)}`)}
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

function BalanceCard({ balance, memberName }: { balance: LeaveBalance; memberName?: string }) {
  const { allowance_days, carried_over_days, adjusted_days } = balance;
  return (
    <Card className="gap-3">
      {memberName !== undefined && (
        <Text variant="secondary" className="-mb-2">
          {memberName}
        </Text>
      )}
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
  const balanceQuery = useLeaveBalance(params);
  const entries = useLeaveEntries(params);
  const balance = balanceQuery.data;
  const canAdjust = hasPermission(member, 'hr') && balance && balance.remaining_days !== null;

  return (
    <Screen
      title={`Balance in ${params.year}`}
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
        query={{
          ...entries,
          refetch: () => Promise.all([entries.refetch(), balanceQuery.refetch()]),
        }}
        getKey={(entry) => entry.id}
        renderItem={(entry) => <EntryRow entry={entry} />}
        empty={{
          icon: 'list-outline',
          tone: 'violet',
          title: 'No changes yet',
          message: 'Requests and adjustments show here.',
        }}
        header={
          <>
            {balanceQuery.isPending && <BalanceSkeleton />}
            {balance && <BalanceCard balance={balance} memberName={params.memberName} />}
            <SectionHeader title="History" />
          </>
        }
      />
    </Screen>
  );
}
