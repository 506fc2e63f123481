import type { ExpenseItemInput, MileageInput } from '../../api/schema';
import type { Money } from '../../utils/money';
import { exceedsRecordedDistance } from './mileage';

export const MAX_ITEM_COUNT = 50;
const MAX_AMOUNT_MINOR = 10_000_000;
/** Stands for typed text that is not an amount, so that its item is neither blank nor valid. */
export const INVALID_AMOUNT_MINOR = -1;

const ITEM_KEYS = [
  'category',
  'amount_minor',
  'date',
  'note',
  'receipt_file_id',
  'mileage.session_id',
  'mileage.distance_m',
  'mileage.reason',
] as const;

/** Messages by the field of one item. */
export type ItemErrors = Partial<Record<(typeof ITEM_KEYS)[number], string>>;

/** An item with nothing but its `date`. */
export function createBlankItem(date: string): ExpenseItemInput {
  return { category: '', amount_minor: 0, date };
}

/** Whether nothing but a date was entered. */
export function isBlankItem(item: ExpenseItemInput): boolean {
  return !item.category && item.amount_minor === 0 && !item.note?.trim() && !item.receipt_file_id;
}

/** `items` without a blank last one. Every other item keeps its index, which server errors name. */
export function trimItems(items: ExpenseItemInput[]): ExpenseItemInput[] {
  const lastItem = items.at(-1);
  return lastItem && isBlankItem(lastItem) ? items.slice(0, -1) : items;
}

/** The total of `items` in minor units. */
export function sumItems(items: ExpenseItemInput[]): number {
  return items.reduce((sum, item) => sum + Math.max(0, item.amount_minor), 0);
}

function validateMileage(mileage: MileageInput): ItemErrors {
  if (mileage.distance_m <= 0) return { 'mileage.distance_m': 'Enter a distance above zero' };
  if (!exceedsRecordedDistance(mileage) || mileage.reason?.trim()) return {};
  return { 'mileage.reason': 'Say why this is further than the recorded route' };
}

/** The errors of `item` that need no server to detect. */
export function validateItem(item: ExpenseItemInput, money: Money): ItemErrors {
  if (item.mileage) return validateMileage(item.mileage);
  const errors: ItemErrors = {};
  if (!item.category) errors.category = 'Choose a category';
  if (item.amount_minor <= 0) errors.amount_minor = 'Enter an amount';
  if (item.amount_minor > MAX_AMOUNT_MINOR)
    errors.amount_minor = `Enter at most ${money.format(MAX_AMOUNT_MINOR)}`;
  if (!item.date) errors.date = 'Choose a date';
  return errors;
}

/** The errors of the item at `index`, from server paths such as `items.3.amount_minor`. */
export function selectItemErrors(
  errorsByPath: Record<string, string | undefined>,
  index: number,
): ItemErrors {
  const entries = ITEM_KEYS.map((key) => [key, errorsByPath[`items.${index}.${key}`]]);
  return Object.fromEntries(entries.filter(([, message]) => message));
}

/** The first message in `errors`, in the order of the editor's fields. */
export function getFirstError(errors: ItemErrors): string | undefined {
  return ITEM_KEYS.map((key) => errors[key]).find(Boolean);
}
