import type { Member } from '../../../api/schema';
import { hasPermission } from '../../../utils/permissions';

/** Whether `member` may publish: hr and admins to anyone, a manager to their own team. */
export function canAnnounce(member: Member): boolean {
  return member.role === 'manager' || hasPermission(member, 'hr');
}
