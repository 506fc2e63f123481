import type { Coordinates } from '../utils/geo';
import type { PermissionStatus } from './permission';

/** One position reported by the phone. */
export interface LocationFix extends Coordinates {
  /** Milliseconds since the epoch, by the phone's clock. */
  timestamp: number;
  /** Negative when the platform marks the fix as invalid. */
  accuracyM: number;
  /** Metres per second. */
  speed: number | null;
  isMock: boolean;
}

export interface LocationAccess {
  /** The phone's system-wide location switch. */
  isServiceEnabled: boolean;
  foreground: PermissionStatus;
  background: PermissionStatus;
  /** False when the member granted approximate location only. */
  isPrecise: boolean;
}

/** Receives the events of the background task, which can arrive with no component mounted. */
export interface LocationTaskHandler {
  handleFixes(fixes: LocationFix[]): Promise<void>;
  handleLocationError(): Promise<void>;
}

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system prompt. Platforms misreport the answer, so read it with `getAccess`. */
  requestForegroundPermission(): Promise<void>;
  /** As `requestForegroundPermission`, which must be granted first. */
  requestBackgroundPermission(): Promise<void>;
  openSettings(): Promise<void>;
  /** Has no timeout and may never settle; use `acquireFix`. */
  getCurrentFix(): Promise<LocationFix>;
  getLastKnownFix(maxAgeMs: number): Promise<LocationFix | null>;
  /** Reports fixes while the app is in the foreground. Resolves to the unsubscribe function. */
  watchFixes(listener: (fix: LocationFix) => void): Promise<() => void>;
  /** Registers or restarts the background task. Android rejects this unless the app is active. */
  startTracking(): Promise<void>;
  /** Unregisters the background task, if it is registered. */
  stopTracking(): Promise<void>;
}
