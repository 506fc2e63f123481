import type { AttendanceDay } from '../../../api/schema';
import { DateField, Notice, TextField } from '../../../components';
import { formatDuration } from '../../../utils/format';
import { getText, type KindFormProps, type RequestData } from '../../workflow/kindDefinition';
import { MinutesField } from '../components/MinutesField';
import { getExtraMinutes } from '../expectedTime';
import { useAttendanceDay } from '../queries';

export const MAX_OVERTIME_MIN = 24 * 60;

/** The typed minutes, or undefined unless they are a whole number in range. */
export function parseMinutes(data: RequestData): number | undefined {
  const text = getText(data, 'minutes').trim();
  const minutes = Number(text);
  return /^\d+$/.test(text) && minutes >= 1 && minutes <= MAX_OVERTIME_MIN ? minutes : undefined;
}

/** How the time worked on `day` compares with its shift. */
export function describeExtraTime(day: AttendanceDay): string {
  if (day.worked_min === 0) return 'The clock records show no worked time on this day.';
  const worked = `The clock records show ${formatDuration(day.worked_min)}`;
  const extraMinutes = getExtraMinutes(day);
  if (!day.shift) return `${worked}, on a day without a shift.`;
  return extraMinutes > 0
    ? `${worked}, which is ${formatDuration(extraMinutes)} beyond the shift.`
    : `${worked}, which is within the shift.`;
}

/** The work date, the extra minutes and the reason. */
export function OvertimeFields({ content, bindText }: KindFormProps) {
  const dateField = bindText('date');
  const minutesField = bindText('minutes');
  const day = useAttendanceDay(dateField.value).data;
  const minutes = parseMinutes(content.data);
  const extraMinutes = day ? getExtraMinutes(day) : 0;
  const suggestion = {
    label: `Use ${formatDuration(extraMinutes)}`,
    onPress: () => minutesField.onChange(String(extraMinutes)),
  };

  return (
    <>
      <DateField {...dateField} label="Working day" />
      {day && (
        <Notice
          icon="time-outline"
          message={describeExtraTime(day)}
          action={extraMinutes > 0 && extraMinutes !== minutes ? suggestion : undefined}
        />
      )}
      <MinutesField
        {...minutesField}
        label="Extra time"
        hint={
          minutes === undefined
            ? undefined
            : `${formatDuration(minutes)} goes on your timesheet once approved.`
        }
      />
      <TextField
        {...bindText('reason')}
        label="Reason (optional)"
        placeholder="What was the extra time for?"
        multiline
      />
    </>
  );
}
