import type { ScreenDefinition } from '../support/screenDefinition';

export const screens: ScreenDefinition[] = [
  { name: 'settings', login: 'field', route: 'Settings', text: 'Location sharing' },
  {
    name: 'sign-out',
    login: 'field',
    route: 'Settings',
    steps: (page) => page.getByRole('button', { name: 'Sign out' }).click(),
    text: 'Sign out?',
  },
  { name: 'profile', login: 'field', route: 'Profile', text: 'Reports to' },
  {
    name: 'profile-photo',
    login: 'field',
    route: 'Profile',
    steps: (page) => page.getByRole('button', { name: 'Photos' }).click(),
    text: 'Photo attached',
    isIsolated: true,
  },
  { name: 'delete-account', login: 'field', route: 'DeleteAccount', text: 'What stays' },
  { name: 'change-password', login: 'field', route: 'ChangePassword', text: 'Save password' },
];
