import type { Page } from '@playwright/test';

import type { ScreenDefinition } from '../support/screenDefinition';
import { pressButton, pressRadio } from '../support/steps';

async function openRequest(page: Page, view: RegExp, title: RegExp) {
  await pressRadio(page, view);
  await pressButton(page, title);
}

export const screens: ScreenDefinition[] = [
  {
    name: 'requests',
    login: 'field',
    route: 'Requests',
    steps: (page) => pressRadio(page, /Mine/),
    text: /Thermal imaging camera/,
  },
  {
    name: 'requests-to-approve',
    login: 'manager',
    route: 'Requests',
    steps: (page) => pressRadio(page, /To approve/),
    text: /Cordless drain auger/,
  },
  { name: 'new-request', login: 'field', route: 'NewRequest', text: 'Take time off' },
  {
    name: 'request-form',
    login: 'field',
    route: 'NewRequest',
    steps: (page) => pressButton(page, /Purchase.*before you buy/),
    text: /Goes to/,
  },
  {
    name: 'request-form-errors',
    login: 'field',
    route: 'NewRequest',
    steps: async (page) => {
      await pressButton(page, /Purchase.*before you buy/);
      await pressButton(page, /^Submit$/);
    },
    text: 'Check the marked fields',
  },
  {
    name: 'request-draft',
    login: 'field',
    route: 'Requests',
    steps: (page) => openRequest(page, /Mine/, /Birmingham/),
    text: /Goes to/,
  },
  {
    name: 'leave-draft',
    login: 'manager',
    route: 'Requests',
    steps: (page) => openRequest(page, /Mine/, /Annual leave.*Draft/),
    text: 'Balance after',
  },
  {
    name: 'overtime-draft',
    login: 'manager',
    route: 'Requests',
    steps: (page) => openRequest(page, /Mine/, /Overtime.*Draft/),
    text: 'The clock records show',
  },
  {
    name: 'request-detail',
    login: 'field',
    route: 'Requests',
    steps: (page) => openRequest(page, /Mine/, /Thermal imaging camera/),
    text: 'Approval chain',
  },
  {
    name: 'request-approval',
    login: 'manager',
    route: 'Requests',
    steps: (page) => openRequest(page, /To approve/, /Cordless drain auger/),
    text: 'Approval chain',
  },
  {
    name: 'request-rejection',
    login: 'manager',
    route: 'Requests',
    steps: async (page) => {
      await openRequest(page, /To approve/, /Cordless drain auger/);
      await pressButton(page, /^Reject$/);
    },
    text: 'Reject this request?',
  },
];
