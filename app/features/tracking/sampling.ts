import type { LocationFix } from '../../services/location';
import { getDistanceM, type Coordinates } from '../../utils/geo';

const SAMPLE_INTERVAL_MS = 5 * 60_000;
const SAMPLE_DISTANCE_M = 100;
const MAX_ACCURACY_M = 200;

export type SampledPoint = Coordinates & { timestamp: number };

export interface SamplingState {
  /** The collection window, inclusive, in epoch milliseconds. */
  collectFrom: number;
  collectUntil: number;
  lastPoint: SampledPoint | null;
}

export function isUsableAccuracy(accuracyM: number): boolean {
  return accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M;
}

function isSampleDue(lastPoint: SampledPoint | null, fix: LocationFix): boolean {
  if (!lastPoint) return true;
  const elapsedMs = fix.timestamp - lastPoint.timestamp;
  return (
    elapsedMs > 0 &&
    (elapsedMs >= SAMPLE_INTERVAL_MS || getDistanceM(lastPoint, fix) >= SAMPLE_DISTANCE_M)
  );
}

/** The fixes to store, in time order: one every 5 minutes or 100 m, inside the collection window. */
export function selectTrackPoints(fixes: LocationFix[], state: SamplingState): LocationFix[] {
  const candidates = fixes
    .filter(({ timestamp }) => timestamp >= state.collectFrom && timestamp <= state.collectUntil)
    .filter(({ accuracyM }) => isUsableAccuracy(accuracyM))
    .sort((first, second) => first.timestamp - second.timestamp);

  const selected: LocationFix[] = [];
  for (const fix of candidates) {
    if (isSampleDue(selected.at(-1) ?? state.lastPoint, fix)) selected.push(fix);
  }
  return selected;
}
