import { findRow, insertRow, type Database } from '../database';
import { buildPage, buildShift, buildShiftTemplate } from '../fixtures';
import type { Router } from '../router';

/** Shift templates and shifts. A shift takes its template's times as UTC. */
export function addSchedulingHandlers({ handle }: Router, database: Database) {
  handle('get', '/shift-templates', () => buildPage(database.shiftTemplates));
  handle('post', '/shift-templates', ({ body }) =>
    insertRow(database.shiftTemplates, buildShiftTemplate(body)),
  );
  handle('patch', '/shift-templates/{id}', ({ path, body }) =>
    Object.assign(findRow(database.shiftTemplates, path.id), body),
  );
  handle('get', '/shifts', ({ query }) =>
    buildPage(database.shifts.filter(({ date }) => date >= query.from && date <= query.to)),
  );
  handle('post', '/shifts', ({ body }) => {
    const { name, start, end } = findRow(database.shiftTemplates, body.template_id);
    const times = { starts_at: `${body.date}T${start}:00Z`, ends_at: `${body.date}T${end}:00Z` };
    return insertRow(database.shifts, buildShift({ ...body, ...times, name }));
  });
}
