import type { Page } from '@playwright/test';

import type { ScreenDefinition } from '../support/screenDefinition';

async function clickButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await page.getByRole('button', { name }).last().click();
}

const ADMIN = { login: 'admin' } as const;

export const screens: ScreenDefinition[] = [
  { ...ADMIN, name: 'admin', route: 'Admin', text: 'Attendance and shifts' },
  { ...ADMIN, name: 'organisation', route: 'Organisation', text: 'Save organisation' },
  { ...ADMIN, name: 'members', route: 'Members', text: 'Ben Kovac' },
  {
    ...ADMIN,
    name: 'member',
    route: 'Members',
    steps: (page) => clickButtons(page, /Ben Kovac/),
    text: 'Reports to',
  },
  {
    ...ADMIN,
    name: 'member-deactivate',
    route: 'Members',
    steps: (page) => clickButtons(page, /Chloe Nguyen/, 'Deactivate member'),
    text: 'Deactivate Chloe Nguyen?',
  },
  {
    ...ADMIN,
    name: 'member-picker',
    route: 'InviteForm',
    steps: (page) => clickButtons(page, /Reports to/),
    text: 'Marcus Reid',
  },
  { ...ADMIN, name: 'invites', route: 'Invites', text: 'Invite someone' },
  { ...ADMIN, name: 'invite-form', route: 'InviteForm', text: 'Create invite' },
  {
    ...ADMIN,
    name: 'invite-code',
    route: 'InviteForm',
    steps: (page) => clickButtons(page, 'Create invite'),
    text: 'Invite ready',
    isIsolated: true,
  },
  { ...ADMIN, name: 'sites', route: 'Sites', text: 'Bermondsey Depot' },
  { ...ADMIN, name: 'site-new', route: 'SiteForm', text: 'Tap the map to place the pin.' },
  {
    ...ADMIN,
    name: 'site-edit',
    route: 'Sites',
    steps: (page) => clickButtons(page, /Bermondsey Depot/),
    text: 'Archive site',
  },
];
