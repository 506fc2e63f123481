import type { Booking } from '../../../api/schema';
import { addDaysToDate, type ZonedFormat } from '../../../utils/dates';
import type { Span } from './bookingTimes';

/** A part of one day. It is free without a `booking`. */
export interface Slot extends Span {
  booking?: Booking;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
const START_STEP_MS = HOUR_MS / 4;
/** The server's minimum duration. */
const MIN_SLOT_MS = 5 * MINUTE_MS;
/** 07:00 to 20:00. Free time outside these hours is one slot at each end of the day. */
const BOUNDARY_TIMES = Array.from(
  { length: 14 },
  (_, index) => `${String(index + 7).padStart(2, '0')}:00`,
);

/** The start of the quarter hour that contains `now`. */
export function getEarliestStart(now: number): number {
  return Math.floor(now / START_STEP_MS) * START_STEP_MS;
}

function splitSpan(start: number, end: number, boundaries: number[]): Slot[] {
  const starts = [start, ...boundaries.filter((boundary) => boundary > start && boundary < end)];
  return starts
    .map((slotStart, index) => ({ start: slotStart, end: starts[index + 1] ?? end }))
    .filter((slot) => slot.end - slot.start >= MIN_SLOT_MS);
}

/** One resource's `bookings`, which are ordered by start, with the free slots from `earliestStart`. */
export function buildSlots(
  date: string,
  bookings: Booking[],
  earliestStart: number,
  { toInstant }: ZonedFormat,
): Slot[] {
  const dayStart = Date.parse(toInstant(date, '00:00'));
  const dayEnd = Date.parse(toInstant(addDaysToDate(date, 1), '00:00'));
  const boundaries = BOUNDARY_TIMES.map((time) => Date.parse(toInstant(date, time)));
  const slots: Slot[] = [];
  let freeFrom = Math.max(dayStart, earliestStart);
  for (const booking of bookings) {
    const start = Math.max(dayStart, Date.parse(booking.starts_at));
    const end = Math.min(dayEnd, Date.parse(booking.ends_at));
    slots.push(...splitSpan(freeFrom, start, boundaries), { start, end, booking });
    freeFrom = Math.max(freeFrom, end);
  }
  return [...slots, ...splitSpan(freeFrom, dayEnd, boundaries)];
}

/** "10:00 – 11:00", with the dates when the booking ends on a later day. */
export function formatBookingTimes({ starts_at, ends_at }: Booking, format: ZonedFormat): string {
  return format.toDate(starts_at) === format.toDate(ends_at)
    ? format.formatTimeRange(starts_at, ends_at)
    : `${format.formatDateTime(starts_at)} – ${format.formatDateTime(ends_at)}`;
}
