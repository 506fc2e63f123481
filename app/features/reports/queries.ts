import { useQuery } from '@tanstack/react-query';

import type { operations } from '../../api/schema';
import { useApi } from '../../hooks';

export type ReportFilter = operations['exportReport']['parameters']['query'];

/** A report for everyone reads every member's days. */
export const REPORT_TIMEOUT_MS = 60_000;

/** The report for `filter`, with its first 200 rows. */
export function useReport(filter: ReportFilter) {
  const api = useApi();
  return useQuery({
    queryKey: ['reports', filter],
    queryFn: () => api.get('/reports', { query: filter, timeoutMs: REPORT_TIMEOUT_MS }),
  });
}
