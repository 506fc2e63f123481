import type { Role } from '../../api/schema';

/** Every record that the caller may see, or their own. */
export type OwnerScope = 'visible' | 'mine';

const VISIBLE_LABELS: Record<Role, string> = {
  employee: 'Mine and shared',
  manager: 'My team',
  admin: 'Everyone',
};

/** The options of an owner filter for a caller with `role`. */
export function listOwnerScopes(role: Role): { value: OwnerScope; label: string }[] {
  return [
    { value: 'visible', label: VISIBLE_LABELS[role] },
    { value: 'mine', label: 'Only mine' },
  ];
}
