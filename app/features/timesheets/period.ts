import { formatDateRange } from '../../utils/dateRange';
import { addDaysToDate, addMonthsToMonth, formatDate } from '../../utils/dates';

/** Calendar dates, both included. */
export interface Period {
  from: string;
  to: string;
}

/** The server's limit for one query. */
const MAX_DAY_COUNT = 366;

/** The whole of a `YYYY-MM` month. */
export function getMonthPeriod(month: string): Period {
  return { from: `${month}-01`, to: addDaysToDate(`${addMonthsToMonth(month, 1)}-01`, -1) };
}

/** The month that is `offset` months after the month of `date`. */
export function getRelativeMonthPeriod(date: string, offset: number): Period {
  return getMonthPeriod(addMonthsToMonth(date.slice(0, 7), offset));
}

/** "January 2027" for a whole month, otherwise "4 – 17 Jan 2027". */
export function formatPeriod({ from, to }: Period): string {
  const month = from.slice(0, 7);
  const wholeMonth = getMonthPeriod(month);
  if (from === wholeMonth.from && to === wholeMonth.to) return formatDate(month, 'month');
  return `${formatDateRange(from, to)} ${to.slice(0, 4)}`;
}

/** The message for a period that the server would refuse. */
export function validatePeriod({ from, to }: Period): string | undefined {
  if (to < from) return 'Choose a date on or after the first day';
  return to >= addDaysToDate(from, MAX_DAY_COUNT) ? 'Choose at most a year' : undefined;
}

/** Whether two periods share a date. */
export function hasOverlap(first: Period, second: Period): boolean {
  return first.from <= second.to && second.from <= first.to;
}
