import { formatDateRange } from '../../utils/dateRange';
import { addDaysToDate, addMonthsToMonth, formatDate, getWeekStart } from '../../utils/dates';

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

/** The month before `today`, or the current one for an organisation that is newer than that. */
export function getPayrollPeriod(today: string, createdOn: string): Period {
  const lastMonth = getRelativeMonthPeriod(today, -1);
  return createdOn > lastMonth.to ? getRelativeMonthPeriod(today, 0) : lastMonth;
}

/** The periods that are chosen most often, apart from whole months. */
export function listPresetPeriods(today: string): (Period & { label: string })[] {
  const weekStart = getWeekStart(today);
  return [
    { label: 'This week', from: weekStart, to: addDaysToDate(weekStart, 6) },
    { label: 'Last week', from: addDaysToDate(weekStart, -7), to: addDaysToDate(weekStart, -1) },
    { label: 'Last 30 days', from: addDaysToDate(today, -29), to: today },
    { label: 'This year', from: `${today.slice(0, 4)}-01-01`, to: today },
  ];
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
