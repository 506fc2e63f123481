import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { useTimeValue } from '../../../hooks';

/** A saved run of auto-fill or of copying a week. */
interface AppliedBatch {
  id: string;
  shiftCount: number;
}

const UNDO_PERIOD_MS = 24 * 60 * 60_000;

/**
 * The batch that this phone applied to the week of `weekStart` within UNDO_PERIOD_MS, and its
 * setter. It is held in the query cache, so it survives a restart and not a sign-out.
 */
export function useAppliedBatch(weekStart: string) {
  const queryClient = useQueryClient();
  const queryKey = ['applied-batch', weekStart];
  const { data, dataUpdatedAt } = useQuery<AppliedBatch | null>({ queryKey, queryFn: skipToken });
  const isRecent = useTimeValue((now) => now - dataUpdatedAt < UNDO_PERIOD_MS, 60_000);
  const setBatch = (batch: AppliedBatch | null) => void queryClient.setQueryData(queryKey, batch);
  return [isRecent ? data : null, setBatch] as const;
}
