import type { ScreenDefinition } from '../support/screenDefinition';

const ITEMS = [
  { category: 'Meals', amount_minor: 1250, date: '2027-01-11' },
  { category: 'Transport', amount_minor: 725, date: '2027-01-12', note: 'Parking' },
];

export const screens: ScreenDefinition[] = [
  { name: 'expenses', login: 'field', route: 'Expenses', text: 'Call-out at Meridian' },
  {
    name: 'claim-form',
    login: 'field',
    route: 'RequestForm',
    params: { kind: 'expense' },
    text: 'Receipt (optional)',
  },
  {
    name: 'claim-form-items',
    login: 'field',
    route: 'RequestForm',
    params: { kind: 'expense', initialData: { title: 'Client visit' }, initialItems: ITEMS },
    text: 'Same date, category and amount',
  },
  {
    name: 'claim-paid',
    login: 'field',
    route: 'Expenses',
    steps: (page) => page.getByRole('button', { name: /Gas safety course/ }).click(),
    text: 'BACS 20417',
  },
  {
    name: 'to-pay',
    login: 'admin',
    route: 'ToPay',
    steps: (page) => page.getByRole('checkbox').first().click(),
    text: '1 claim selected',
  },
  {
    name: 'claim-payment',
    login: 'admin',
    route: 'ToPay',
    steps: async (page) => {
      await page.getByRole('button', { name: 'Select all' }).click();
      await page.getByRole('button', { name: 'Mark as paid' }).click();
    },
    text: 'Record payment',
  },
  {
    name: 'claim-export',
    login: 'admin',
    route: 'ClaimExport',
    params: { status: 'paid' },
    text: 'Paid until',
  },
  { name: 'expense-categories', login: 'admin', route: 'ExpenseCategories', text: 'Lodging' },
  {
    name: 'expense-category-form',
    login: 'admin',
    route: 'ExpenseCategories',
    steps: (page) => page.getByRole('button', { name: /Lodging/ }).click(),
    text: 'Archive category',
  },
];
