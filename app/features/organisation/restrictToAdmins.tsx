import type { ComponentType } from 'react';

import { restrictScreen } from './restrictScreen';

/** Shows `Content` to admins only. */
export function restrictToAdmins<Props extends object>(Content: ComponentType<Props>) {
  return restrictScreen(({ role }) => role === 'admin', Content);
}
