import { formatDateRange } from './dateRange';
import {
  addDaysToDate,
  addMonthsToMonth,
  createZonedFormat,
  formatDate,
  getWeekStart,
} from './dates';
import { formatAge, formatDistance, formatDuration } from './format';
import { getInitials, matchesSearch } from './text';

test('formats an instant in the organisation’s timezone', () => {
  expect(createZonedFormat('Asia/Dubai').formatTime('2027-03-01T05:07:00Z')).toBe('09:07');
});

test('takes the calendar date of an instant from the organisation’s timezone', () => {
  expect(createZonedFormat('Pacific/Auckland').toDate('2027-03-01T20:00:00Z')).toBe('2027-03-02');
});

test('formats a calendar date and a month', () => {
  expect([formatDate('2027-01-21', 'short'), formatDate('2027-01', 'month')]).toEqual([
    '21 Jan',
    'January 2027',
  ]);
});

test.each([
  ['Asia/Kathmandu', '2027-03-02 01:45'],
  ['America/St_Johns', '2027-03-01 16:30'],
  ['UTC', '2027-03-01 20:00'],
])('reads 20:00 UTC in %s as %s', (timezone, expected) => {
  const { toDate, toTimeOfDay } = createZonedFormat(timezone);
  const instant = '2027-03-01T20:00:00Z';
  expect(`${toDate(instant)} ${toTimeOfDay(instant)}`).toBe(expected);
});

test.each([
  ['2027-01-20', '2027-01-21', '20 – 21 Jan'],
  ['2027-01-28', '2027-02-03', '28 Jan – 3 Feb'],
  ['2027-01-20', '2028-01-19', '20 Jan – 19 Jan'],
  ['2027-01-20', '2027-01-20', 'Wednesday 20 January'],
])('formats the range from %s to %s as %s', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate)).toBe(expected);
});

test('does calendar arithmetic across month and year ends', () => {
  expect(addDaysToDate('2027-02-28', 1)).toBe('2027-03-01');
  expect(addMonthsToMonth('2027-01', -1)).toBe('2026-12');
  expect(getWeekStart('2027-01-03')).toBe('2026-12-28');
});

test.each([
  [54, '54 min'],
  [480, '8 h'],
  [548, '9 h 08 min'],
])('formats %i minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test.each([
  [38.4, '38 m'],
  [999.6, '1 km'],
  [18_420, '18.4 km'],
])('formats %d metres as %s', (metres, expected) => {
  expect(formatDistance(metres)).toBe(expected);
});

test.each([
  [-5, 'just now'],
  [42, '42 min ago'],
  [150, '2 h ago'],
  [1440, '1 day ago'],
])('formats an age of %i minutes as %s', (minutes, expected) => {
  expect(formatAge(0, minutes * 60_000)).toBe(expected);
});

test.each([
  [' ana de la Cruz ', 'AC'],
  ['𠮷田', '𠮷'],
  ['', ''],
])('takes the initials of "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test('searches without regard to case or accents', () => {
  expect(matchesSearch('São Paulo', ' sao ')).toBe(true);
});
