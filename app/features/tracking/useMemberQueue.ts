import { useStore } from 'zustand';

import { useMember, useRuntime } from '../../hooks';
import { countWaitingItems, EMPTY_QUEUE } from '../../store/offlineQueue';

/** The signed-in member's offline queue. */
export function useMemberQueue() {
  const { id } = useMember();
  return useStore(useRuntime().duty.queueStore, (queues) => queues[id] ?? EMPTY_QUEUE);
}

/** The number of the member's records and points that have not been uploaded. */
export function useWaitingCount(): number {
  return countWaitingItems(useMemberQueue());
}
