import type { ScreenDefinition } from '../support/screenDefinition';
import { pressButton, pressRadio } from '../support/steps';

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
    text: 'Possible duplicate',
  },
  {
    name: 'claim-form-route',
    login: 'field',
    route: 'RequestForm',
    params: {
      kind: 'expense',
      initialItems: [{ category: 'Mileage', amount_minor: 0, date: '2027-01-12' }],
    },
    steps: (page) => pressButton(page, /^Mileage/),
    text: 'Use route',
  },
  {
    name: 'claim-duplicate',
    login: 'field',
    route: 'RequestForm',
    params: { kind: 'expense', initialItems: ITEMS },
    steps: async (page) => {
      await pressButton(page, /^Transport/);
      await page.getByLabel('Amount').fill('8,40');
      await pressButton(page, 'Submit claim');
    },
    text: '1 item may have been claimed before',
    isIsolated: true,
  },
  {
    name: 'claim-paid',
    login: 'field',
    route: 'Expenses',
    steps: (page) => pressButton(page, /Gas safety course/),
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
      await pressButton(page, 'Select all');
      await pressButton(page, 'Mark as paid');
    },
    text: 'Record payment',
  },
  {
    name: 'payments-paid',
    login: 'admin',
    route: 'ToPay',
    steps: async (page) => {
      await page.getByRole('checkbox', { name: /Office supplies/ }).click();
      await pressButton(page, 'Mark as paid');
      await page.getByLabel('Reference').fill('BACS 20502');
      await pressButton(page, 'Record payment');
      await pressRadio(page, 'Paid');
    },
    text: 'paid 13 Jan',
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
    steps: (page) => pressButton(page, /Lodging/),
    text: 'Archive category',
  },
];
