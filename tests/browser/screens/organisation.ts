import type { Page } from '@playwright/test';

import type { Invite } from '../../../app/api/schema';
import type { ScreenDefinition } from '../support/screenDefinition';
import { pressButton } from '../support/steps';

const INVITE: Invite = {
  id: '00000000-0000-4000-8000-000000000002',
  code: 'K7QM4XPD',
  role: 'employee',
  email: null,
  is_field: true,
  manager_id: null,
  expires_at: '2027-01-20T11:20:00Z',
};

/** Answers /invites without the server, which the screens share. */
function interceptInvites(page: Page) {
  return page.route('**/invites', (route) =>
    route.fulfill({
      json: route.request().method() === 'POST' ? INVITE : { items: [INVITE], next_cursor: null },
    }),
  );
}

const ADMIN = { login: 'admin' } as const;

export const screens: ScreenDefinition[] = [
  { ...ADMIN, name: 'admin', route: 'Admin', text: 'Attendance and shifts' },
  {
    ...ADMIN,
    name: 'admin-last-rows',
    route: 'Admin',
    steps: (page) => page.getByText('Name, timezone and currency').scrollIntoViewIfNeeded(),
    text: 'Expense categories',
  },
  { ...ADMIN, name: 'audit-log', route: 'AuditLog', text: / · .*2027, / },
  { ...ADMIN, name: 'subscription', route: 'Subscription', text: 'Seats in use' },
  { ...ADMIN, name: 'organisation-data', route: 'OrganisationData', text: 'Take a copy' },
  {
    ...ADMIN,
    name: 'organisation-export-refused',
    route: 'OrganisationData',
    arrange: (page) =>
      page.route('**/organisation/export', (route) => route.fulfill({ status: 403 })),
    steps: (page) => pressButton(page, 'Export all data'),
    text: 'Only an admin',
  },
  {
    ...ADMIN,
    name: 'delete-organisation',
    route: 'DeleteOrganisation',
    text: 'Delete for everyone',
  },
  { ...ADMIN, name: 'organisation', route: 'Organisation', text: 'Save organisation' },
  { ...ADMIN, name: 'members', route: 'Members', text: 'Ben Kovac' },
  {
    ...ADMIN,
    name: 'member',
    route: 'Members',
    steps: (page) => pressButton(page, /Ben Kovac/),
    text: 'Reports to',
  },
  {
    ...ADMIN,
    name: 'member-deactivate',
    route: 'Members',
    steps: (page) =>
      pressButton(page, /Chloe Nguyen/).then(() => pressButton(page, 'Deactivate member')),
    text: 'Deactivate Chloe Nguyen?',
  },
  {
    ...ADMIN,
    name: 'member-picker',
    route: 'InviteForm',
    steps: (page) => pressButton(page, /Reports to/),
    text: 'Marcus Reid',
  },
  { ...ADMIN, name: 'invites', route: 'Invites', text: 'Invite someone' },
  {
    ...ADMIN,
    name: 'invite',
    route: 'Invites',
    arrange: interceptInvites,
    steps: (page) => pressButton(page, /K7QM4XPD/),
    text: 'Revoke invite',
  },
  { ...ADMIN, name: 'invite-form', route: 'InviteForm', text: 'Create invite' },
  {
    ...ADMIN,
    name: 'invite-code',
    arrange: interceptInvites,
    route: 'InviteForm',
    steps: (page) => pressButton(page, 'Create invite'),
    text: 'Invite ready',
  },
  { ...ADMIN, name: 'sites', route: 'Sites', text: 'Bermondsey Depot' },
  { ...ADMIN, name: 'site-new', route: 'SiteForm', text: 'Tap the map to place the pin.' },
  {
    ...ADMIN,
    name: 'site-edit',
    route: 'Sites',
    steps: (page) => pressButton(page, /Bermondsey Depot/),
    text: 'Archive site',
  },
];
