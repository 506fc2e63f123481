import { parseStoredValue, type KeyValueStorage } from '../../store/queueStorage';
import { getDeviceTime, type KnownClockRecord } from './latestRecord';
import { isUsableAccuracy, type SamplingState } from './sampling';

export const MAX_SESSION_MS = 14 * 3_600_000;

/** What the tracker must remember between headless launches. */
export interface TrackSessionState extends SamplingState {
  /** The id of the clock-in. */
  id: string;
  /** `collecting` and `paused` mirror what was last queued for the server. `closed` is final. */
  status: 'collecting' | 'paused' | 'closed';
  lastUploadAt: number;
}

export function createTrackSession(clockIn: KnownClockRecord): TrackSessionState {
  const { lat, lng, accuracy_m: accuracyM = -1 } = clockIn;
  const startedAt = getDeviceTime(clockIn);
  const hasFix = lat !== undefined && lng !== undefined && isUsableAccuracy(accuracyM);
  return {
    id: clockIn.id,
    status: clockIn.tracking_enabled ? 'collecting' : 'paused',
    collectFrom: startedAt,
    collectUntil: startedAt + MAX_SESSION_MS,
    // The server adds the clock-in's fix to the route, so sampling continues from it.
    lastPoint: hasFix ? { lat, lng, timestamp: startedAt } : null,
    lastUploadAt: startedAt,
  };
}

const getStorageKey = (memberId: string) => `daymark.track-session.v1.${memberId}`;

/** Each member's latest track session, cached after the first read. */
export function createTrackSessionStorage(storage: KeyValueStorage) {
  const cache = new Map<string, TrackSessionState | null>();
  return {
    async readSession(memberId: string): Promise<TrackSessionState | null> {
      if (!cache.has(memberId)) {
        cache.set(memberId, parseStoredValue(await storage.getItem(getStorageKey(memberId))));
      }
      return cache.get(memberId) ?? null;
    },
    /** Updates the cache first, so that a failed write cannot keep a stopped session collecting. */
    async writeSession(memberId: string, session: TrackSessionState): Promise<void> {
      cache.set(memberId, session);
      await storage.setItem(getStorageKey(memberId), JSON.stringify(session));
    },
  };
}
