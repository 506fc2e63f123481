import type { Portal } from '../../../api/schema';
import { useFormat, useTimeValue } from '../../../hooks';
import { formatDuration } from '../../../utils/format';
import { getDeviceTime, type KnownClockRecord } from '../../tracking/latestRecord';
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

/** "3 h 42 min" since `clockIn`. Its component renders once a minute. */
export function useElapsedTime(clockIn: KnownClockRecord): string {
  return useTimeValue((now) => formatDuration((now - getDeviceTime(clockIn)) / 60_000));
}
