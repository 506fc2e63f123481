import { eachDayOfInterval, endOfMonth, format, parseISO } from 'date-fns';

import { insertRow, type Database } from '../database';
import { buildAttendanceDay, buildClockRecord, buildPage } from '../fixtures';
import type { Router } from '../router';

/** The rule, clock records and days. No day has a status. */
export function addAttendanceHandlers({ handle }: Router, database: Database) {
  handle('get', '/attendance/rule', () => database.rule);
  handle('put', '/attendance/rule', ({ body }) => Object.assign(database.rule, body));
  handle('post', '/clock', ({ body }) =>
    insertRow(database.clockRecords, buildClockRecord({ ...body, member_id: database.member.id })),
  );
  handle('get', '/attendance', ({ query }) => {
    const start = parseISO(query.month);
    const dates = eachDayOfInterval({ start, end: endOfMonth(start) });
    return { days: dates.map((date) => buildAttendanceDay({ date: format(date, 'yyyy-MM-dd') })) };
  });
  handle('get', '/team/attendance', () => buildPage([]));
}
