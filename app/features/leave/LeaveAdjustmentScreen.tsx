import { object, string } from 'yup';

import { Card, Screen, SegmentedControl, SubmitButton, Text, TextField } from '../../components';
import { useApi, useApiForm } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { formatDayCount } from '../../utils/dateRange';
import { joinParts } from '../../utils/text';
import { BalanceSkeleton, BalanceSummary } from './components/BalanceSummary';
import { dayCountSchema, parseDayCount } from './days';
import { useLeaveBalance } from './queries';

const DIRECTIONS = [
  { value: 'add', label: 'Add days' },
  { value: 'remove', label: 'Remove days' },
];

const SCHEMA = object({
  days: dayCountSchema
    .required('Enter the number of days')
    .test('positive', 'Enter at least half a day', (text) => parseDayCount(text) !== 0),
  note: string().trim().required('Say why the balance changes'),
});

function getSignedDays({ direction, days }: { direction: string; days: string }): number {
  return direction === 'add' ? parseDayCount(days) : -parseDayCount(days);
}

/** Adds days to one balance or removes them, with a note. */
export function LeaveAdjustmentScreen({ navigation, route }: ScreenProps<'LeaveAdjustment'>) {
  const { memberId, memberName, leaveTypeId, year } = route.params;
  const api = useApi();
  const { data: balance, isPending } = useLeaveBalance(route.params);
  const form = useApiForm({
    initialValues: { direction: 'add', days: '', note: '' },
    schema: SCHEMA,
    submit: (values, id) =>
      api.post('/leave/adjustments', {
        body: {
          id,
          member_id: memberId,
          leave_type_id: leaveTypeId,
          year,
          days: getSignedDays(values),
          note: values.note,
        },
      }),
    successMessage: 'Balance adjusted',
    onSuccess: () => navigation.goBack(),
  });
  const resultingDays = (balance?.remaining_days ?? NaN) + getSignedDays(form.values);

  return (
    <Screen title="Adjust balance" footer={<SubmitButton form={form} label="Save adjustment" />}>
      {isPending && <BalanceSkeleton />}
      {balance && (
        <Card className="gap-1">
          <Text variant="secondary">{joinParts(memberName ?? 'Your balance', String(year))}</Text>
          <BalanceSummary balance={balance} />
        </Card>
      )}
      <SegmentedControl {...form.bindField('direction')} options={DIRECTIONS} />
      <TextField
        {...form.bindField('days')}
        label="Days"
        inputMode="decimal"
        hint={
          Number.isNaN(resultingDays)
            ? 'Whole or half days'
            : `Balance after: ${formatDayCount(resultingDays)}`
        }
      />
      <TextField
        {...form.bindField('note')}
        label="Note"
        hint="The member sees this in their history."
        multiline
      />
    </Screen>
  );
}
