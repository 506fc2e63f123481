import { useQuery } from '@tanstack/react-query';

import type { AuditCategory, operations } from '../../api/schema';
import { useAllPagesQuery, useApi, usePagedQuery } from '../../hooks';

export type MemberFilter = Omit<
  NonNullable<operations['listMembers']['parameters']['query']>,
  'cursor' | 'limit'
>;

/** The members that match `filter`, page by page. */
export function useMembers(filter: MemberFilter) {
  const api = useApi();
  return usePagedQuery(['members', filter], (page) =>
    api.get('/members', { query: { ...filter, ...page } }),
  );
}

/** One member of the organisation. */
export function useMemberProfile(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['member', id],
    queryFn: () => api.get('/members/{id}', { path: { id } }),
  });
}

/** The invites that can still be used and match `search`, page by page. */
export function useInvites(search: string) {
  const api = useApi();
  return usePagedQuery(['invites', search], (page) =>
    api.get('/invites', { query: { q: search || undefined, ...page } }),
  );
}

/** Every site that is not archived. */
export function useSites() {
  const api = useApi();
  return useAllPagesQuery(['sites'], (page) => api.get('/sites', { query: page }));
}

/** The optional features of this deployment. */
export function useServerInfo() {
  const api = useApi();
  return useQuery({ queryKey: ['server-info'], queryFn: () => api.get('/server-info') });
}

/** The audit log, or one category of it, page by page. */
export function useAuditEntries(category?: AuditCategory) {
  const api = useApi();
  return usePagedQuery(['audit-entries', category], (page) =>
    api.get('/audit-entries', { query: { category, ...page } }),
  );
}

/** The organisation's plan and its seats in use. */
export function useSubscription() {
  const api = useApi();
  return useQuery({ queryKey: ['subscription'], queryFn: () => api.get('/subscription') });
}
