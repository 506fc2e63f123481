import type { AttendanceDay, DayShift } from '../../api/schema';

const MINUTE_MS = 60_000;

/** The part of `shift` that the half days of leave in `day` do not excuse. */
export function getExpectedShift<Shift extends DayShift>(
  shift: Shift,
  { date, leave = [] }: Pick<AttendanceDay, 'date' | 'leave'>,
): Shift {
  if (date !== shift.date) return shift;
  const { starts_at, ends_at } = shift;
  const middle = new Date((Date.parse(starts_at) + Date.parse(ends_at)) / 2).toISOString();
  const periods = leave.map(({ half_day_period }) => half_day_period);
  return {
    ...shift,
    starts_at: periods.includes('am') ? middle : starts_at,
    ends_at: periods.includes('pm') ? middle : ends_at,
  };
}

/** The length of the day's shift, less any half day of leave. It is 0 without a shift. */
export function getExpectedMinutes(day: AttendanceDay): number {
  if (!day.shift) return 0;
  const { starts_at, ends_at } = getExpectedShift(day.shift, day);
  return Math.round((Date.parse(ends_at) - Date.parse(starts_at)) / MINUTE_MS);
}

/** The minutes that were worked beyond the day's shift: all of them on a day without one. */
export function getExtraMinutes(day: AttendanceDay): number {
  return Math.max(0, day.worked_min - getExpectedMinutes(day));
}
