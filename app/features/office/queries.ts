import { useQuery } from '@tanstack/react-query';

import { useAllPagesQuery, useApi, usePagedQuery } from '../../hooks';

/** The announcements that the caller may see and whose title matches `search`, pinned first. */
export function useAnnouncements(search: string) {
  const api = useApi();
  return usePagedQuery(['announcements', search], (page) =>
    api.get('/announcements', { query: { q: search || undefined, ...page } }),
  );
}

/** One announcement. */
export function useAnnouncement(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['announcement', id],
    queryFn: () => api.get('/announcements/{id}', { path: { id } }),
  });
}

/** The audience of announcement `id` that has not acknowledged it. */
export function useUnreadMembers(id: string) {
  const api = useApi();
  return usePagedQuery(['announcement', id, 'unread-members'], (page) =>
    api.get('/announcements/{id}/unread-members', { path: { id }, query: page }),
  );
}

/** Every room and vehicle that is not archived. */
export function useResources() {
  const api = useApi();
  return useAllPagesQuery(['resources'], (page) => api.get('/resources', { query: page }));
}

/** Every booking that overlaps `date`, by start. */
export function useBookings(date: string) {
  const api = useApi();
  return useAllPagesQuery(['bookings', date], (page) =>
    api.get('/bookings', { query: { date, ...page } }),
  );
}

/** The assets that match `filter`, by name. */
export function useAssets(filter: { q?: string; holder_id?: string; is_issued?: boolean }) {
  const api = useApi();
  return usePagedQuery(['assets', filter], (page) =>
    api.get('/assets', { query: { ...filter, ...page } }),
  );
}

/** One asset with its history. */
export function useAsset(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['asset', id],
    queryFn: () => api.get('/assets/{id}', { path: { id } }),
  });
}

/** The policy documents that match `search`, by title. */
export function useDocuments(search: string) {
  const api = useApi();
  return usePagedQuery(['documents', search], (page) =>
    api.get('/documents', { query: { q: search || undefined, ...page } }),
  );
}
