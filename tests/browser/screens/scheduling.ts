import type { ScreenDefinition } from '../support/screenDefinition';

export const screens: ScreenDefinition[] = [
  { name: 'shifts', login: 'field', route: 'Shifts', text: /shifts? this week/ },
  { name: 'shifts-manager', login: 'manager', route: 'Shifts', text: /shifts? this week/ },
  {
    name: 'assign-shift',
    login: 'manager',
    route: 'Shifts',
    steps: (page) => page.getByRole('button', { name: /^Thu/ }).click(),
    text: 'Assigned',
  },
  { name: 'shift-templates', login: 'admin', route: 'ShiftTemplates', text: 'Night' },
  {
    name: 'shift-template-form',
    login: 'admin',
    route: 'ShiftTemplates',
    steps: (page) => page.getByRole('button', { name: /^Night/ }).click(),
    text: 'ends the next day',
  },
];
