import { MutationCache, QueryClient } from '@tanstack/react-query';

import type { ApiError } from './ApiError';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

/** Creates the query client. Every successful mutation refetches the mounted queries. */
export function createQueryClient(): QueryClient {
  const mutationCache: MutationCache = new MutationCache({
    onSuccess: () => void queryClient.invalidateQueries(),
    // A mutation's variables can hold a password, so it is removed as soon as it settles.
    onSettled: (_data, _error, _variables, _result, mutation) => mutationCache.remove(mutation),
  });
  const queryClient: QueryClient = new QueryClient({
    mutationCache,
    defaultOptions: {
      // With networkMode 'always', a request fails while offline; by default it would pause.
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
  return queryClient;
}
