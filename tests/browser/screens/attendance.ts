import type { ScreenDefinition } from '../support/screenDefinition';

export const screens: ScreenDefinition[] = [
  { name: 'attendance', login: 'field', route: 'Attendance', text: 'worked on' },
  {
    name: 'attendance-day',
    login: 'field',
    route: 'Attendance',
    steps: (page) => page.getByRole('button', { name: /Tuesday,? 12 January/ }).click(),
    text: 'Grace:',
  },
  {
    name: 'attendance-member',
    login: 'manager',
    route: 'TeamAttendance',
    async steps(page) {
      await page.getByRole('button', { name: /Grace Okafor/ }).click();
      await page.getByRole('button', { name: 'View month' }).click();
      await page.getByRole('button', { name: 'Previous month' }).click();
    },
    text: 'December 2026',
  },
  { name: 'team-attendance', login: 'manager', route: 'TeamAttendance', text: 'Ben Kovac' },
  {
    name: 'team-attendance-day',
    login: 'manager',
    route: 'TeamAttendance',
    steps: (page) => page.getByRole('button', { name: /Grace Okafor/ }).click(),
    text: 'View month',
  },
  { name: 'attendance-rule', login: 'admin', route: 'AttendanceRule', text: 'Grace periods' },
];
