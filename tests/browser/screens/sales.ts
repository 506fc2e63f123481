import type { Page } from '@playwright/test';

import type { ScreenDefinition } from '../support/screenDefinition';
import { pressButton, pressRadio } from '../support/steps';

async function openCustomer(page: Page, view = 'Overview') {
  await pressRadio(page, 'Customers');
  await pressButton(page, /Fenwick/);
  await pressRadio(page, view);
}

const SALES = { login: 'manager', route: 'Sales' } as const;

export const screens: ScreenDefinition[] = [
  { ...SALES, name: 'sales', text: 'Boiler plant replacement' },
  {
    ...SALES,
    name: 'sales-search',
    steps: (page) => pressButton(page, /^Search$/),
    text: 'Drainage survey',
  },
  { ...SALES, name: 'customers', steps: (page) => pressRadio(page, 'Customers'), text: /Chancery/ },
  { ...SALES, name: 'customer', steps: openCustomer, text: 'Dr Anil Mehta' },
  {
    ...SALES,
    name: 'customer-activity',
    steps: (page) => openCustomer(page, 'Activity'),
    text: /^Visit · /,
  },
  {
    ...SALES,
    name: 'customer-costs',
    steps: (page) => openCustomer(page, 'Costs'),
    text: /^(Approved expenses|No costs yet)$/,
  },
  { name: 'customer-form', login: 'field', route: 'CustomerForm', text: 'Add contact' },
  {
    ...SALES,
    name: 'opportunity',
    steps: (page) => pressButton(page, /Boiler plant/),
    text: 'Expected close',
  },
  {
    name: 'opportunity-form',
    login: 'field',
    route: 'OpportunityForm',
    text: 'Save opportunity',
  },
  { name: 'route-views', login: 'field', route: 'RouteViews', text: /^Route of/ },
  { name: 'mileage-settings', login: 'admin', route: 'MileageSettings', text: 'Rate per mile' },
  {
    name: 'mileage-claim',
    login: 'field',
    route: 'Route',
    params: { date: '2027-01-12' },
    steps: async (page) => {
      await pressButton(page, 'Claim mileage');
      await pressButton(page, /^Mileage/);
      await page.getByLabel('Distance', { exact: true }).fill('40');
    },
    text: 'Why is it further?',
    isIsolated: true,
  },
  {
    name: 'mileage-approval',
    login: 'manager',
    route: 'Requests',
    steps: (page) => pressButton(page, /Mileage/),
    text: /recorded · \d+ stop/,
    isIsolated: true,
  },
];
