import { listWeekDates } from '../../../app/features/scheduling/week';
import { createId } from '../../../app/utils/createId';
import { matchesSearch } from '../../../app/utils/text';
import { deleteRow, findRow, insertRow, type Database } from '../database';
import { buildPage, buildShift, buildShiftTemplate } from '../fixtures';
import type { Router } from '../router';

const PAGE_SIZE = 50;

/** Shift templates, shifts and the grid. A shift takes its template's times as UTC. */
export function addSchedulingHandlers({ handle }: Router, database: Database) {
  function getTemplateFields(template_id: string, date: string) {
    const { name, start, end } = findRow(database.shiftTemplates, template_id);
    return { template_id, name, starts_at: `${date}T${start}:00Z`, ends_at: `${date}T${end}:00Z` };
  }

  handle('get', '/shift-templates', () => buildPage(database.shiftTemplates));
  handle('post', '/shift-templates', ({ body }) =>
    insertRow(database.shiftTemplates, buildShiftTemplate(body)),
  );
  handle('patch', '/shift-templates/{id}', ({ path, body }) =>
    Object.assign(findRow(database.shiftTemplates, path.id), body),
  );
  handle('delete', '/shift-templates/{id}', ({ path }) =>
    deleteRow(database.shiftTemplates, path.id),
  );
  handle('get', '/shifts', ({ query }) =>
    buildPage(
      database.shifts.filter(
        ({ date, member_id }) =>
          date >= query.from && date <= query.to && member_id === (query.member_id ?? member_id),
      ),
    ),
  );
  handle('post', '/shifts', ({ body }) =>
    insertRow(
      database.shifts,
      buildShift({ ...body, ...getTemplateFields(body.template_id, body.date) }),
    ),
  );
  handle('patch', '/shifts/{id}', ({ path, body }) => {
    const shift = findRow(database.shifts, path.id);
    return Object.assign(shift, getTemplateFields(body.template_id, shift.date));
  });
  handle('delete', '/shifts/{id}', ({ path }) => deleteRow(database.shifts, path.id));

  // Fills every empty cell with the first template, and applies none of the planner's limits.
  handle('post', '/schedule/autofill', ({ body: { id = createId(), week_start, dry_run } }) => {
    const [template] = database.shiftTemplates;
    const emptyCells = database.members
      .flatMap((member) =>
        listWeekDates(week_start).map((date) => ({ member_id: member.id, date })),
      )
      .filter(
        ({ member_id, date }) =>
          !database.shifts.some((shift) => shift.member_id === member_id && shift.date === date),
      );
    const shifts = template
      ? emptyCells.map((cell) =>
          buildShift({ id: createId(), ...cell, ...getTemplateFields(template.id, cell.date) }),
        )
      : [];
    if (!dry_run) database.shifts.push(...shifts);
    return { id, shifts, unfilled_positions: [], members: database.members };
  });

  handle(
    'get',
    '/schedule',
    ({ query: { week_start, member_id, q = '', cursor, limit = PAGE_SIZE } }) => {
      const dates = listWeekDates(week_start);
      const shifts = database.shifts.filter(({ date }) => dates.includes(date));
      const members = database.members.filter(
        ({ id, name }) => id === (member_id ?? id) && matchesSearch(name, q),
      );
      const start = Number(cursor ?? 0);
      return {
        items: members.slice(start, start + limit).map(({ id, name }) => ({
          member_id: id,
          name,
          can_edit: database.member.role !== 'employee',
          shifts: shifts.filter((shift) => shift.member_id === id),
          leave_dates: [],
        })),
        next_cursor: start + limit < members.length ? String(start + limit) : null,
        templates: database.shiftTemplates,
        coverage: dates.map((date) => ({
          date,
          assigned_count: shifts.filter((shift) => shift.date === date).length,
          required_count: 0,
        })),
      };
    },
  );
  handle('get', '/schedule/options', () => ({
    options: database.shiftTemplates.map((template) => ({ template, warnings: [] })),
  }));
}
