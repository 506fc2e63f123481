import { useQuery } from '@tanstack/react-query';

import { useAllPagesQuery, useApi } from '../../hooks';

/** Every department that is not archived. */
export function useDepartments() {
  const api = useApi();
  return useAllPagesQuery(['departments'], (page) => api.get('/departments', { query: page }));
}

/** What offboarding the member with `id` would hand over or release. */
export function useHoldings(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['holdings', id],
    queryFn: () => api.get('/members/{id}/holdings', { path: { id } }),
  });
}
