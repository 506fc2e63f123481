import type { Member, Permission } from '../../api/schema';
import { ROLES, type StatusStyle } from '../../theme';
import { joinParts } from '../../utils/text';

export const PERMISSION_LABELS: Record<Permission, string> = { hr: 'HR', finance: 'Finance' };

/** "Manager" or "Employee · HR · Field staff". */
export function describeMember({
  role,
  is_field,
  permissions = [],
}: Pick<Member, 'role' | 'is_field'> & { permissions?: Permission[] }): string {
  const labels = role === 'admin' ? [] : permissions.map((name) => PERMISSION_LABELS[name]);
  return joinParts(ROLES[role].label, ...labels, is_field && 'Field staff');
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
