import { deleteRow, findRow, insertRow, type Database } from '../database';
import { buildPage, buildShift, buildShiftTemplate } from '../fixtures';
import type { Router } from '../router';

/** Shift templates and shifts. A shift takes its template's times as UTC. */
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
}
