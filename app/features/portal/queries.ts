import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Portal } from '../../api/schema';
import { useAllPagesQuery, useApi, useFormat, useMember, useRuntime } from '../../hooks';
import { useTimeValue } from '../../hooks/useTimeValue';
import { EMPTY_QUEUE } from '../../store/offlineQueue';
import { getDutyState } from './dutyState';

const DUTY_TICK_MS = 30_000;

/** The Portal's one request. Its answer also updates the session and the tracker. */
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

/** The names of the team's members who are on approved leave today. Empty until they have loaded. */
export function useNamesOnLeave(): string[] {
  const api = useApi();
  const { id } = useMember();
  const today = useFormat().getToday();
  const { data: absences = [] } = useAllPagesQuery(['requests', 'on-leave', today], (page) =>
    api.get('/leave/absences', { query: { from: today, to: today, ...page } }),
  );
  // The list also holds the member's peers, whose rows have no `request_id`.
  const approved = absences.filter(
    (row) => row.request_id && !row.is_pending && row.member_id !== id,
  );
  // A member with two half days has two absences.
  return [...new Map(approved.map((row) => [row.member_id, row.member_name])).values()];
}

/** The signed-in member's offline queue. */
export function useMemberQueue() {
  const { id } = useMember();
  return useStore(useRuntime().duty.queueStore, (queues) => queues[id] ?? EMPTY_QUEUE);
}

/** Whether the member is on duty, and for which shift. Without `portal` it uses the queue alone. */
export function useDutyState(portal: Portal | undefined) {
  const queue = useMemberQueue();
  const { toDate } = useFormat();
  return useTimeValue(
    (now) => getDutyState({ portal: portal ?? { shifts: [] }, queue, now, getDate: toDate }),
    DUTY_TICK_MS,
  );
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
