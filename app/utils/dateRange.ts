import { formatDate } from './dates';
import { formatNumber } from './format';

/** "8 – 10 Feb", "Feb 8 – 10" or "28 Jan – 3 Feb", and "Monday 8 February" for a single date. */
export function formatDateRange(startDate: string, endDate: string): string {
  if (startDate === endDate) return formatDate(startDate, 'long');
  // Hermes has no Intl.DateTimeFormat.formatRange.
  const [start, end] = [formatDate(startDate, 'short'), formatDate(endDate, 'short')];
  const [startDay, endDay] = [formatDate(startDate, 'day'), formatDate(endDate, 'day')];
  if (startDate.slice(0, 7) === endDate.slice(0, 7)) {
    if (start.startsWith(`${startDay} `)) return `${startDay} – ${end}`;
    if (end.endsWith(` ${endDay}`)) return `${start} – ${endDay}`;
  }
  return `${start} – ${end}`;
}

/** "0.5 days", "1 day" or "3 days". */
export function formatDayCount(dayCount: number): string {
  return `${formatNumber(dayCount, 2)} ${dayCount === 1 ? 'day' : 'days'}`;
}
