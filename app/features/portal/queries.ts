import { useQuery } from '@tanstack/react-query';

import { useApi, useRuntime } from '../../hooks';

/** The Portal's one request. Its response also updates the session and the tracker. */
export function usePortal() {
  const { api, sessionStore, duty } = useRuntime();
  return useQuery({
    queryKey: ['portal'],
    queryFn: async () => {
      const portal = await api.get('/portal');
      void sessionStore.getState().updateIdentity(portal);
      if (portal.last_record) void duty.applyServerRecord(portal.last_record);
      return portal;
    },
  });
}

/** What needs the member. Under the Portal's key, every live event refetches it. */
export function useAttention() {
  const api = useApi();
  return useQuery({ queryKey: ['portal', 'attention'], queryFn: () => api.get('/attention') });
}

/** The matches of `search`. The previous matches stay until the new ones arrive. */
export function useSearchResults(search: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['search', search],
    queryFn: () => api.get('/search', { query: { q: search } }),
    enabled: search !== '',
    placeholderData: (previous) => (search === '' ? undefined : previous),
    // Each pause in typing has its own key, and would otherwise fill the stored cache.
    gcTime: 0,
  });
}
