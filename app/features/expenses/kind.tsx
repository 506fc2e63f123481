import type { KindDefinition } from '../workflow/kindDefinition';

/** A claim for money spent. */
export const expenseKind: KindDefinition = {
  label: 'Expense claim',
  icon: 'receipt-outline',
  tone: 'amber',
};
