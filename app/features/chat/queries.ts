import { useQuery } from '@tanstack/react-query';

import { useApi, usePagedQuery } from '../../hooks';
import { usePortal } from '../portal/queries';

/** The member's threads whose name contains `search`, latest activity first. */
export function useThreads(search: string) {
  const api = useApi();
  return usePagedQuery(['chat', 'threads', search], (page) =>
    api.get('/threads', { query: { q: search || undefined, ...page } }),
  );
}

/** One thread, with its members. */
export function useThread(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['chat', 'thread', id],
    queryFn: () => api.get('/threads/{id}', { path: { id } }),
  });
}

/** The number of unread messages outside muted threads. Undefined until the Portal has loaded. */
export function useUnreadChatCount(): number | undefined {
  return usePortal().data?.unread_chat_count;
}
