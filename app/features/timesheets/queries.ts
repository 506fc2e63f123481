import { useQuery } from '@tanstack/react-query';

import { useAllPagesQuery, useApi, usePagedQuery } from '../../hooks';
import type { Period } from './period';

/** For a call that can read every member's days. */
export const PERIOD_SCAN_TIMEOUT_MS = 300_000;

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
    api.get('/timesheets/exceptions', {
      query: { ...period, ...page },
      timeoutMs: PERIOD_SCAN_TIMEOUT_MS,
    }),
  );
}

/** The locked days of `period` whose figures have since changed. */
export function useAdjustments(period: Period) {
  const api = useApi();
  return usePagedQuery(['timesheets', 'adjustments', period], (page) =>
    api.get('/timesheets/adjustments', {
      query: { ...period, ...page },
      timeoutMs: PERIOD_SCAN_TIMEOUT_MS,
    }),
  );
}

/** Every lock, released ones included. */
export function useLocks() {
  const api = useApi();
  return useAllPagesQuery(['timesheets', 'locks'], (page) =>
    api.get('/timesheets/locks', { query: page }),
  );
}
