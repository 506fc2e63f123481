import { buildShift } from '../../../../dev/memory-server/fixtures';
import { findShift, getPunctuality } from './shiftRules';

test.each([
  ['in', '09:05:00', 'normal'],
  ['in', '09:05:01', 'late'],
  ['out', '17:55:00', 'normal'],
  ['out', '17:54:59', 'early'],
] as const)(
  'a clock-%s at %s on a 09:00–18:00 shift with 5 minutes of grace is %s',
  (type, time, expected) => {
    expect(getPunctuality(type, buildShift(), Date.parse(`2027-01-21T${time}Z`)).status).toBe(
      expected,
    );
  },
);

test('after midnight a running night shift wins over the shift of the calendar date', () => {
  const night = buildShift({
    date: '2027-03-01',
    starts_at: '2027-03-01T22:00:00Z',
    ends_at: '2027-03-02T06:00:00Z',
  });
  const evening = buildShift({
    date: '2027-03-02',
    starts_at: '2027-03-02T18:00:00Z',
    ends_at: '2027-03-02T22:00:00Z',
  });
  expect(findShift([night, evening], Date.parse('2027-03-02T01:00:00Z'), '2027-03-02')).toBe(night);
});
