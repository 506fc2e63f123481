import type { AttendanceDay, ClockRecord, DayShift, Shift } from '../../../api/schema';
import { addDaysToDate, type ZonedFormat } from '../../../utils/dates';
import { findClockOutShift, findShift, isInShiftWindow } from '../clock/shiftRules';
import { hasMissingRecord } from '../describeDay';
import { getExpectedShift } from '../expectedTime';

/** The built-in fields of a correction, apart from its reason. An empty time adds no record. */
type CorrectionData = {
  date: string;
  clock_in_at: string;
  clock_out_at: string;
  replaced_record_ids: string[];
};

/**
 * The likeliest correction of `day`, from its shift's times. It adds the missing records or, with
 * none missing, replaces a late clock-in and an early clock-out. It proposes no time after `now`.
 */
export function getCorrectionData(day: AttendanceDay, now: number): CorrectionData {
  const { date, records, flags } = day;
  const data: CorrectionData = { date, clock_in_at: '', clock_out_at: '', replaced_record_ids: [] };
  if (!day.shift) return data;

  const { starts_at, ends_at } = getExpectedShift(day.shift, day);
  const span = { start: Date.parse(starts_at), end: Date.parse(ends_at) };
  const toPastInstant = (at: number) => (at <= now ? new Date(at).toISOString() : '');
  const start = toPastInstant(span.start);
  const end = toPastInstant(span.end);
  const first = records[0];
  const last = records.at(-1);
  if (!first || !last) return { ...data, clock_in_at: start, clock_out_at: end };

  const isStartMissing = first.type === 'out' && span.start < Date.parse(first.at);
  const isEndMissing =
    flags.includes('missing_clock_out') && last.type === 'in' && span.end > Date.parse(last.at);
  const isStartWrong = !hasMissingRecord(day) && day.late_min > 0;
  const isEndWrong = !hasMissingRecord(day) && day.early_min > 0 && end !== '';
  return {
    date,
    clock_in_at: isStartMissing || isStartWrong ? start : '',
    clock_out_at: isEndMissing || isEndWrong ? end : '',
    replaced_record_ids: [...(isStartWrong ? [first.id] : []), ...(isEndWrong ? [last.id] : [])],
  };
}

/** A correction that adds a record made on `calendarDate`. A night shift keeps its own date. */
export function getRecordCorrectionData(
  { type, at }: Pick<ClockRecord, 'type' | 'at'>,
  shifts: Shift[],
  calendarDate: string,
): Partial<CorrectionData> {
  const time = Date.parse(at);
  return type === 'in'
    ? { date: findShift(shifts, time, calendarDate)?.date ?? calendarDate, clock_in_at: at }
    : { date: findClockOutShift(shifts, time)?.date ?? calendarDate, clock_out_at: at };
}

/** The instant of a clock-in at `time` on the work date `date`. A night shift spans two dates. */
export function resolveClockIn(
  time: string,
  date: string,
  shift: DayShift | undefined,
  format: ZonedFormat,
): string {
  const candidates = [0, 1, -1].map((offset) =>
    format.toInstant(addDaysToDate(date, offset), time),
  );
  const match = shift && candidates.find((at) => isInShiftWindow(shift, Date.parse(at)));
  return match ?? format.toInstant(date, time);
}

/** The first instant after `clockInAt` whose time of day is `time`. */
export function resolveClockOut(time: string, clockInAt: string, format: ZonedFormat): string {
  const date = format.toDate(clockInAt);
  const sameDay = format.toInstant(date, time);
  return Date.parse(sameDay) > Date.parse(clockInAt)
    ? sameDay
    : format.toInstant(addDaysToDate(date, 1), time);
}
