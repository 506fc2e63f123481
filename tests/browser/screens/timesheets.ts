import type { ScreenDefinition } from '../support/screenDefinition';

export const screens: ScreenDefinition[] = [
  { name: 'timesheets', login: 'admin', route: 'Timesheets', text: 'Ben Kovac' },
  {
    name: 'timesheet-exceptions',
    login: 'admin',
    route: 'Timesheets',
    async steps(page) {
      await page.getByRole('button', { name: 'Next month' }).click();
      await page.getByRole('radio', { name: /Exceptions/ }).click();
    },
    text: /· Absent/,
  },
  {
    name: 'timesheet-adjustments',
    login: 'admin',
    route: 'Timesheets',
    steps: (page) => page.getByRole('radio', { name: 'Adjustments' }).click(),
    text: /→/,
  },
  {
    name: 'timesheet-export',
    login: 'admin',
    route: 'Timesheets',
    steps: (page) => page.getByRole('button', { name: 'Export' }).click(),
    text: 'Share file',
  },
  {
    name: 'timesheet',
    login: 'field',
    route: 'Attendance',
    steps: (page) => page.getByRole('button', { name: 'Timesheet' }).click(),
    text: 'Scheduled',
  },
  { name: 'timesheet-locks', login: 'admin', route: 'TimesheetLocks', text: 'Locked by' },
  {
    name: 'timesheet-unlock',
    login: 'admin',
    route: 'TimesheetLocks',
    steps: (page) => page.getByRole('button', { name: 'Unlock' }).first().click(),
    text: 'Unlocking brings',
  },
];
