import type { ZonedFormat } from '../../../utils/dates';

/** A span of time in epoch milliseconds, `end` excluded. */
export interface Span {
  start: number;
  end: number;
}

/** A form's dates and times of day. The latter are named as in the request, for its 422 errors. */
export type BookingTimes = Record<'start_date' | 'starts_at' | 'end_date' | 'ends_at', string>;

/** The instants of `times` in the organisation's timezone. */
export function toSpan(times: BookingTimes, { toInstant }: ZonedFormat): Span {
  return {
    start: Date.parse(toInstant(times.start_date, times.starts_at)),
    end: Date.parse(toInstant(times.end_date, times.ends_at)),
  };
}

/** The inverse of `toSpan`. */
export function toBookingTimes({ start, end }: Span, format: ZonedFormat): BookingTimes {
  return {
    start_date: format.toDate(start),
    starts_at: format.toTimeOfDay(start),
    end_date: format.toDate(end),
    ends_at: format.toTimeOfDay(end),
  };
}
