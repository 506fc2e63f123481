import type { TimesheetLock } from '../../api/schema';
import { formatDate, type ZonedFormat } from '../../utils/dates';

/** "Locked by Ana Ortiz on 4 Jan", and who unlocked it and why on a second line. */
export function describeLock(lock: TimesheetLock, format: ZonedFormat): string {
  const formatDay = (instant: string) => formatDate(format.toDate(instant), 'short');
  const locked = `Locked by ${lock.locked_by_name} on ${formatDay(lock.locked_at)}`;
  if (!lock.unlocked_at) return locked;
  return `${locked}\nUnlocked by ${lock.unlocked_by_name} on ${formatDay(lock.unlocked_at)}: “${lock.unlock_reason}”`;
}
