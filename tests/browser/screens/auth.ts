import type { Page } from '@playwright/test';

import type { InviteLookup } from '../../../app/api/schema';
import type { ScreenDefinition } from '../support/screenDefinition';

const JOIN = { route: 'Join', params: { code: 'K7M2QX9D' } } as const;
const INVITE: InviteLookup = { organisation_name: 'Northwind Facilities', role: 'employee' };

const interceptLookup = (json: InviteLookup) => (page: Page) =>
  page.route('**/invites/lookup', (route) => route.fulfill({ json }));

export const screens: ScreenDefinition[] = [
  { name: 'sign-in', route: 'SignIn', text: 'Welcome back' },
  {
    name: 'sign-in-errors',
    steps: (page) => page.getByRole('button', { name: 'Sign in' }).click(),
    text: 'Enter your password',
  },
  { name: 'create-organisation', route: 'CreateOrganisation', text: 'New organisation' },
  {
    name: 'create-organisation-timezone',
    route: 'CreateOrganisation',
    steps: (page) => page.getByRole('button', { name: /^Timezone/ }).click(),
    text: 'Abidjan',
  },
  { ...JOIN, name: 'join', arrange: interceptLookup(INVITE), text: 'Invites you' },
  {
    ...JOIN,
    name: 'join-imported',
    arrange: interceptLookup({ ...INVITE, name: 'Theo Lindqvist', email: 'theo@northwind.test' }),
    text: 'Invites Theo',
  },
  { name: 'forgot-password', route: 'ForgotPassword', text: 'I have a code' },
  {
    name: 'reset-password',
    route: 'ResetPassword',
    params: { email: 'employee@northwind.test', isCodeMailed: true },
    text: 'Set a new password',
  },
];
