import type { AttendanceDay } from '../../api/schema';

const MINUTE_MS = 60_000;

/** The part of the day's shift that a half day of leave does not excuse, in epoch milliseconds. */
export function getExpectedSpan({ shift, leave = [] }: AttendanceDay) {
  if (!shift) return undefined;
  const start = Date.parse(shift.starts_at);
  const end = Date.parse(shift.ends_at);
  const middle = (start + end) / 2;
  const periods = leave.map(({ half_day_period }) => half_day_period);
  return {
    start: periods.includes('am') ? middle : start,
    end: periods.includes('pm') ? middle : end,
  };
}

/** The length of the day's shift, less any half day of leave. It is 0 without a shift. */
export function getExpectedMinutes(day: AttendanceDay): number {
  const span = getExpectedSpan(day);
  return span ? Math.round((span.end - span.start) / MINUTE_MS) : 0;
}

/** The minutes that were worked beyond the day's shift: all of them on a day without one. */
export function getExtraMinutes(day: AttendanceDay): number {
  return Math.max(0, day.worked_min - getExpectedMinutes(day));
}
