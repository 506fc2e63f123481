import type { AttendanceDay, AttendanceFlag, DayLeave, DayShift } from '../../api/schema';
import type { ZonedFormat } from '../../utils/dates';
import { formatDuration } from '../../utils/format';
import { joinParts } from '../../utils/text';

/** Each flag as a short label and as a sentence. */
export const FLAG_TEXTS: Record<AttendanceFlag, { label: string; explanation: string }> = {
  missing_clock_out: {
    label: 'No clock-out',
    explanation: 'A clock-in has no clock-out, so that time isn’t counted.',
  },
  missing_clock_in: {
    label: 'No clock-in',
    explanation: 'A clock-out has no clock-in, so that time isn’t counted.',
  },
  outside_site: { label: 'Outside site', explanation: 'Recorded outside the site.' },
  no_location: { label: 'No location', explanation: 'Recorded without a location.' },
  mock_location: {
    label: 'Simulated location',
    explanation: 'The phone reported a simulated location.',
  },
  clock_skew: {
    label: 'Time corrected',
    explanation: 'The phone’s clock was wrong, so the time was corrected.',
  },
  uploaded_late: { label: 'Sent later', explanation: 'Saved on the phone and sent later.' },
  corrected: { label: 'Corrected', explanation: 'An approved correction changed this day.' },
  half_day_leave: { label: 'Half day', explanation: 'Leave covers half of this day.' },
  holiday: { label: 'Holiday', explanation: 'This day is a holiday.' },
  worked_on_leave: {
    label: 'Worked during leave',
    explanation: 'Time was clocked during leave. It isn’t paid twice.',
  },
};

/** These repeat what a day's leave, holiday and corrections say in more detail. */
const INFORMATIVE_FLAGS: AttendanceFlag[] = ['corrected', 'half_day_leave', 'holiday'];

const HALF_DAY_LABELS = { am: 'morning', pm: 'afternoon' };

/** The flags that call for attention. */
export function listWarningFlags(flags: AttendanceFlag[]): AttendanceFlag[] {
  return flags.filter((flag) => !INFORMATIVE_FLAGS.includes(flag));
}

/** "Annual" or "Sick, afternoon". */
export function describeLeave({ leave_type_name, half_day_period }: DayLeave): string {
  return half_day_period
    ? `${leave_type_name}, ${HALF_DAY_LABELS[half_day_period]}`
    : leave_type_name;
}

/** "06:10", with its date when that is not the work date `date`. */
export function formatRecordTime(at: string, date: string, format: ZonedFormat): string {
  return format.toDate(at) === date ? format.formatTime(at) : format.formatDateTime(at);
}

/** Whether the day ends with a clock-in that is still running. */
export function isOnDuty({ records, flags }: AttendanceDay): boolean {
  return records.at(-1)?.type === 'in' && !flags.includes('missing_clock_out');
}

/** Whether the day has a clock-in without its clock-out, or the reverse. */
export function hasUnpairedRecord({ flags }: AttendanceDay): boolean {
  return flags.includes('missing_clock_in') || flags.includes('missing_clock_out');
}

/** Whether `day` is absent or has an unpaired record. */
export function hasMissingRecord(day: AttendanceDay): boolean {
  return day.status === 'absent' || hasUnpairedRecord(day);
}

/** "08:56 – 18:04", from the first clock-in to the last clock-out. */
export function describeHours({ records, status }: AttendanceDay, format: ZonedFormat): string {
  const firstIn = records.find(({ type }) => type === 'in');
  const lastRecord = records.at(-1);
  if (!lastRecord) return status === 'leave' ? 'On leave' : 'No clock-in';
  if (!firstIn) return `Out at ${format.formatTime(lastRecord.at)}`;
  if (lastRecord.type === 'in') return `In at ${format.formatTime(firstIn.at)}`;
  return format.formatTimeRange(firstIn.at, lastRecord.at);
}

function describeIrregularities(day: AttendanceDay): string {
  return joinParts(
    day.late_min > 0 && `${formatDuration(day.late_min)} late`,
    day.early_min > 0 && `Left ${formatDuration(day.early_min)} early`,
    day.holiday_name,
    ...(day.leave ?? []).map(describeLeave),
    day.overtime_min ? `${formatDuration(day.overtime_min)} overtime` : undefined,
    ...listWarningFlags(day.flags).map((flag) => FLAG_TEXTS[flag].label),
    day.flags.includes('corrected') && FLAG_TEXTS.corrected.label,
  );
}

/** The line under a day's hours: what was irregular, or else the time worked or the shift. */
export function summariseDay(day: AttendanceDay, format: ZonedFormat): string {
  const irregularities = describeIrregularities(day);
  if (irregularities) return irregularities;
  if (isOnDuty(day)) return 'On duty';
  if (day.records.length > 0) return formatDuration(day.worked_min);
  if (!day.shift) return 'No shift';
  return `Shift ${format.formatTimeRange(day.shift.starts_at, day.shift.ends_at)}`;
}

/** A day in one line. Its row's badge says who is on duty, so a regular open day names the site. */
export function describeTeamDay(day: AttendanceDay, format: ZonedFormat): string {
  const lastRecord = day.records.at(-1);
  if (!lastRecord) return summariseDay(day, format);
  const detail = isOnDuty(day)
    ? describeIrregularities(day) || (lastRecord.in_fence && lastRecord.site_name)
    : summariseDay(day, format);
  return joinParts(describeHours(day, format), detail);
}

/** "Grace: 5 min at each end", or each period when they differ. */
export function describeGrace({ late_grace_min, early_grace_min }: DayShift): string {
  const lateGrace = formatDuration(late_grace_min);
  return late_grace_min === early_grace_min
    ? `Grace: ${lateGrace} at each end`
    : `Grace: ${lateGrace} at the start, ${formatDuration(early_grace_min)} at the end`;
}

function describeDeviation(minutes: number, relation: string, graceMin: number): string {
  const grace = graceMin > 0 ? `, beyond the ${formatDuration(graceMin)} grace` : '';
  return `${formatDuration(minutes)} ${relation}${grace}.`;
}

/** Why the server gave the day its status. */
export function explainStatus({
  status,
  shift,
  records,
  late_min,
  early_min,
}: AttendanceDay): string {
  if (status === 'leave') return 'Approved leave covers this day.';
  if (!shift) {
    return records.length > 0
      ? 'No shift was scheduled, so nothing counts as late or early.'
      : 'No shift was scheduled and nothing was recorded.';
  }
  if (status === null) return 'There is no clock-in yet, and the shift hasn’t ended.';
  if (status === 'absent') return 'The shift ended without a clock-in.';
  const deviations = [
    late_min > 0 &&
      `Clocked in ${describeDeviation(late_min, 'after the start', shift.late_grace_min)}`,
    early_min > 0 &&
      `Clocked out ${describeDeviation(early_min, 'before the end', shift.early_grace_min)}`,
  ].filter(Boolean);
  if (deviations.length > 0) return deviations.join(' ');
  return records.at(-1)?.type === 'out'
    ? 'Clocked in on time and didn’t leave early.'
    : 'Clocked in on time.';
}
