import { Mutex } from 'async-mutex';

import { ApiError } from '../../api/ApiError';
import type { Api } from '../../api/client';
import type { OfflineQueue } from '../../store/offlineQueue';
import type { QueueEntry, Refusal } from '../../store/queueStorage';
import type { SessionStore } from '../../store/sessionStore';

/** Android ends a headless job after 15 s. */
const UPLOAD_TIMEOUT_MS = 10_000;
const FIRST_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

type UploadableEntry = Exclude<QueueEntry, { kind: 'refused' }>;

interface UploaderDependencies {
  api: Api;
  queue: OfflineQueue;
  sessionStore: SessionStore;
  /** The server has accepted or finally refused `entry`. */
  onEntrySettled: (entry: UploadableEntry) => Promise<void>;
  onSessionClosed: (memberId: string, sessionId: string) => Promise<void>;
  reportError: (error: unknown) => void;
}

/** A refusal is final only when the API itself gave it; a proxy's error page has no code. */
function getFinalRefusal(error: unknown): Refusal | undefined {
  if (!(error instanceof ApiError) || error.code === undefined) return undefined;
  const isFinal = ['refused', 'forbidden', 'not_found'].includes(error.kind);
  return isFinal ? { code: error.code, message: error.message } : undefined;
}

/** Uploads the signed-in member's queue in order, one request at a time. */
export function createUploader(dependencies: UploaderDependencies) {
  const { api, queue, sessionStore, onEntrySettled, onSessionClosed, reportError } = dependencies;
  const mutex = new Mutex();
  let waitingFlush: Promise<void> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let isDisposed = false;

  const getMemberId = () => (isDisposed ? undefined : sessionStore.getState().member?.id);

  async function sendEntry(memberId: string, entry: UploadableEntry) {
    const timeoutMs = UPLOAD_TIMEOUT_MS;
    switch (entry.kind) {
      case 'clock': {
        const body = { ...entry.record, sent_at: new Date().toISOString() };
        return queue.storeAcceptedRecord(memberId, await api.post('/clock', { body, timeoutMs }));
      }
      case 'tracking': {
        const body = { tracking_enabled: entry.isEnabled };
        await api.put('/track/sessions/{id}', { path: { id: entry.sessionId }, body, timeoutMs });
        return;
      }
      case 'points': {
        const body = { session_id: entry.sessionId, points: entry.points };
        const result = await api.post('/track/batch', { body, timeoutMs });
        if (!result.session_open) await onSessionClosed(memberId, entry.sessionId);
      }
    }
  }

  async function uploadEntry(memberId: string, entry: UploadableEntry) {
    try {
      await sendEntry(memberId, entry);
    } catch (error) {
      const refusal = getFinalRefusal(error);
      if (!refusal) throw error;
      if (entry.kind === 'clock')
        return queue.storeRefusal(memberId, { ...entry, kind: 'refused', refusal });
      await onSessionClosed(memberId, entry.sessionId);
    }
    await queue.acknowledgeEntry(memberId, entry);
  }

  async function drainQueue() {
    for (let memberId = getMemberId(); memberId; memberId = getMemberId()) {
      const { entries } = await queue.readQueue(memberId);
      // The request takes the current token, so no await may separate it from this check.
      if (memberId !== getMemberId()) continue;
      const entry = entries.find((candidate) => candidate.kind !== 'refused');
      if (!entry) return;
      await uploadEntry(memberId, entry);
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      await onEntrySettled(entry);
    }
  }

  function scheduleRetry() {
    if (!getMemberId()) return;
    // The jitter spreads the retries of many phones after a server outage.
    retryTimer = setTimeout(flushQueue, retryDelayMs * (1 - Math.random() / 4));
    retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
  }

  /** Attempts every waiting entry and schedules a retry after a failure. Never rejects. */
  function flushQueue(): Promise<void> {
    waitingFlush ??= mutex.runExclusive(async () => {
      waitingFlush = undefined;
      clearTimeout(retryTimer);
      try {
        await drainQueue();
      } catch (error) {
        if (!(error instanceof ApiError)) reportError(error);
        scheduleRetry();
      }
    });
    return waitingFlush;
  }

  return {
    flushQueue,
    dispose() {
      isDisposed = true;
      clearTimeout(retryTimer);
    },
  };
}
