import type { ScreenDefinition } from '../support/screenDefinition';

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
    text: 'Pago Pago',
  },
  { name: 'join', route: 'Join', params: { code: 'K7M2QX9D' }, text: 'Join your team' },
  { name: 'forgot-password', route: 'ForgotPassword', text: 'I have a code' },
  {
    name: 'reset-password',
    route: 'ResetPassword',
    params: { email: 'employee@northwind.test', isCodeMailed: true },
    text: 'Set a new password',
  },
];
