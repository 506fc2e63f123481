import { getMonthPeriod, getPayrollPeriod, listPresetPeriods, validatePeriod } from './period';

test('a month ends on its last day in a leap year', () => {
  expect(getMonthPeriod('2028-02')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test.each([
  ['2026-12-31', 'Choose a date on or after the first day'],
  ['2028-01-01', undefined],
  ['2028-01-02', 'Choose at most a year'],
])('validates a period from 1 January 2027 to %s', (to, expected) => {
  expect(validatePeriod({ from: '2027-01-01', to })).toBe(expected);
});

test('the preset periods of a Wednesday in January', () => {
  expect(listPresetPeriods('2027-01-06')).toEqual([
    { label: 'This week', from: '2027-01-04', to: '2027-01-10' },
    { label: 'Last week', from: '2026-12-28', to: '2027-01-03' },
    { label: 'Last 30 days', from: '2026-12-08', to: '2027-01-06' },
    { label: 'This year', from: '2027-01-01', to: '2027-01-06' },
  ]);
});

test.each([
  ['2026-12-31', '2026-12'],
  ['2027-01-01', '2027-01'],
])('in January, payroll of an organisation created on %s is for %s', (createdOn, expectedMonth) => {
  expect(getPayrollPeriod('2027-01-19', createdOn)).toEqual(getMonthPeriod(expectedMonth));
});
