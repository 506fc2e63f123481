import type { ScreenDefinition } from '../support/screenDefinition';

export const screens: ScreenDefinition[] = [
  { name: 'attendance', login: 'field', route: 'Attendance', text: 'Daily average' },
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
  {
    name: 'attendance-missing-record',
    login: 'employee',
    route: 'Attendance',
    text: 'Request a correction',
  },
  {
    name: 'correction-form',
    login: 'employee',
    route: 'Attendance',
    steps: (page) => page.getByRole('button', { name: 'Request a correction' }).first().click(),
    text: 'Is a record wrong?',
  },
  {
    name: 'overtime-form',
    login: 'field',
    route: 'RequestForm',
    params: { kind: 'overtime', initialData: { date: '2027-01-12', minutes: 90 } },
    text: 'The clock records show',
  },
  {
    name: 'correction-detail',
    login: 'employee',
    route: 'Requests',
    steps: (page) => page.getByRole('button', { name: /Clock correction/ }).click(),
    text: 'That day’s records',
  },
  {
    name: 'attendance-corrected-day',
    login: 'admin',
    route: 'Timesheets',
    async steps(page) {
      await page.getByRole('radio', { name: 'Adjustments' }).click();
      await page.getByRole('button', { name: /Niamh O’Connor.*→/s }).click();
    },
    text: 'Correction approved by',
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
