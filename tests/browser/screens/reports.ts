import type { ScreenDefinition } from '../support/screenDefinition';

const TYPES = ['attendance', 'leave', 'expenses', 'field', 'tasks', 'pipeline'] as const;

export const screens: ScreenDefinition[] = [
  ...TYPES.map<ScreenDefinition>((type) => ({
    name: `report-${type}`,
    login: 'admin',
    route: 'Reports',
    params: { type },
    text: /per person|Nothing in this period/,
  })),
  ...(['expenses', 'field', 'tasks', 'pipeline'] as const).map<ScreenDefinition>((type) => ({
    name: `report-${type}-records`,
    login: 'manager',
    route: 'Reports',
    params: { type },
    steps: (page) => page.getByRole('button', { name: /^Ben Kovac/ }).click(),
    text: /Ben/,
  })),
  {
    name: 'report-rows',
    login: 'manager',
    route: 'Reports',
    steps: (page) =>
      page.getByText('Worked per person').evaluate((heading) => heading.scrollIntoView()),
    text: 'Worked per person',
  },
  {
    name: 'report-dates',
    login: 'manager',
    route: 'Reports',
    steps: (page) => page.getByRole('button', { name: 'Choose dates' }).click(),
    text: 'Last 30 days',
  },
  {
    name: 'report-export',
    login: 'manager',
    route: 'Reports',
    steps: (page) => page.getByRole('button', { name: 'Export' }).click(),
    text: 'Excel workbook',
  },
];
