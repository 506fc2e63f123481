import type { Member } from '../../api/schema';
import { ROLES, type StatusStyle } from '../../theme';

/** "Manager" or "Employee · Field staff". */
export function describeMember({ role, is_field }: Pick<Member, 'role' | 'is_field'>): string {
  return is_field ? `${ROLES[role].label} · Field staff` : ROLES[role].label;
}

/** The badge of a member who cannot sign in. Undefined for everyone else. */
export function getMembershipStatus({ active, user_id }: Member): StatusStyle | undefined {
  if (!active) return { label: 'Deactivated', tone: 'red' };
  return user_id === null ? { label: 'Not joined', tone: 'amber' } : undefined;
}
