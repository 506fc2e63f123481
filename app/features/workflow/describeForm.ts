import type { FormTemplate, RequestKind } from '../../api/schema';
import type { IconName } from '../../components';
import { KIND_DESCRIPTIONS, KINDS } from './kinds';

const MAX_LISTED_FIELDS = 3;

/** The preset forms that share a kind, by name. */
const PRESETS = new Map<string, { icon?: IconName; description: string }>([
  ['Business trip', { icon: 'airplane-outline', description: 'Travel for work' }],
  ['General request', { description: 'Ask for anything else' }],
  ['Purchase', { icon: 'cart-outline', description: 'Ask before you buy' }],
  ['Equipment', { icon: 'laptop-outline', description: 'Ask for a device or a tool' }],
  ['Repair', { description: 'Report something broken' }],
  ['Supply', { icon: 'cube-outline', description: 'Order everyday supplies' }],
]);

/** The icon and tone of the form called `name`. */
export function getFormIcon(kind: RequestKind, name: string) {
  const { icon, tone } = KINDS[kind];
  return { icon: PRESETS.get(name)?.icon ?? icon, tone };
}

/** What a preset form is for, or the first fields of any other. */
export function describeForm({ kind, name, fields }: FormTemplate): string {
  const labels = fields.slice(0, MAX_LISTED_FIELDS).map(({ label }) => label);
  return KIND_DESCRIPTIONS[kind] ?? PRESETS.get(name)?.description ?? labels.join(', ');
}
