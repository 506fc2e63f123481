import type { KindDefinition } from '../workflow/kindDefinition';

/** An offer of a shift to a colleague. */
export const swapKind: KindDefinition = {
  label: 'Shift swap',
  icon: 'swap-horizontal-outline',
  tone: 'blue',
};
