import type { AttendanceDay, Member } from '../../api/schema';

/** Whether `caller` can open the route of `memberId` on `day`. The hr permission shows no location. */
export function canViewRoute(
  caller: Member,
  memberId: string,
  { records }: AttendanceDay,
): boolean {
  if (records.length === 0) return false;
  if (memberId === caller.id) return caller.is_field;
  if (caller.role === 'admin' || !caller.permissions.includes('hr')) return true;
  // With hr, the member can be outside the caller's team, and then the server omits coordinates.
  return records.some(({ lat }) => lat !== undefined);
}
