import { getToday, type Database } from '../database';
import { buildAttendanceDay, buildPortal } from '../fixtures';
import type { Router } from '../router';

/** The Portal. Every stored clock record counts as today's. */
export function addPortalHandlers({ handle }: Router, database: Database) {
  handle('get', '/portal', () => {
    const { member, organisation, rule, sites, shifts, clockRecords } = database;
    const date = getToday(database);
    const shift = shifts.find((candidate) => candidate.date === date);
    return buildPortal({
      member,
      organisation,
      rule,
      sites,
      shifts,
      today: buildAttendanceDay({ date, shift, records: clockRecords }),
      last_record: clockRecords.at(-1),
      shortcut_keys: database.shortcutKeys,
      unread_notification_count: database.notifications.filter(({ is_read }) => !is_read).length,
    });
  });
}
