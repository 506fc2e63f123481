import { buildAttendanceDay, buildClockRecord, buildShift } from '../../../dev/memory-server';
import type { AttendanceDay } from '../../api/schema';
import { createZonedFormat } from '../../utils/dates';
import { describeHours, describeTeamDay, explainStatus, summariseDay } from './describeDay';

const format = createZonedFormat('Asia/Dubai');
const shift = buildShift();
const clockIn = buildClockRecord({ at: '2027-01-21T05:07:00Z' });
const clockOut = buildClockRecord({ type: 'out', at: '2027-01-21T14:00:00Z' });

test.each([
  ['No clock-in', []],
  ['In at 09:07', [clockIn]],
  ['Out at 18:00', [clockOut]],
  ['09:07 – 18:00', [clockIn, clockOut]],
])('describeHours gives "%s" in the timezone of the organisation', (expected, records) => {
  expect(describeHours(buildAttendanceDay({ records }), format)).toBe(expected);
});

test.each<[string, Partial<AttendanceDay>]>([
  ['8 h 53 min', { records: [clockIn, clockOut], worked_min: 533 }],
  ['7 min late · Left 40 min early', { late_min: 7, early_min: 40 }],
  ['No clock-out', { records: [clockIn], flags: ['missing_clock_out'] }],
  ['On duty', { records: [clockIn] }],
  ['No shift', {}],
])('summariseDay gives "%s"', (expected, day) => {
  expect(summariseDay(buildAttendanceDay(day), format)).toBe(expected);
});

test.each<[string, Partial<AttendanceDay>]>([
  ['The shift ended without a clock-in.', { shift, status: 'absent' }],
  ['There is no clock-in yet, and the shift hasn’t ended.', { shift }],
  ['No shift was scheduled and nothing was recorded.', {}],
  ['Clocked in on time.', { shift, status: 'normal', records: [clockIn] }],
  [
    'Clocked in 7 min after the start, beyond the 5 min grace. Clocked out 40 min before the end, beyond the 5 min grace.',
    { shift, status: 'late', late_min: 7, early_min: 40 },
  ],
])('explainStatus gives "%s"', (expected, day) => {
  expect(explainStatus(buildAttendanceDay(day))).toBe(expected);
});

test.each<[string, Partial<AttendanceDay>]>([
  ['In at 09:07 · Depot', { records: [{ ...clockIn, site_name: 'Depot' }] }],
  ['In at 09:07 · 7 min late', { records: [clockIn], late_min: 7 }],
  ['09:07 – 18:00 · 8 h 53 min', { records: [clockIn, clockOut], worked_min: 533 }],
  ['No shift', {}],
])('describeTeamDay gives "%s"', (expected, day) => {
  expect(describeTeamDay(buildAttendanceDay(day), format)).toBe(expected);
});
