import { getToday, type Database } from '../database';
import { buildPage, buildRoute } from '../fixtures';
import type { Router } from '../router';

/** Stores every point and returns them all as the route of any date. */
export function addTrackingHandlers({ handle }: Router, database: Database) {
  handle('post', '/track/batch', ({ body }) => {
    database.trackPoints.push(...body.points);
    return {
      accepted_count: body.points.length,
      duplicate_count: 0,
      dropped_count: 0,
      session_open: true,
    };
  });
  handle('put', '/track/sessions/{id}', () => {});
  handle('get', '/route', ({ query }) =>
    buildRoute({
      date: query?.date ?? getToday(database),
      tracking_status: database.trackPoints.length > 0 ? 'ended' : 'off',
      points: database.trackPoints,
      records: database.clockRecords,
    }),
  );
  handle('get', '/team/locations', () => buildPage([]));
}
