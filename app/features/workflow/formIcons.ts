import type { RequestKind } from '../../api/schema';
import type { IconName } from '../../components';
import { KINDS } from './kinds';

const PRESET_ICONS = new Map<string, IconName>([
  ['Business trip', 'airplane-outline'],
  ['Purchase', 'cart-outline'],
  ['Equipment', 'laptop-outline'],
  ['Supply', 'cube-outline'],
]);

/** The icon and tone of the form called `name`. Some preset forms have their own icon. */
export function getFormIcon(kind: RequestKind, name: string) {
  const { icon, tone } = KINDS[kind];
  return { icon: PRESET_ICONS.get(name) ?? icon, tone };
}
