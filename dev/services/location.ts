import type {
  LocationAccess,
  LocationFix,
  LocationService,
  LocationTaskHandler,
} from '../../app/services/location';
import type { PermissionStatus } from '../../app/services/permission';
import type { Coordinates } from '../../app/utils/geo';

/** Omitted fields describe an accurate fix taken now. */
export type FakePosition = Coordinates & Partial<LocationFix>;

type PermissionAnswers = Record<'foreground' | 'background', PermissionStatus>;

export interface FakeLocation extends LocationService {
  /** The counterpart of the native `defineLocationTask`. */
  defineLocationTask(handler: LocationTaskHandler): void;
  getPosition(): FakePosition | null;
  /** Moves the phone and reports the fix to watchers and the task. Null means no fix. */
  setPosition(position: FakePosition | null): Promise<void>;
  /** Reports `positions` to the task as one deferred batch, and leaves the phone at the last. */
  playRoute(positions: FakePosition[]): Promise<void>;
  /** Changes access as the phone's settings do. */
  setAccess(access: Partial<LocationAccess>): void;
  /** Sets what the member answers to the system prompts. Both default to `granted`. */
  setPermissionAnswers(answers: Partial<PermissionAnswers>): void;
  /** Reports an error to the task, as iOS does when permission is revoked. */
  emitTaskError(): Promise<void>;
  isTracking(): boolean;
}

export const DEFAULT_POSITION: Coordinates = { lat: 51.5072, lng: -0.1276 };

function toFix(position: FakePosition): LocationFix {
  return { timestamp: Date.now(), accuracyM: 9, speed: null, isMock: false, ...position };
}

/** A phone at `initialPosition` that has not been asked for any permission. */
export function createFakeLocation(
  initialPosition: FakePosition | null = DEFAULT_POSITION,
): FakeLocation {
  let position = initialPosition;
  let access: LocationAccess = {
    isServiceEnabled: true,
    foreground: 'requestable',
    background: 'requestable',
    isPrecise: true,
  };
  let answers: PermissionAnswers = { foreground: 'granted', background: 'granted' };
  let isTracking = false;
  let taskHandler: LocationTaskHandler | undefined;
  const watchers = new Set<(fix: LocationFix) => void>();

  const canLocate = () => access.isServiceEnabled && access.foreground === 'granted';

  async function playRoute(positions: FakePosition[]) {
    const lastPosition = positions.at(-1);
    if (!lastPosition) return;
    // The phone stays there, so later fixes carry the time at which they are requested.
    const { timestamp: _timestamp, ...restingPosition } = lastPosition;
    position = restingPosition;
    if (!canLocate()) return;
    watchers.forEach((watcher) => watcher(toFix(lastPosition)));
    if (isTracking) await taskHandler?.handleFixes(positions.map(toFix));
  }

  async function requestPermission(scope: keyof PermissionAnswers) {
    if (access[scope] === 'requestable') access = { ...access, [scope]: answers[scope] };
  }

  return {
    getAccess: async () => access,
    requestForegroundPermission: () => requestPermission('foreground'),
    requestBackgroundPermission: () => requestPermission('background'),
    openSettings: async () => {},
    async getCurrentFix() {
      if (!canLocate()) throw new Error('Location access is not granted');
      // Without a fix the native call never settles.
      return position ? toFix(position) : new Promise<LocationFix>(() => {});
    },
    getLastKnownFix: async () => null,
    async watchFixes(listener) {
      watchers.add(listener);
      return () => watchers.delete(listener);
    },
    async startTracking() {
      isTracking = true;
    },
    async stopTracking() {
      isTracking = false;
    },

    defineLocationTask(handler) {
      taskHandler = handler;
    },
    getPosition: () => position,
    async setPosition(nextPosition) {
      if (nextPosition) await playRoute([nextPosition]);
      else position = null;
    },
    playRoute,
    setAccess(changes) {
      access = { ...access, ...changes };
    },
    setPermissionAnswers(changes) {
      answers = { ...answers, ...changes };
    },
    async emitTaskError() {
      if (isTracking) await taskHandler?.handleLocationError();
    },
    isTracking: () => isTracking,
  };
}
