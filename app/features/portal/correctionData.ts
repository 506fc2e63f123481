import type { ClockRecord, Shift } from '../../api/schema';
import { findShift } from '../attendance/clock/shiftRules';
import type { RequestData } from '../workflow/kindDefinition';

/** A clock-out this long after a shift's end still belongs to that shift. */
const CLOCK_OUT_WINDOW_MS = 4 * 60 * 60_000;

/** Prefills a correction for a record made on `calendarDate`. A night shift keeps its own date. */
export function createCorrectionData(
  { type, at }: Pick<ClockRecord, 'type' | 'at'>,
  shifts: Shift[],
  calendarDate: string,
): RequestData {
  const time = Date.parse(at);
  if (type === 'in') {
    return { date: findShift(shifts, time, calendarDate)?.date ?? calendarDate, clock_in_at: at };
  }
  const shift = shifts.findLast(
    ({ starts_at, ends_at }) =>
      time > Date.parse(starts_at) && time <= Date.parse(ends_at) + CLOCK_OUT_WINDOW_MS,
  );
  return { date: shift?.date ?? calendarDate, clock_out_at: at };
}
