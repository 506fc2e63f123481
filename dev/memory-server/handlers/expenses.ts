import type { ExpenseCategory } from '../../../app/api/schema';
import { createId } from '../../../app/utils/createId';
import { buildPage } from '../fixtures';
import type { Router } from '../router';

/** Two expense categories, no mileage rate and no claims. */
export function addExpenseHandlers({ handle }: Router) {
  const categories: ExpenseCategory[] = ['Meals', 'Transport'].map((name) => ({
    id: createId(),
    name,
    requires_receipt: false,
  }));

  handle('get', '/expense-categories', () => buildPage(categories));
  handle('get', '/mileage/settings', () => ({ unit: 'km' as const, rate_minor: 0 }));
  handle('get', '/claims', () => buildPage([]));
  handle('get', '/claims/totals', () => ({ totals: [] }));
  handle('post', '/claims/payments', () => undefined);
}
