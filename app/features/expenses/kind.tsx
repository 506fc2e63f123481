import type { ExpenseItemInput } from '../../api/schema';
import { formatDate } from '../../utils/dates';
import type { Money } from '../../utils/money';
import type { KindDefinition } from '../workflow/kindDefinition';
import { createBlankItem, getFirstError, trimItems, validateItem } from './claimItems';
import { ClaimDetailRows, ClaimDetailSection, PayButton } from './components/ClaimDetail';
import { ClaimFields, ClaimFooter } from './components/ClaimFields';
import { useExpenseCategories } from './queries';

function PrefetchCategories() {
  useExpenseCategories();
  return null;
}

function validateItems(items: ExpenseItemInput[], money: Money): string | undefined {
  if (items.length === 0) return 'Add at least one item';
  const hasInvalidItem = items.some((item) => getFirstError(validateItem(item, money)));
  return hasInvalidItem ? 'Finish or remove the marked items' : undefined;
}

/** A claim for money spent. */
export const expenseKind: KindDefinition = {
  label: 'Expense claim',
  icon: 'receipt-outline',
  tone: 'amber',
  submitLabel: 'Submit claim',
  summarise: ({ title, paid_on }) => ({
    title,
    subtitle: paid_on && `Paid ${formatDate(paid_on, 'short')}`,
  }),
  getInitialContent: ({ data, items }, { format }) => ({
    data,
    items: items.length > 0 ? items : [createBlankItem(format.getToday())],
  }),
  validate: ({ items }, { money }) => ({ items: validateItems(trimItems(items), money) }),
  serialise: ({ data, items }) => ({
    data,
    items: trimItems(items).map(({ mileage, ...item }) => ({
      ...item,
      mileage: mileage && {
        session_id: mileage.session_id,
        distance_m: mileage.distance_m,
        reason: mileage.reason,
      },
      amount_minor: Math.max(0, item.amount_minor),
    })),
  }),
  Prefetch: PrefetchCategories,
  Fields: ClaimFields,
  Footer: ClaimFooter,
  DetailRows: ClaimDetailRows,
  DetailSection: ClaimDetailSection,
  actions: {
    hasActions: ({ allowed_operations }) => allowed_operations.includes('pay'),
    Buttons: PayButton,
  },
};
