import type { Member } from '../../api/schema';
import { ROLES, type StatusStyle } from '../../theme';

/** "Manager" or "Employee · Field staff". */
export function describeMember({ role, is_field }: Pick<Member, 'role' | 'is_field'>): string {
  return is_field ? `${ROLES[role].label} · Field staff` : ROLES[role].label;
}

/** Whether the member has deleted their account, which erases their email and cannot be undone. */
export function isAccountDeleted({ active, email }: Member): boolean {
  return !active && email === '';
}

/** The badge of a member who cannot sign in. Undefined for everyone else. */
export function getMembershipStatus(member: Member): StatusStyle | undefined {
  if (isAccountDeleted(member)) return { label: 'Account deleted', tone: 'grey' };
  if (!member.active) return { label: 'Deactivated', tone: 'red' };
  return member.user_id === null ? { label: 'Not joined', tone: 'amber' } : undefined;
}
