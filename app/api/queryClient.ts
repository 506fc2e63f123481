import { MutationCache, QueryClient } from '@tanstack/react-query';

import type { ApiError } from './ApiError';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

/** Creates the query client. Every successful mutation refetches the mounted queries. */
export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    mutationCache: new MutationCache({ onSuccess: () => void queryClient.invalidateQueries() }),
    defaultOptions: {
      // With networkMode 'always', a request fails while offline; by default it would pause.
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}
