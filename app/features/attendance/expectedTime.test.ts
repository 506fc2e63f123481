import { buildAttendanceDay, buildShift } from '../../../dev/memory-server';
import { getExtraMinutes } from './expectedTime';

const shift = buildShift();

test.each([
  ['beyond a 9-hour shift', { shift, worked_min: 630 }, 90],
  ['within the shift', { shift, worked_min: 400 }, 0],
  ['without a shift', { worked_min: 120 }, 120],
])('getExtraMinutes of a day %s', (_name, day, expected) => {
  expect(getExtraMinutes(buildAttendanceDay(day))).toBe(expected);
});
