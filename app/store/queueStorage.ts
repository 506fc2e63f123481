import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

import type { ClockInput, ClockRecord, TrackPointInput } from '../api/schema';

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'multiGet' | 'getItem' | 'setItem' | 'removeItem'
>;

export type QueuedClockRecord = Omit<ClockInput, 'sent_at'> & { id: string };

/** The server's final answer to a record that it did not store. */
export interface Refusal {
  code: string;
  message: string;
}

export type QueueItem =
  | { kind: 'clock'; record: QueuedClockRecord }
  | { kind: 'refused'; record: QueuedClockRecord; refusal: Refusal }
  | { kind: 'tracking'; sessionId: string; isEnabled: boolean }
  | { kind: 'points'; sessionId: string; points: TrackPointInput[] };

export type QueueEntry = QueueItem & { sequence: number };

export interface MemberQueue {
  /** In upload order. */
  entries: QueueEntry[];
  /** The latest record that the server holds. The tracker needs it without the query cache. */
  lastAcceptedRecord: ClockRecord | null;
}

// Each entry has its own key, so every change is one atomic write and no index can disagree
// with the entries. A new format needs a new version here and a migration from the old keys.
const getKeyPrefix = (memberId: string) => `daymark.queue.v1.${memberId}.`;
const getEntryKey = (memberId: string, sequence: number | '') =>
  `${getKeyPrefix(memberId)}entry.${sequence}`;
const getAcceptedKey = (memberId: string) => `${getKeyPrefix(memberId)}accepted`;

/** Parses a value that this app wrote. A missing or corrupt value is null. */
export function parseStoredValue<Value>(json: string | null): Value | null {
  try {
    return JSON.parse(json ?? 'null');
  } catch {
    return null;
  }
}

/** The persisted form of each member's queue. */
export function createQueueStorage(storage: KeyValueStorage) {
  return {
    async readQueue(memberId: string): Promise<MemberQueue> {
      const entryPrefix = getEntryKey(memberId, '');
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(entryPrefix));
      const pairs = keys.length > 0 ? await storage.multiGet(keys) : [];
      return {
        entries: pairs
          .flatMap(([, json]) => parseStoredValue<QueueEntry>(json) ?? [])
          .sort((first, second) => first.sequence - second.sequence),
        lastAcceptedRecord: parseStoredValue(await storage.getItem(getAcceptedKey(memberId))),
      };
    },
    writeEntry: (memberId: string, entry: QueueEntry) =>
      storage.setItem(getEntryKey(memberId, entry.sequence), JSON.stringify(entry)),
    removeEntry: (memberId: string, sequence: number) =>
      storage.removeItem(getEntryKey(memberId, sequence)),
    removeAcceptedRecord: (memberId: string) => storage.removeItem(getAcceptedKey(memberId)),
    writeAcceptedRecord: (memberId: string, record: ClockRecord) =>
      storage.setItem(getAcceptedKey(memberId), JSON.stringify(record)),
  };
}
