import { resolveWithin } from '../utils/resolveWithin';
import type { LocationFix, LocationService } from './location';

export const FIX_TIMEOUT_MS = 15_000;
/** An older fix no longer says where the phone is. */
export const MAX_FIX_AGE_MS = 60_000;

/** Whether `fix` is valid and recent enough to count as the position at `now`. */
export function isCurrentFix(fix: LocationFix, now: number): boolean {
  return fix.accuracyM >= 0 && now - fix.timestamp <= MAX_FIX_AGE_MS;
}

/** Resolves to the current position, or to null when there is none within `FIX_TIMEOUT_MS`. */
export async function acquireFix(location: LocationService): Promise<LocationFix | null> {
  const currentFix = await resolveWithin(location.getCurrentFix(), FIX_TIMEOUT_MS).catch(
    () => null,
  );
  const fix = currentFix ?? (await location.getLastKnownFix(MAX_FIX_AGE_MS).catch(() => null));
  return fix && isCurrentFix(fix, Date.now()) ? fix : null;
}
