import type { Member } from '../../api/schema';
import { ROLES } from '../../theme';

/** "Manager" or "Employee · Field staff". */
export function describeMember({ role, is_field }: Pick<Member, 'role' | 'is_field'>): string {
  return is_field ? `${ROLES[role].label} · Field staff` : ROLES[role].label;
}
