import type { TimesheetLock } from '../../api/schema';
import { formatDate, type ZonedFormat } from '../../utils/dates';

/** "Locked by Ana Ortiz on 4 Jan" */
export function describeLock(lock: TimesheetLock, format: ZonedFormat): string {
  return `Locked by ${lock.locked_by_name} on ${formatDate(format.toDate(lock.locked_at), 'short')}`;
}
