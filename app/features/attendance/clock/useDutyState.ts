import type { Portal } from '../../../api/schema';
import { useFormat, useTimeValue } from '../../../hooks';
import { useMemberQueue } from '../../tracking/useMemberQueue';
import { getDutyState } from './dutyState';

const TICK_MS = 30_000;

/** Whether the member is on duty, and for which shift. Without `portal` it uses the queue alone. */
export function useDutyState(portal: Portal | undefined) {
  const queue = useMemberQueue();
  const { toDate } = useFormat();
  return useTimeValue(
    (now) => getDutyState({ portal: portal ?? { shifts: [] }, queue, now, getDate: toDate }),
    TICK_MS,
  );
}
