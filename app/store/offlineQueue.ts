import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { ClockRecord, TrackPointInput } from '../api/schema';
import {
  createQueueStorage,
  type KeyValueStorage,
  type MemberQueue,
  type QueueEntry,
  type QueueItem,
} from './queueStorage';

export const MAX_QUEUED_POINTS = 2_000;
/** Bounds both the storage written for one point and the size of one upload. */
const POINTS_PER_ENTRY = 100;

export const EMPTY_QUEUE: MemberQueue = { entries: [], lastAcceptedRecord: null };

function countPoints(entries: QueueEntry[]): number {
  return entries.reduce(
    (sum, entry) => sum + (entry.kind === 'points' ? entry.points.length : 0),
    0,
  );
}

/** The number of clock records and track points that wait for upload. */
export function countWaitingItems({ entries }: MemberQueue): number {
  return countPoints(entries) + entries.filter(({ kind }) => kind === 'clock').length;
}

export type OfflineQueue = ReturnType<typeof createOfflineQueue>;

/**
 * Each member's durable queue of clock records, tracking changes and track points.
 * `store` changes only after storage has, and a method rejects when storage fails.
 */
export function createOfflineQueue(storage: KeyValueStorage) {
  const queueStorage = createQueueStorage(storage);
  const mutex = new Mutex();
  const store = createStore<Partial<Record<string, MemberQueue>>>(() => ({}));

  const getQueue = (memberId: string) => store.getState()[memberId] ?? EMPTY_QUEUE;

  function patchQueue(memberId: string, changes: Partial<MemberQueue>) {
    store.setState({ [memberId]: { ...getQueue(memberId), ...changes } });
  }

  function runExclusive<Result>(memberId: string, action: () => Result | Promise<Result>) {
    return mutex.runExclusive(async () => {
      if (!store.getState()[memberId]) patchQueue(memberId, await queueStorage.readQueue(memberId));
      return action();
    });
  }

  async function appendItem(memberId: string, item: QueueItem) {
    const { entries } = getQueue(memberId);
    const entry = { ...item, sequence: (entries.at(-1)?.sequence ?? 0) + 1 };
    await queueStorage.writeEntry(memberId, entry);
    patchQueue(memberId, { entries: [...entries, entry] });
  }

  async function replaceEntry(memberId: string, replacement: QueueEntry) {
    await queueStorage.writeEntry(memberId, replacement);
    patchQueue(memberId, {
      entries: getQueue(memberId).entries.map((entry) =>
        entry.sequence === replacement.sequence ? replacement : entry,
      ),
    });
  }

  async function removeEntry(memberId: string, sequence: number) {
    await queueStorage.removeEntry(memberId, sequence);
    patchQueue(memberId, {
      entries: getQueue(memberId).entries.filter((entry) => entry.sequence !== sequence),
    });
  }

  function replacePoints(
    memberId: string,
    entry: QueueEntry & { kind: 'points' },
    points: TrackPointInput[],
  ) {
    return points.length > 0
      ? replaceEntry(memberId, { ...entry, points })
      : removeEntry(memberId, entry.sequence);
  }

  async function appendPoints(memberId: string, sessionId: string, points: TrackPointInput[]) {
    const remaining = [...points];
    const tail = getQueue(memberId).entries.at(-1);
    if (
      tail?.kind === 'points' &&
      tail.sessionId === sessionId &&
      tail.points.length < POINTS_PER_ENTRY
    ) {
      const added = remaining.splice(0, POINTS_PER_ENTRY - tail.points.length);
      await replacePoints(memberId, tail, [...tail.points, ...added]);
    }
    while (remaining.length > 0) {
      await appendItem(memberId, {
        kind: 'points',
        sessionId,
        points: remaining.splice(0, POINTS_PER_ENTRY),
      });
    }
  }

  async function evictOldestPoints(memberId: string) {
    const { entries } = getQueue(memberId);
    let excessCount = countPoints(entries) - MAX_QUEUED_POINTS;
    for (const entry of entries) {
      if (excessCount <= 0) return;
      if (entry.kind !== 'points') continue;
      await replacePoints(memberId, entry, entry.points.slice(excessCount));
      excessCount -= entry.points.length;
    }
  }

  return {
    store,

    readQueue: (memberId: string) => runExclusive(memberId, () => getQueue(memberId)),

    enqueueItem: (memberId: string, item: QueueItem & { kind: 'clock' | 'tracking' }) =>
      runExclusive(memberId, () => appendItem(memberId, item)),

    /** Appends `points`, then keeps the newest `MAX_QUEUED_POINTS`. Nothing else is evicted. */
    enqueuePoints: (memberId: string, sessionId: string, points: TrackPointInput[]) =>
      runExclusive(memberId, async () => {
        await appendPoints(memberId, sessionId, points);
        await evictOldestPoints(memberId);
      }),

    /** Removes what `sentEntry` held. Points appended to it during its upload stay. */
    acknowledgeEntry: (memberId: string, sentEntry: QueueEntry) =>
      runExclusive(memberId, async () => {
        const entry = getQueue(memberId).entries.find(
          ({ sequence }) => sequence === sentEntry.sequence,
        );
        if (entry?.kind === 'points' && sentEntry.kind === 'points') {
          const sentTimes = new Set(sentEntry.points.map(({ at }) => at));
          await replacePoints(
            memberId,
            entry,
            entry.points.filter(({ at }) => !sentTimes.has(at)),
          );
        } else if (entry) {
          await removeEntry(memberId, entry.sequence);
        }
      }),

    /** Remembers a record that the server holds, unless a later one is known. */
    storeAcceptedRecord: (memberId: string, record: ClockRecord) =>
      runExclusive(memberId, async () => {
        const knownRecord = getQueue(memberId).lastAcceptedRecord;
        if (knownRecord && Date.parse(knownRecord.at) > Date.parse(record.at)) return;
        await queueStorage.writeAcceptedRecord(memberId, record);
        patchQueue(memberId, { lastAcceptedRecord: record });
      }),

    /** Replaces the clock entry of the same sequence. It stays until `dismissRefusal`. */
    storeRefusal: (memberId: string, entry: QueueEntry & { kind: 'refused' }) =>
      runExclusive(memberId, () => replaceEntry(memberId, entry)),

    clearQueue: (memberId: string) =>
      runExclusive(memberId, async () => {
        for (const { sequence } of getQueue(memberId).entries)
          await removeEntry(memberId, sequence);
        await queueStorage.removeAcceptedRecord(memberId);
        patchQueue(memberId, EMPTY_QUEUE);
      }),

    dismissRefusal: (memberId: string, recordId: string) =>
      runExclusive(memberId, async () => {
        const refused = getQueue(memberId).entries.find(
          (entry) => entry.kind === 'refused' && entry.record.id === recordId,
        );
        if (refused) await removeEntry(memberId, refused.sequence);
      }),
  };
}
