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
    name: 'claim-duplicate',
    login: 'field',
    route: 'RequestForm',
    params: { kind: 'expense', initialItems: ITEMS },
    steps: async (page) => {
      await page.getByRole('button', { name: /^Transport/ }).click();
      await page.getByLabel('Amount').fill('8,40');
      await page.getByRole('button', { name: 'Submit claim' }).click();
    },
    text: '1 item may have been claimed before.',
    isIsolated: true,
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
    name: 'payments-paid',
    login: 'admin',
    route: 'ToPay',
    steps: async (page) => {
      await page.getByRole('checkbox', { name: /Office supplies/ }).click();
      await page.getByRole('button', { name: 'Mark as paid' }).click();
      await page.getByLabel('Reference').fill('BACS 20502');
      await page.getByRole('button', { name: 'Record payment' }).click();
      await page.getByRole('radio', { name: 'Paid' }).click();
    },
    text: 'Office supplies · paid 13 Jan',
    isIsolated: true,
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
