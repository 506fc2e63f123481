import { buildAttendanceDay, buildClockRecord, buildShift } from '../../../../dev/memory-server';
import { createZonedFormat } from '../../../utils/dates';
import {
  getCorrectionData,
  getRecordCorrectionData,
  resolveClockIn,
  resolveClockOut,
} from './prefill';

const DATE = '2027-01-21';
/** 22:00 to 06:00 in Dubai. */
const shift = buildShift({
  starts_at: '2027-01-21T18:00:00.000Z',
  ends_at: '2027-01-22T02:00:00.000Z',
});
const dubai = createZonedFormat('Asia/Dubai');
const berlin = createZonedFormat('Europe/Berlin');
const afterShift = Date.parse('2027-01-23T00:00:00Z');
const lateClockIn = buildClockRecord({ at: '2027-01-21T18:30:00Z' });
const clockOut = buildClockRecord({ type: 'out', at: shift.ends_at });

describe('getCorrectionData', () => {
  test('proposes both times of the shift for an absent day', () => {
    const day = buildAttendanceDay({ shift, status: 'absent' });

    expect(getCorrectionData(day, afterShift)).toMatchObject({
      clock_in_at: shift.starts_at,
      clock_out_at: shift.ends_at,
    });
  });

  test('proposes no clock-out while the shift is running', () => {
    const data = getCorrectionData(buildAttendanceDay({ shift }), Date.parse(lateClockIn.at));

    expect(data).toMatchObject({ clock_in_at: shift.starts_at, clock_out_at: '' });
  });

  test('adds a missing clock-out without touching a late clock-in', () => {
    const day = buildAttendanceDay({
      shift,
      late_min: 30,
      records: [lateClockIn],
      flags: ['missing_clock_out'],
    });

    expect(getCorrectionData(day, afterShift)).toEqual({
      date: DATE,
      clock_in_at: '',
      clock_out_at: shift.ends_at,
      replaced_record_ids: [],
    });
  });

  test('replaces a late clock-in', () => {
    const day = buildAttendanceDay({ shift, late_min: 30, records: [lateClockIn, clockOut] });

    expect(getCorrectionData(day, afterShift)).toMatchObject({
      clock_in_at: shift.starts_at,
      replaced_record_ids: [lateClockIn.id],
    });
  });

  test('leaves out the half that leave excuses', () => {
    const day = buildAttendanceDay({
      shift,
      leave: [
        {
          request_id: 'request',
          leave_type_id: 'annual',
          leave_type_name: 'Annual',
          half_day_period: 'am',
          day_count: 0.5,
        },
      ],
    });

    expect(getCorrectionData(day, afterShift).clock_in_at).toBe('2027-01-21T22:00:00.000Z');
  });
});

test('a correction for a clock-out after a night shift has the date of the shift', () => {
  const at = '2027-01-22T02:10:00Z';

  expect(getRecordCorrectionData({ type: 'out', at }, [shift], '2027-01-22')).toEqual({
    date: DATE,
    clock_out_at: at,
  });
});

test.each([
  ['21:58', '2027-01-21T17:58:00.000Z'],
  ['00:30', '2027-01-21T20:30:00.000Z'],
])('a clock-in at %s on a night shift in Dubai is %s', (time, expected) => {
  expect(resolveClockIn(time, DATE, shift, dubai)).toBe(expected);
});

test.each([
  ['the same evening', '23:30', '2027-01-21T21:00:00Z', '2027-01-21T22:30:00.000Z'],
  ['after the clocks go forward', '06:00', '2027-03-27T21:00:00Z', '2027-03-28T04:00:00.000Z'],
  ['at a skipped time', '02:30', '2027-03-27T21:00:00Z', '2027-03-28T01:30:00.000Z'],
  ['at a repeated time', '02:30', '2027-10-30T20:00:00Z', '2027-10-31T00:30:00.000Z'],
])('resolves a clock-out in Berlin %s', (_, time, clockInAt, expected) => {
  expect(resolveClockOut(time, clockInAt, berlin)).toBe(expected);
});
