import type { ScreenDefinition } from '../support/screenDefinition';

const TYPES = ['attendance', 'leave', 'expenses', 'field', 'tasks', 'pipeline'] as const;

export const screens: ScreenDefinition[] = [
  ...TYPES.map<ScreenDefinition>((type) => ({
    name: `report-${type}`,
    login: 'admin',
    route: 'Reports',
    params: { type },
    text: /by person|Nothing in this period/,
  })),
  {
    name: 'report-rows',
    login: 'manager',
    route: 'Reports',
    steps: (page) =>
      page.getByText('Worked by person').evaluate((heading) => heading.scrollIntoView()),
    text: 'Worked by person',
  },
  {
    name: 'report-export',
    login: 'manager',
    route: 'Reports',
    steps: (page) => page.getByRole('button', { name: 'Export' }).click(),
    text: 'Excel workbook',
  },
];
