import type { ClockType, DayShift, Shift } from '../../../api/schema';

const MINUTE_MS = 60_000;
const SHIFT_WINDOW_MARGIN_MS = 4 * 60 * MINUTE_MS;

/** Whether a clock-in at `time` can belong to `shift`: from 4 hours before its start to its end. */
export function isInShiftWindow({ starts_at, ends_at }: DayShift, time: number): boolean {
  return time >= Date.parse(starts_at) - SHIFT_WINDOW_MARGIN_MS && time <= Date.parse(ends_at);
}

/** The shift that a clock-in at `time` belongs to: the one whose window holds it, or that of `date`. */
export function findShift(shifts: Shift[], time: number, date: string): Shift | undefined {
  const getStartDistance = (shift: Shift) => Math.abs(Date.parse(shift.starts_at) - time);
  const [nearestShift] = shifts
    .filter((shift) => isInShiftWindow(shift, time))
    .sort((first, second) => getStartDistance(first) - getStartDistance(second));
  return nearestShift ?? shifts.find((shift) => shift.date === date);
}

/** The shift that an unpaired clock-out at `time` belongs to: from its start to 4 hours past its end. */
export function findClockOutShift(shifts: Shift[], time: number): Shift | undefined {
  return shifts.findLast(
    ({ starts_at, ends_at }) =>
      time > Date.parse(starts_at) && time <= Date.parse(ends_at) + SHIFT_WINDOW_MARGIN_MS,
  );
}

interface Punctuality {
  status: 'normal' | 'late' | 'early';
  /** From the shift's start or to its end. As on the server, whole minutes and at least 1. */
  minutes: number;
}

/** A hint for a record made at `time`. The server computes the status that counts. */
export function getPunctuality(type: ClockType, shift: Shift, time: number): Punctuality {
  const [status, deviationMs, graceMin] =
    type === 'in'
      ? (['late', time - Date.parse(shift.starts_at), shift.late_grace_min] as const)
      : (['early', Date.parse(shift.ends_at) - time, shift.early_grace_min] as const);
  return deviationMs > graceMin * MINUTE_MS
    ? { status, minutes: Math.max(1, Math.floor(deviationMs / MINUTE_MS)) }
    : { status: 'normal', minutes: 0 };
}

/** "Late shift" for a template named "Late", which alone would read as a status. */
export function formatShiftName({ name }: DayShift): string {
  return /shift/i.test(name) ? name : `${name} shift`;
}
