import type { Task } from '../../api/schema';
import type { StatusStyle } from '../../theme';
import { addDaysToDate, formatDate } from '../../utils/dates';

/** The badge of an open task's due date. A done, archived or undated task has none. */
export function getDueStatus(
  { due, state, is_archived }: Task,
  today: string,
): StatusStyle | undefined {
  if (!due || state === 'done' || is_archived) return undefined;
  if (due < today) return { label: 'Overdue', tone: 'red' };
  if (due === today) return { label: 'Due today', tone: 'amber' };
  const isWithinWeek = due < addDaysToDate(today, 7);
  return { label: formatDate(due, isWithinWeek ? 'weekday' : 'short'), tone: 'grey' };
}
