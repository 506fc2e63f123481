import type { Report } from '../../../app/api/schema';
import type { Database } from '../database';
import type { Router } from '../router';

/** Answers every report with eight hours that the caller worked on the period's first day. */
export function addReportHandlers({ handle, serveFile }: Router, { member }: Database) {
  const unit = 'minutes';
  const value = 480;
  handle('get', '/reports', ({ query }): Report => ({
    metrics: [{ label: 'Worked', unit, value }],
    charts: [
      { title: 'Time worked by day', type: 'trend', unit, points: [{ date: query.from, value }] },
      { title: 'By name', type: 'breakdown', unit, points: [{ label: member.name, value }] },
    ],
    columns: [{ label: 'Worked', unit }],
    row_count: 1,
    rows: [{ member_id: member.id, name: member.name, values: [value] }],
  }));
  serveFile('/reports/export', 'report.xlsx', '');
}
