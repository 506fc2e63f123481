import { useQuery } from '@tanstack/react-query';

import type { operations } from '../../api/schema';
import { useAllPagesQuery, useApi, usePagedQuery } from '../../hooks';
import { usePortal } from '../portal/queries';

export type RequestFilter = Omit<
  NonNullable<operations['listRequests']['parameters']['query']>,
  'cursor' | 'limit'
>;

/** The requests that match `filter`, page by page. */
export function useRequests(filter: RequestFilter) {
  const api = useApi();
  return usePagedQuery(['requests', 'list', filter], (page) =>
    api.get('/requests', { query: { ...filter, ...page } }),
  );
}

/** One request, with its detail. */
export function useRequest(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['requests', 'detail', id],
    queryFn: () => api.get('/requests/{id}', { path: { id } }),
  });
}

/** Every form that is not archived. */
export function useFormTemplates() {
  const api = useApi();
  return useAllPagesQuery(['form-templates'], (page) =>
    api.get('/form-templates', { query: page }),
  );
}

/** One form, archived or not. */
export function useFormTemplate(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['form-template', id],
    queryFn: () => api.get('/form-templates/{id}', { path: { id } }),
  });
}

/** How many requests wait for the member's decision. Undefined until the Portal has loaded. */
export function usePendingApprovalCount(): number | undefined {
  return usePortal().data?.pending_approval_count;
}
