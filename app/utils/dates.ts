import { addDays, addMonths, format, parseISO, startOfISOWeek } from 'date-fns';
import { formatInTimeZone } from 'date-fns-tz';
import { getCalendars, getLocales } from 'expo-localization';

import { memoise } from './memoise';
import { resolveTimezone } from './timezones';

/** An RFC 3339 string, epoch milliseconds or a Date. A calendar date is a `YYYY-MM-DD` string. */
export type Instant = string | number | Date;

const ISO_DATE = 'yyyy-MM-dd';
const DAY_MS = 24 * 60 * 60 * 1000;

const DATE_STYLES = {
  /** 21 Jan */
  short: { day: 'numeric', month: 'short' },
  /** Thu 21 Jan */
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Thursday 21 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Thu, 21 Jan 2027 */
  full: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  /** January 2027 */
  month: { month: 'long', year: 'numeric' },
  /** Thu */
  weekday: { weekday: 'short' },
  /** Thursday */
  fullWeekday: { weekday: 'long' },
  /** 21 */
  day: { day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

const getFormatter = memoise((style: DateStyle | 'time', timeZone: string) => {
  const options = style === 'time' ? getTimeOptions() : DATE_STYLES[style];
  return new Intl.DateTimeFormat(getLocales()[0].languageTag, { ...options, timeZone });
});

function getTimeOptions(): Intl.DateTimeFormatOptions {
  const { uses24hourClock } = getCalendars()[0];
  if (uses24hourClock === null) return { hour: 'numeric', minute: '2-digit' };
  return uses24hourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
}

/** Formats a calendar date, or a `YYYY-MM` month, in the phone's locale. */
export function formatDate(date: string, style: DateStyle = 'medium'): string {
  return getFormatter(style, 'UTC').format(new Date(date));
}

/** Formats an `HH:MM` time of day in the phone's locale. */
export function formatTimeOfDay(time: string): string {
  return getFormatter('time', 'UTC').format(new Date(`2000-01-01T${time}:00Z`));
}

/** The calendar date `dayCount` days after `date`. */
export function addDaysToDate(date: string, dayCount: number): string {
  return format(addDays(parseISO(date), dayCount), ISO_DATE);
}

/** The `YYYY-MM` month `monthCount` months after `month`. */
export function addMonthsToMonth(month: string, monthCount: number): string {
  return format(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

/** The Monday on or before `date`. */
export function getWeekStart(date: string): string {
  return format(startOfISOWeek(parseISO(date)), ISO_DATE);
}

/** Formatters for instants in `timezone`. Screens get them from `useFormat`. */
export function createZonedFormat(timezone: string) {
  const timeZone = resolveTimezone(timezone);
  const getOffsetMs = (instant: Instant) =>
    -Date.parse(`1970-01-01T00:00:00${formatInTimeZone(instant, timeZone, 'XXX')}`);
  // Only the offset comes from formatInTimeZone: its hour is wrong in the phone's own daylight-saving gap.
  const toWallClock = (instant: Instant) =>
    new Date(new Date(instant).getTime() + getOffsetMs(instant)).toISOString();
  const toDate = (instant: Instant) => toWallClock(instant).slice(0, 10);
  const formatTime = (instant: Instant) => getFormatter('time', timeZone).format(new Date(instant));
  const toTimeOfDay = (instant: Instant) => toWallClock(instant).slice(11, 16);

  function toInstant(date: string, time: string): string {
    const wallClock = Date.parse(`${date}T${time}Z`);
    const withOldOffset = wallClock - getOffsetMs(wallClock - DAY_MS);
    const withNewOffset = wallClock - getOffsetMs(wallClock + DAY_MS);
    const match = [withOldOffset, withNewOffset].find((at) => toTimeOfDay(at) === time);
    return new Date(match ?? withOldOffset).toISOString();
  }

  return {
    /** The calendar date of `instant`. */
    toDate,
    /** The `HH:MM` time of day of `instant`. */
    toTimeOfDay,
    /** As on the server, a skipped `time` moves forward and a repeated one takes its first occurrence. */
    toInstant,
    getToday: () => toDate(Date.now()),
    /** The hour of `instant`, from 0 to 23. */
    getHour: (instant: Instant) => Number(toTimeOfDay(instant).slice(0, 2)),
    formatTime,
    formatTimeRange: (start: Instant, end: Instant) => `${formatTime(start)} – ${formatTime(end)}`,
    formatDateTime: (instant: Instant) =>
      `${formatDate(toDate(instant), 'short')}, ${formatTime(instant)}`,
  };
}

export type ZonedFormat = ReturnType<typeof createZonedFormat>;
