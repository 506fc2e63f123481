import { string } from 'yup';

import { addDaysToDate, formatDate } from '../../utils/dates';
import { parseDecimal } from '../../utils/decimal';

const MAX_DAY_COUNT = 366;
const REFERENCE_MONDAY = '2024-01-01';

/** ISO weekdays, from 1 for Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** The year of a `YYYY-MM-DD` date. */
export function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

/** The short name of an ISO `weekday` in the phone's locale. */
export function formatWeekday(weekday: number): string {
  return formatDate(addDaysToDate(REFERENCE_MONDAY, weekday - 1), 'weekday');
}

/** The number in `text`, or NaN unless it is a non-negative multiple of 0.5. */
export function parseDayCount(text: string): number {
  const decimal = parseDecimal(text);
  if (!decimal || decimal.error !== undefined || decimal.isNegative) return NaN;
  const dayCount = Number(`${decimal.whole}.${decimal.fraction}`);
  return Number.isInteger(dayCount * 2) ? dayCount : NaN;
}

/** Validates an optional number of days as typed. */
export const dayCountSchema = string()
  .trim()
  .test(
    'days',
    `Enter whole or half days, up to ${MAX_DAY_COUNT}`,
    (text) => !text || parseDayCount(text) <= MAX_DAY_COUNT,
  );
