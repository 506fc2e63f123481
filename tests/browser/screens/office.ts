import type { Page } from '@playwright/test';

import type { ScreenDefinition } from '../support/screenDefinition';

/** Steps that press the first button matching each of `names`, in order. */
const pressFirstButtons =
  (...names: RegExp[]) =>
  async (page: Page) => {
    for (const name of names) await page.getByRole('button', { name }).first().click();
  };

export const screens: ScreenDefinition[] = [
  { name: 'announcements', login: 'employee', route: 'Announcements', text: /Pinned/ },
  {
    name: 'announcement',
    login: 'employee',
    route: 'Announcements',
    steps: pressFirstButtons(/(ago|now) New$/),
    text: 'I’ve read this',
  },
  {
    name: 'announcement-author',
    login: 'admin',
    route: 'Announcements',
    steps: pressFirstButtons(/Pinned/),
    text: /Read by/,
  },
  {
    name: 'announcement-unread',
    login: 'admin',
    route: 'Announcements',
    steps: pressFirstButtons(/Pinned/, /Not read yet/),
    text: 'Not read yet',
  },
  { name: 'announcement-form', login: 'admin', route: 'AnnouncementForm', text: 'Audience' },
  { name: 'bookings', login: 'admin', route: 'Bookings', text: /Free/ },
  {
    name: 'booking-form',
    login: 'employee',
    route: 'Bookings',
    steps: pressFirstButtons(/^Book \d/),
    text: 'What is it for?',
  },
  {
    name: 'booking-form-conflict',
    login: 'employee',
    route: 'Bookings',
    async steps(page) {
      await pressFirstButtons(/^Book \d/)(page);
      await page.getByRole('switch', { name: 'Ends on a later day' }).click();
    },
    text: 'has it for',
  },
  { name: 'resources', login: 'admin', route: 'Resources', text: 'Add a room or vehicle' },
  { name: 'resource-form', login: 'admin', route: 'ResourceForm', text: 'Save room' },
  { name: 'assets', login: 'admin', route: 'Assets', text: 'Add an asset' },
  { name: 'assets-own', login: 'field', route: 'Assets', text: 'My assets' },
  {
    name: 'asset',
    login: 'admin',
    route: 'Assets',
    steps: pressFirstButtons(/Issued$/),
    text: 'History',
  },
  {
    name: 'asset-return',
    login: 'admin',
    route: 'Assets',
    steps: pressFirstButtons(/Issued$/, /Record a return/),
    text: 'Condition',
  },
  { name: 'asset-form', login: 'admin', route: 'AssetForm', text: 'Save asset' },
  { name: 'documents', login: 'admin', route: 'Documents', text: /KB/ },
  {
    name: 'document-form',
    login: 'admin',
    route: 'Documents',
    steps: pressFirstButtons(/^Edit /),
    text: 'Delete document',
  },
  {
    name: 'document-added',
    login: 'admin',
    route: 'DocumentForm',
    async steps(page) {
      await page.getByLabel('Title').fill('Travel policy');
      await pressFirstButtons(/^File/, /Save document/)(page);
    },
    text: 'Document saved',
    isIsolated: true,
  },
  {
    name: 'booking-made',
    login: 'employee',
    route: 'Bookings',
    async steps(page) {
      await pressFirstButtons(/^Book 12:00/)(page);
      await page.getByLabel('What is it for?').fill('Interview');
      await pressFirstButtons(/^Book$/)(page);
    },
    text: /· You/,
    isIsolated: true,
  },
];
