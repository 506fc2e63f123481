import { useQuery } from '@tanstack/react-query';

import type { ClaimStatus } from '../../api/schema';
import { useAllPagesQuery, useApi, usePagedQuery } from '../../hooks';

/** Whose claims. Defaults to the caller's. */
interface ClaimScope {
  /** Every member's claims, which requires the finance permission. */
  everyone?: boolean;
  member_id?: string;
}

interface ClaimFilter extends ClaimScope {
  status?: ClaimStatus;
  q?: string;
}

/** The claims that match `filter`, newest first. */
export function useClaims(filter: ClaimFilter) {
  const api = useApi();
  return usePagedQuery(['requests', 'claims', filter], (page) =>
    api.get('/claims', { query: { ...filter, ...page } }),
  );
}

/** The open claims by status, and the claims paid this year. */
export function useClaimTotals(scope: ClaimScope) {
  const api = useApi();
  return useQuery({
    queryKey: ['requests', 'claim-totals', scope],
    queryFn: () => api.get('/claims/totals', { query: scope }),
    select: ({ totals }) => totals,
  });
}

/** Every category that is not archived. */
export function useExpenseCategories() {
  const api = useApi();
  return useAllPagesQuery(['expense-categories'], (page) =>
    api.get('/expense-categories', { query: page }),
  );
}

/** The organisation's mileage rate and unit of distance. */
export function useMileageSettings() {
  const api = useApi();
  return useQuery({ queryKey: ['mileage-settings'], queryFn: () => api.get('/mileage/settings') });
}

/** The caller's unclaimed track sessions of `date`, as mileage items. */
export function useMileageQuote(date: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['requests', 'mileage-quote', date],
    queryFn: () => api.get('/mileage/quote', { query: { date } }),
  });
}
