import type { LeaveBalance, LeaveEntry, LeaveType } from '../../../app/api/schema';
import { createId } from '../../../app/utils/createId';
import { findRow, insertRow, type Database } from '../database';
import { buildPage } from '../fixtures';
import type { Router } from '../router';

/** Leave types and adjustments. Every member and year shares one ledger for each type. */
export function addLeaveHandlers({ handle }: Router, database: Database) {
  const defaults = { allowance_days: null, carry_over_cap_days: 0, is_default: false };
  const types: LeaveType[] = [
    { ...defaults, id: createId(), name: 'Annual', allowance_days: 20, is_default: true },
    { ...defaults, id: createId(), name: 'Sick' },
  ];
  const entries: (LeaveEntry & { leave_type_id: string })[] = [];
  const listEntries = (leaveTypeId: string) =>
    entries.filter((entry) => entry.leave_type_id === leaveTypeId);

  function buildBalance(leave_type: LeaveType, year: number): LeaveBalance {
    const { id, allowance_days } = leave_type;
    const adjusted_days = listEntries(id).reduce((sum, entry) => sum + entry.days, 0);
    const remaining_days = allowance_days === null ? null : allowance_days + adjusted_days;
    const usage = { carried_over_days: 0, taken_days: 0, pending_days: 0 };
    return { ...usage, leave_type, year, allowance_days, adjusted_days, remaining_days };
  }

  handle('get', '/leave/types', () => buildPage(types));
  handle('post', '/leave/types', ({ body }) =>
    insertRow(types, { ...defaults, id: createId(), ...body }),
  );
  handle('put', '/leave/types/{id}', ({ path, body }) =>
    Object.assign(findRow(types, path.id), body),
  );
  handle('get', '/leave/balances', ({ query }) => ({
    balances: types.map((type) => buildBalance(type, query?.year ?? new Date().getFullYear())),
  }));
  handle('get', '/leave/entries', ({ query }) => buildPage(listEntries(query.leave_type_id)));
  handle('post', '/leave/adjustments', ({ body }) =>
    insertRow(entries, {
      id: createId(),
      ...body,
      type: 'adjustment',
      actor_name: database.member.name,
      at: new Date().toISOString(),
    }),
  );
  handle('get', '/leave/working-days', () => ({ weekdays: [1, 2, 3, 4, 5] }));
  handle('get', '/leave/absences', () => buildPage([]));
  handle('get', '/holidays', () => buildPage([]));
}
