import type { ExpenseCategory } from '../../../app/api/schema';
import { createId } from '../../../app/utils/createId';
import { buildPage } from '../fixtures';
import type { Router } from '../router';

/** Two expense categories, and no claims. */
export function addExpenseHandlers({ handle }: Router) {
  const categories: ExpenseCategory[] = ['Meals', 'Transport'].map((name) => ({
    id: createId(),
    name,
    requires_receipt: false,
  }));

  handle('get', '/expense-categories', () => buildPage(categories));
  handle('get', '/claims', () => buildPage([]));
  handle('get', '/claims/totals', () => ({ totals: [] }));
  handle('post', '/claims/payments', () => undefined);
}
