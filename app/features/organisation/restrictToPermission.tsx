import type { ComponentType } from 'react';

import type { Permission } from '../../api/schema';
import { hasPermission } from '../../utils/permissions';
import { restrictScreen } from './restrictScreen';

/** Shows `Content` to admins and to members with `permission`. */
export function restrictToPermission<Props extends object>(
  permission: Permission,
  Content: ComponentType<Props>,
) {
  return restrictScreen((member) => hasPermission(member, permission), Content);
}
