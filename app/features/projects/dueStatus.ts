import type { Task } from '../../api/schema';
import type { StatusStyle } from '../../theme';
import { addDaysToDate, formatDate } from '../../utils/dates';

/** The badge of a `due` date that has been reached. A later one has none. */
export function getUrgentStatus(due: string, today: string): StatusStyle | undefined {
  if (due < today) return { label: 'Overdue', tone: 'red' };
  return due === today ? { label: 'Due today', tone: 'amber' } : undefined;
}

/** The badge of an open task's due date. A done, archived or undated task has none. */
export function getDueStatus(
  { due, state, is_archived }: Task,
  today: string,
): StatusStyle | undefined {
  if (!due || state === 'done' || is_archived) return undefined;
  const dateStyle = due < addDaysToDate(today, 7) ? 'weekday' : 'short';
  return getUrgentStatus(due, today) ?? { label: formatDate(due, dateStyle), tone: 'grey' };
}
