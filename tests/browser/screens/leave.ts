import type { ScreenDefinition } from '../support/screenDefinition';
import { pressButton, pressRadio } from '../support/steps';

export const screens: ScreenDefinition[] = [
  { name: 'leave', login: 'field', route: 'Leave', text: /days left/ },
  {
    name: 'leave-calendar',
    login: 'manager',
    route: 'Leave',
    steps: (page) => pressRadio(page, 'Team calendar'),
    text: 'Aisha Rahman',
  },
  {
    name: 'leave-form',
    login: 'field',
    route: 'RequestForm',
    params: { kind: 'leave', initialData: { start_date: '2027-02-22', end_date: '2027-02-22' } },
    text: 'Balance after',
  },
  {
    name: 'leave-two-years',
    login: 'field',
    route: 'RequestForm',
    params: { kind: 'leave', initialData: { start_date: '2027-12-30', end_date: '2028-01-03' } },
    text: /days in 2028/,
  },
  {
    name: 'leave-detail',
    login: 'field',
    route: 'Leave',
    steps: (page) => pressButton(page, /Annual leave.*3 days.*Pending/),
    text: 'Balance after',
  },
  {
    name: 'leave-overlap',
    login: 'field',
    route: 'RequestForm',
    params: { kind: 'leave', initialData: { start_date: '2027-02-09', end_date: '2027-02-12' } },
    text: 'You already have leave on these dates.',
  },
  {
    name: 'leave-also-away',
    login: 'field',
    route: 'RequestForm',
    params: { kind: 'leave', initialData: { start_date: '2027-01-14', end_date: '2027-01-15' } },
    steps: (page) => pressButton(page, 'Request leave'),
    text: /^Affects \d shifts?/,
    isIsolated: true,
  },
  {
    name: 'leave-balance',
    login: 'field',
    route: 'Leave',
    steps: (page) => pressButton(page, /days left/),
    text: 'Given back',
  },
  {
    name: 'leave-adjustment',
    login: 'admin',
    route: 'Leave',
    steps: async (page) => {
      await pressButton(page, 'Members’ balances');
      await page.getByText('Aisha Rahman').click();
      await pressButton(page, /days left/);
      await pressButton(page, 'Adjust balance');
    },
    text: 'Whole or half days',
  },
  { name: 'leave-settings', login: 'admin', route: 'LeaveSettings', text: /days a year/ },
  {
    name: 'leave-type-form',
    login: 'admin',
    route: 'LeaveSettings',
    steps: (page) => pressButton(page, /Annual/),
    text: 'Days that can carry over',
  },
  {
    name: 'working-days',
    login: 'admin',
    route: 'WorkingDays',
    text: 'Leave is charged on these days',
  },
  { name: 'holidays', login: 'admin', route: 'Holidays', text: 'Boxing Day' },
  { name: 'holiday-form', login: 'admin', route: 'HolidayForm', text: 'New holiday' },
];
