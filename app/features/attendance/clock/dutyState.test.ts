import {
  buildAttendanceDay,
  buildClockRecord,
  buildShift,
} from '../../../../dev/memory-server/fixtures';
import type { ClockRecord } from '../../../api/schema';
import { EMPTY_QUEUE } from '../../../store/offlineQueue';
import { findCurrentWorkDate, getDutyState } from './dutyState';

const SHIFT = buildShift();
const CLOCK_IN = buildClockRecord({ at: '2027-01-21T09:00:00Z' });
const CLOCK_OUT = buildClockRecord({ type: 'out', at: '2027-01-21T18:10:00Z' });

const getDate = (instant: number) => new Date(instant).toISOString().slice(0, 10);

function getStateAt(time: string, serverRecord?: ClockRecord, queue = EMPTY_QUEUE) {
  const portal = { shifts: [SHIFT], last_record: serverRecord };
  return getDutyState({ portal, queue, now: Date.parse(time), getDate });
}

test('an open clock-in is on duty for 16 hours, with its own shift', () => {
  expect(getStateAt('2027-01-22T00:59:00Z', CLOCK_IN)).toEqual({
    status: 'on_duty',
    shift: SHIFT,
    clockIn: CLOCK_IN,
  });
});

test('from 16 hours the clock-in is overdue', () => {
  expect(getStateAt('2027-01-22T08:55:00Z', CLOCK_IN)).toEqual({
    status: 'off_duty',
    overdueClockIn: CLOCK_IN,
  });
});

test('from 24 hours the clock-in can no longer be closed', () => {
  expect(getStateAt('2027-01-22T09:00:00Z', CLOCK_IN)).toEqual({ status: 'off_duty' });
});

test('a queued record overrides the server record', () => {
  const queue = {
    ...EMPTY_QUEUE,
    entries: [{ kind: 'clock' as const, sequence: 1, record: CLOCK_OUT }],
  };
  expect(getStateAt('2027-01-21T18:15:00Z', CLOCK_IN, queue)).toMatchObject({
    clockOut: CLOCK_OUT,
  });
});

test('an uploaded record overrides an older cached response', () => {
  const queue = { ...EMPTY_QUEUE, lastAcceptedRecord: CLOCK_OUT };
  expect(getStateAt('2027-01-21T18:15:00Z', CLOCK_IN, queue).status).toBe('off_duty');
});

test('a morning of leave moves the start of the shift to its middle', () => {
  const leave = {
    request_id: 'request',
    leave_type_id: 'annual',
    leave_type_name: 'Annual',
    half_day_period: 'am',
    day_count: 0.5,
  } as const;
  const portal = { shifts: [SHIFT], today: buildAttendanceDay({ leave: [leave] }) };
  const now = Date.parse('2027-01-21T13:20:00Z');

  const { shift } = getDutyState({ portal, queue: EMPTY_QUEUE, now, getDate });

  expect(shift?.starts_at).toBe('2027-01-21T13:30:00.000Z');
});

test('a clock-out of an earlier day is not shown', () => {
  expect(getStateAt('2027-01-22T08:00:00Z', CLOCK_OUT)).toEqual({ status: 'off_duty' });
});

test.each([
  ['on duty after midnight', '2027-01-22T01:00:00Z', 'in', '2027-01-21'],
  ['just after the clock-out', '2027-01-22T06:10:00Z', 'out', '2027-01-21'],
  ['in the next afternoon', '2027-01-22T14:00:00Z', 'out', '2027-01-22'],
] as const)('the work date of a night worker %s', (_name, time, type, expected) => {
  const shift = buildShift({ starts_at: '2027-01-21T22:00:00Z', ends_at: '2027-01-22T06:00:00Z' });
  const last_record = buildClockRecord({
    type,
    at: type === 'in' ? shift.starts_at : shift.ends_at,
  });
  const input = { portal: { shifts: [shift], last_record }, now: Date.parse(time), getDate };

  expect(findCurrentWorkDate(getDutyState({ ...input, queue: EMPTY_QUEUE }), input)).toBe(expected);
});
