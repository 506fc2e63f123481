import { useQuery } from '@tanstack/react-query';

import { useAllPagesQuery, useApi, usePagedQuery } from '../../hooks';
import type { Period } from './period';

/** The totals of each member whose name matches `search`. */
export function useTimesheets(period: Period, search: string) {
  const api = useApi();
  return usePagedQuery(['timesheets', 'list', period, search], (page) =>
    api.get('/timesheets', { query: { ...period, q: search || undefined, ...page } }),
  );
}

/** One member's totals and days. */
export function useTimesheet(id: string, period: Period) {
  const api = useApi();
  return useQuery({
    queryKey: ['timesheets', 'member', id, period],
    queryFn: () => api.get('/timesheets/members/{id}', { path: { id }, query: period }),
  });
}

/** What to resolve before locking `period`. */
export function useExceptions(period: Period) {
  const api = useApi();
  return usePagedQuery(['timesheets', 'exceptions', period], (page) =>
    api.get('/timesheets/exceptions', { query: { ...period, ...page } }),
  );
}

/** The locked days of `period` whose figures have since changed. */
export function useAdjustments(period: Period) {
  const api = useApi();
  return usePagedQuery(['timesheets', 'adjustments', period], (page) =>
    api.get('/timesheets/adjustments', { query: { ...period, ...page } }),
  );
}

/** Every lock, released ones included. */
export function useLocks() {
  const api = useApi();
  return useAllPagesQuery(['timesheets', 'locks'], (page) =>
    api.get('/timesheets/locks', { query: page }),
  );
}
