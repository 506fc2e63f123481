import { createStore, useStore } from 'zustand';

import { useMember } from '../../../hooks';

/** A saved run of auto-fill or of copying a week. */
export interface AppliedBatch {
  id: string;
  shiftCount: number;
}

/** By member id and week. It is in memory, so Undo is offered until the app restarts. */
const store = createStore<Record<string, AppliedBatch | undefined>>(() => ({}));

/** The caller's latest batch in the week of `weekStart`, and its setter. */
export function useAppliedBatch(weekStart: string) {
  const key = `${useMember().id}/${weekStart}`;
  const batch = useStore(store, (batches) => batches[key]);
  return [batch, (nextBatch?: AppliedBatch) => store.setState({ [key]: nextBatch })] as const;
}
