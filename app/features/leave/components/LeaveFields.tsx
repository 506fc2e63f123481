import { DateField, Field, SegmentedControl } from '../../../components';
import { useFormat } from '../../../hooks';
import { FieldPair } from '../../workflow/components/FieldPair';
import type { KindFormProps } from '../../workflow/kindDefinition';
import { getYear } from '../days';
import { describeDaysLeft, PERIOD_LABELS } from '../describeLeave';
import { LeavePreview } from './LeavePreview';
import { LeaveTypeField } from './LeaveTypeField';

const PERIOD_OPTIONS = [
  { value: '', label: 'Full day' },
  { value: 'am', label: PERIOD_LABELS.am },
  { value: 'pm', label: PERIOD_LABELS.pm },
];

/** The type, dates and half day of a leave form, with what they would cost. */
export function LeaveFields({ preview, bindText, updateData }: KindFormProps) {
  const { getToday } = useFormat();
  const start = bindText('start_date');
  const end = bindText('end_date');
  const period = bindText('half_day_period');
  // Once there are dates, `LeavePreview` shows the balance that they leave.
  const currentBalance = preview?.day_count === undefined ? preview?.leave?.balances[0] : undefined;

  function setDates(start_date: string, end_date: string) {
    const half_day_period = start_date === end_date ? period.value : '';
    updateData({ start_date, end_date, half_day_period });
  }

  return (
    <>
      <LeaveTypeField
        {...bindText('leave_type_id')}
        year={getYear(start.value || getToday())}
        hint={currentBalance && describeDaysLeft(currentBalance)}
      />
      <FieldPair>
        <DateField
          {...start}
          label="First day"
          dateStyle="medium"
          onChange={(date) => setDates(date, end.value > date ? end.value : date)}
        />

        <DateField
          {...end}
          label="Last day"
          dateStyle="medium"
          minimumDate={start.value || undefined}
          onChange={(date) =>
            setDates(start.value && start.value < date ? start.value : date, date)
          }
        />
      </FieldPair>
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
