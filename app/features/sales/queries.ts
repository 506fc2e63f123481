import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { OpportunityStage } from '../../api/schema';
import { useApi, usePagedQuery } from '../../hooks';

interface CustomerFilter {
  q?: string;
  mine_only?: boolean;
}

interface OpportunityFilter extends CustomerFilter {
  stages?: OpportunityStage[];
  customer_id?: string;
}

/** The customers that match `filter`, by name. */
export function useCustomers(filter: CustomerFilter) {
  const api = useApi();
  return usePagedQuery(['sales', 'customers', filter], (page) =>
    api.get('/customers', { query: { ...filter, ...page } }),
  );
}

/** One customer, with its contacts and members. */
export function useCustomer(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['sales', 'customer', id],
    queryFn: () => api.get('/customers/{id}', { path: { id } }),
  });
}

/** A customer's activities, newest first. `opportunityId` narrows them to one opportunity. */
export function useActivities(customerId: string, opportunityId?: string) {
  const api = useApi();
  return usePagedQuery(['sales', 'activities', customerId, opportunityId], (page) =>
    api.get('/customers/{id}/activities', {
      path: { id: customerId },
      query: { opportunity_id: opportunityId, ...page },
    }),
  );
}

/** The opportunities that match `filter`, latest change first. */
export function useOpportunities(filter: OpportunityFilter) {
  const api = useApi();
  return usePagedQuery(['sales', 'opportunities', filter], (page) =>
    api.get('/opportunities', { query: { ...filter, ...page } }),
  );
}

/** One opportunity. */
export function useOpportunity(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['sales', 'opportunity', id],
    queryFn: () => api.get('/opportunities/{id}', { path: { id } }),
  });
}

/** The count and total of each stage. */
export function usePipeline(isMineOnly: boolean) {
  const api = useApi();
  return useQuery({
    queryKey: ['sales', 'pipeline', isMineOnly],
    queryFn: () => api.get('/pipeline', { query: { mine_only: isMineOnly } }),
    select: ({ stages }) => stages,
    placeholderData: keepPreviousData,
  });
}
