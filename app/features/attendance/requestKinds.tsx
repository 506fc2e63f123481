import type { KindDefinition } from '../workflow/kindDefinition';

/** A request to add or replace a clock record. */
export const correctionKind: KindDefinition = {
  label: 'Clock correction',
  icon: 'time-outline',
  tone: 'green',
};

/** A request to count extra minutes. */
export const overtimeKind: KindDefinition = {
  label: 'Overtime',
  icon: 'hourglass-outline',
  tone: 'orange',
};
