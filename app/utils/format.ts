import { getLocales } from 'expo-localization';

import type { Instant } from './dates';
import { memoise } from './memoise';

const MINUTES_PER_DAY = 24 * 60;

/** "54 min", "8 h" or "9 h 08 min". */
export function formatDuration(totalMinutes: number): string {
  const wholeMinutes = Math.max(0, Math.floor(totalMinutes));
  const hours = Math.floor(wholeMinutes / 60);
  const minutes = wholeMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  const hoursText = `${formatNumber(hours)} h`;
  return minutes === 0 ? hoursText : `${hoursText} ${String(minutes).padStart(2, '0')} min`;
}

/** "just now", "42 min ago", "2 h ago" or "3 days ago". */
export function formatAge(instant: Instant, now: number): string {
  const minutes = Math.floor((now - new Date(instant).getTime()) / 60_000);
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${minutes} min ago`;
  if (minutes < MINUTES_PER_DAY) return `${Math.floor(minutes / 60)} h ago`;
  return `${formatCount(Math.floor(minutes / MINUTES_PER_DAY), 'day')} ago`;
}

const getFormatter = memoise(
  (maximumFractionDigits: number) =>
    new Intl.NumberFormat(getLocales()[0].languageTag, { maximumFractionDigits }),
);

/** A number with the phone's separators. */
export function formatNumber(value: number, maximumFractionDigits = 0): string {
  return getFormatter(maximumFractionDigits).format(value);
}

/** "38 m" or "18.4 km". */
export function formatDistance(metres: number): string {
  return Math.round(metres) < 1000
    ? `${formatNumber(metres)} m`
    : `${formatNumber(metres / 1000, 1)} km`;
}

/** "1 item" or "14 items". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
