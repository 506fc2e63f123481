import type { LeaveBalance, RequestPreview } from '../../../api/schema';
import {
  Card,
  DateField,
  DetailRow,
  Field,
  Notice,
  SegmentedControl,
  SelectField,
} from '../../../components';
import { useFormat, useMember } from '../../../hooks';
import { formatDayCount } from '../../../utils/dateRange';
import type { KindFormProps } from '../../workflow/kindDefinition';
import { getYear } from '../days';
import { describeRemaining, PERIOD_LABELS } from '../describeLeave';
import { useLeaveBalances, useLeaveTypes } from '../queries';

const PERIOD_OPTIONS = [
  { value: '', label: 'Full day' },
  { value: 'am', label: PERIOD_LABELS.am },
  { value: 'pm', label: PERIOD_LABELS.pm },
];

function describeDaysLeft({ remaining_days, year }: LeaveBalance): string {
  return remaining_days === null ? 'No limit' : `${formatDayCount(remaining_days)} left in ${year}`;
}

function LeavePreview({ preview: { day_count, leave, fields } }: { preview: RequestPreview }) {
  if (day_count === undefined || !leave) return null;
  const refusal = fields['data.start_date'] ?? fields['data.end_date'];
  if (refusal) return <Notice tone="amber" icon="alert-circle-outline" message={refusal} />;
  const awayNames = [...new Set(leave.others_away.map((absence) => absence.member_name))];

  return (
    <>
      <Card className="gap-2" aria-live="polite">
        <DetailRow label="Working days" value={formatDayCount(day_count)} />
        {/* The preview does not say how many of the days fall in each year. */}
        {leave.balances.map((balance) =>
          leave.balances.length === 1 ? (
            <DetailRow
              key={balance.year}
              label="Balance after"
              value={describeRemaining(balance, day_count)}
            />
          ) : (
            <DetailRow
              key={balance.year}
              label={`Left in ${balance.year} now`}
              value={describeRemaining(balance)}
            />
          ),
        )}
      </Card>
      {awayNames.length > 0 && (
        <Notice icon="people-outline" message={`Also away: ${awayNames.join(', ')}`} />
      )}
    </>
  );
}

/** The type, dates and half day of a leave form, with what they would cost. */
export function LeaveFields({ preview, bindText, updateData }: KindFormProps) {
  const { getToday } = useFormat();
  const leaveType = bindText('leave_type_id');
  const start = bindText('start_date');
  const end = bindText('end_date');
  const period = bindText('half_day_period');
  const types = useLeaveTypes();
  const balances = useLeaveBalances(useMember().id, getYear(start.value || getToday()));

  const options = (types.data ?? []).map(({ id, name }) => {
    const balance = balances.data?.find(({ leave_type }) => leave_type.id === id);
    return { value: id, label: name, description: balance && describeDaysLeft(balance) };
  });
  // The server gives a request without a type the default one.
  const leaveTypeId = leaveType.value || (types.data?.find((type) => type.is_default)?.id ?? '');

  function setDates(start_date: string, end_date: string) {
    const half_day_period = start_date === end_date ? period.value : '';
    updateData({ start_date, end_date, half_day_period });
  }

  return (
    <>
      <SelectField
        {...leaveType}
        value={leaveTypeId}
        label="Leave type"
        hint={options.find((option) => option.value === leaveTypeId)?.description}
        options={options}
        query={types}
      />
      <DateField
        {...start}
        label="First day"
        onChange={(date) => setDates(date, end.value > date ? end.value : date)}
      />
      <DateField
        {...end}
        label="Last day"
        minimumDate={start.value || undefined}
        onChange={(date) => setDates(start.value && start.value < date ? start.value : date, date)}
      />
      {start.value !== '' && start.value === end.value && (
        <Field label="Length" error={period.error}>
          <SegmentedControl
            options={PERIOD_OPTIONS}
            value={period.value}
            onChange={period.onChange}
          />
        </Field>
      )}
      {preview && !start.error && !end.error && <LeavePreview preview={preview} />}
    </>
  );
}
