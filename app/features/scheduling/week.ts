import { addDaysToDate } from '../../utils/dates';
import { formatDateRange } from '../../utils/dateRange';

export const DAYS_PER_WEEK = 7;

/** The dates from the Monday `weekStart` to its Sunday. */
export function listWeekDates(weekStart: string): string[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDaysToDate(weekStart, index));
}

/** "18 – 24 Jan" */
export function formatWeek(weekStart: string): string {
  return formatDateRange(weekStart, addDaysToDate(weekStart, DAYS_PER_WEEK - 1));
}
