import { buildAttendanceDay } from '../../../dev/memory-server';
import { getDayMark, listLegendMarks } from './dayMarks';

const UNPAIRED_DAY = buildAttendanceDay({ status: 'normal', flags: ['missing_clock_out'] });

test('a missing record outranks the status in the calendar', () => {
  expect(getDayMark(UNPAIRED_DAY)?.label).toBe('Missing record');
});

test('the legend counts every status, and the other marks beside them', () => {
  const days = [
    UNPAIRED_DAY,
    buildAttendanceDay({ status: 'normal', holiday_name: 'Christmas Day' }),
    buildAttendanceDay({ holiday_name: 'Boxing Day' }),
  ];
  expect(listLegendMarks(days).map(({ label }) => label)).toEqual([
    'Normal 2',
    'Holiday 1',
    'Missing record 1',
  ]);
});
