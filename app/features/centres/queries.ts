import { useAllPagesQuery, useApi } from '../../hooks';

/** Every approval flow that is not archived. */
export function useApprovalFlows() {
  const api = useApi();
  return useAllPagesQuery(['approval-flows'], (page) =>
    api.get('/approval-flows', { query: page }),
  );
}
