import { string } from 'yup';

import { addDaysToDate, formatDate } from '../../utils/dates';
import { parseNumber } from '../workflow/form/parseNumber';

const MAX_DAY_COUNT = 366;
const REFERENCE_MONDAY = '2024-01-01';

/** ISO weekdays, from 1 for Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** The year of a `YYYY-MM-DD` date. */
export function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

/** The name of an ISO `weekday` in the phone's locale. */
export function formatWeekday(weekday: number, style: 'weekday' | 'fullWeekday'): string {
  return formatDate(addDaysToDate(REFERENCE_MONDAY, weekday - 1), style);
}

/** The number in `text`, or NaN unless it is a non-negative multiple of 0.5. */
export function parseDayCount(text: string): number {
  const { value = NaN } = parseNumber(text);
  return value >= 0 && Number.isInteger(value * 2) ? value : NaN;
}

/** Validates an optional number of days as typed. */
export const dayCountSchema = string()
  .trim()
  .test(
    'days',
    `Enter whole or half days, up to ${MAX_DAY_COUNT}`,
    (text) => !text || parseDayCount(text) <= MAX_DAY_COUNT,
  );
