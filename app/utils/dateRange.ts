import { formatDate } from './dates';
import { formatNumber } from './format';

/** "8 Feb – 10 Feb", or "Monday 8 February" for a single date. */
export function formatDateRange(startDate: string, endDate: string): string {
  if (startDate === endDate) return formatDate(startDate, 'long');
  return `${formatDate(startDate, 'short')} – ${formatDate(endDate, 'short')}`;
}

/** "0.5 days", "1 day" or "3 days". */
export function formatDayCount(dayCount: number): string {
  return `${formatNumber(dayCount, 2)} ${dayCount === 1 ? 'day' : 'days'}`;
}
