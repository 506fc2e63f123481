import type { Member } from '../../api/schema';
import { ROLES } from '../../theme';
import { joinParts } from '../../utils/text';

/** "Service engineer · Field service". The role replaces a missing title. */
export function describePosition({ title, role, department_name }: Member): string {
  return joinParts(title || ROLES[role].label, department_name);
}
