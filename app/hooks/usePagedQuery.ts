import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { Page } from '../api/types';

type FetchPage<Item> = (page: { cursor?: string; limit?: number }) => Promise<Page<Item>>;

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

const MAX_PAGE_SIZE = 200;
const FIRST_PAGE: { cursor?: string } = {};

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/**
 * A list that loads page by page, for `PagedList`. `data` holds the items loaded so far.
 *
 *     usePagedQuery(['sites'], (page) => api.get('/sites', { query: page }))
 */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: FetchPage<Item>,
  options: { enabled?: boolean } = {},
): PagedQuery<Item> {
  return useInfiniteQuery({
    ...options,
    queryKey: [...queryKey, 'paged'],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: FIRST_PAGE,
    getNextPageParam: ({ next_cursor }) => (next_cursor ? { cursor: next_cursor } : null),
    select: flattenPages<Item>,
  });
}

/** Every item of a list, for a map or a short set of options. */
export function useAllPagesQuery<Item>(
  queryKey: QueryKey,
  fetchPage: FetchPage<Item>,
  options: { enabled?: boolean; refetchInterval?: number } = {},
) {
  return useQuery({
    ...options,
    queryKey: [...queryKey, 'all'],
    queryFn: async () => {
      const items: Item[] = [];
      let cursor: string | undefined;
      do {
        const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
        items.push(...page.items);
        cursor = page.next_cursor ?? undefined;
      } while (cursor);
      return items;
    },
  });
}
