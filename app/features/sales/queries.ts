import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { OpportunityStage } from '../../api/schema';
import { useApi, usePagedQuery } from '../../hooks';

interface CustomerFilter {
  q?: string;
  mine_only?: boolean;
}

/** Whose opportunities. Defaults to all that the caller may see. */
interface OwnerFilter {
  mine_only?: boolean;
  member_id?: string;
}

interface OpportunityFilter extends OwnerFilter {
  q?: string;
  stages?: OpportunityStage[];
  customer_id?: string;
}

/** The customers that match `filter`, by name. */
export function useCustomers(filter: CustomerFilter, options?: { enabled: boolean }) {
  const api = useApi();
  return usePagedQuery(
    ['sales', 'customers', filter],
    (page) => api.get('/customers', { query: { ...filter, ...page } }),
    options,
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

/** A customer's activities, newest first. */
export function useActivities(id: string) {
  const api = useApi();
  return usePagedQuery(['sales', 'activities', id], (page) =>
    api.get('/customers/{id}/activities', { path: { id }, query: page }),
  );
}

/** An opportunity's activities, newest first. */
export function useOpportunityActivities(id: string) {
  const api = useApi();
  return usePagedQuery(['sales', 'opportunity-activities', id], (page) =>
    api.get('/opportunities/{id}/activities', { path: { id }, query: page }),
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
export function usePipeline(filter: OwnerFilter) {
  const api = useApi();
  return useQuery({
    queryKey: ['sales', 'pipeline', filter],
    queryFn: () => api.get('/pipeline', { query: filter }),
    select: ({ stages }) => stages,
    placeholderData: keepPreviousData,
  });
}
