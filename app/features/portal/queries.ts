import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Portal } from '../../api/schema';
import { useFormat, useMember, useRuntime } from '../../hooks';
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
