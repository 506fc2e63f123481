import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, type QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Api } from '../../api/client';
import type { ClockRecord, ClockType } from '../../api/schema';
import type { Services } from '../../services';
import type { LocationFix } from '../../services/location';
import { createOfflineQueue } from '../../store/offlineQueue';
import type { PreferencesStore } from '../../store/preferencesStore';
import type { QueuedClockRecord, Refusal } from '../../store/queueStorage';
import type { SessionStore } from '../../store/sessionStore';
import { createId } from '../../utils/createId';
import { resolveWithin } from '../../utils/resolveWithin';
import { createTracker } from './tracker';
import { createUploader } from './uploader';

/** How long a member waits for the server's response before the record counts as queued. */
const RESPONSE_TIMEOUT_MS = 3_000;

export interface ClockRequest {
  type: ClockType;
  fix: LocationFix | null;
  note: string;
}

export type ClockOutcome =
  { status: 'uploaded' | 'queued' } | { status: 'refused'; refusal: Refusal };

interface DutyDependencies {
  services: Pick<Services, 'location'>;
  api: Api;
  sessionStore: SessionStore;
  preferencesStore: PreferencesStore;
  queryClient: QueryClient;
  reportError: (error: unknown) => void;
}

export type Duty = ReturnType<typeof createDuty>;

function createClockRecord({ type, fix, note }: ClockRequest): QueuedClockRecord {
  return {
    id: createId(),
    type,
    at: new Date().toISOString(),
    note: note.trim() || undefined,
    ...(fix && { lat: fix.lat, lng: fix.lng, accuracy_m: fix.accuracyM, is_mock: fix.isMock }),
  };
}

/** Clocking, the offline queue and route tracking. None of it needs a mounted component. */
export function createDuty({
  services,
  api,
  sessionStore,
  preferencesStore,
  queryClient,
  reportError,
}: DutyDependencies) {
  const queue = createOfflineQueue(AsyncStorage);
  const tracker = createTracker({
    location: services.location,
    storage: AsyncStorage,
    queue,
    sessionStore,
    preferencesStore,
    onChangeQueued: (): void => void uploader.flushQueue(),
    reportError,
  });
  const uploader = createUploader({
    api,
    queue,
    sessionStore,
    onSessionClosed: tracker.closeSession,
    async onEntrySettled({ kind }) {
      await tracker.reconcile();
      if (kind !== 'points') void queryClient.invalidateQueries();
    },
    reportError,
  });

  async function synchronise() {
    await tracker.reconcile();
    await uploader.flushQueue();
  }

  /** Stores a clock record, then tries to upload it. Rejects only when nothing was stored. */
  async function submitClockRecord(request: ClockRequest): Promise<ClockOutcome> {
    const memberId = sessionStore.getState().member?.id;
    if (!memberId) throw new Error('submitClockRecord requires a signed-in session');
    const record = createClockRecord(request);
    if (record.type === 'in') record.tracking_enabled = await tracker.canTrack().catch(() => false);

    await queue.enqueueItem(memberId, { kind: 'clock', record });
    await tracker.reconcile();
    await resolveWithin(uploader.flushQueue(), RESPONSE_TIMEOUT_MS);

    const { entries } = await queue.readQueue(memberId);
    const entry = entries.find(
      (candidate) => 'record' in candidate && candidate.record.id === record.id,
    );
    if (entry?.kind !== 'refused') return { status: entry ? 'queued' : 'uploaded' };
    // The caller shows this refusal, so the Portal need not.
    await queue.dismissRefusal(memberId, record.id).catch(reportError);
    return { status: 'refused', refusal: entry.refusal };
  }

  /** Follows a record that may come from another phone. Never rejects. */
  async function applyServerRecord(record: ClockRecord) {
    try {
      const { lastAcceptedRecord } = await queue.readQueue(record.member_id);
      if (record.id === lastAcceptedRecord?.id) return;
      await queue.storeAcceptedRecord(record.member_id, record);
      await tracker.reconcile();
    } catch (error) {
      reportError(error);
    }
  }

  async function handleFixes(fixes: LocationFix[]) {
    const isUploadDue = await tracker.recordFixes(fixes).catch(reportError);
    // Connectivity is not consulted: Android can report a backgrounded app as offline.
    if (isUploadDue) await uploader.flushQueue();
  }

  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    tracker.invalidateTask();
    void synchronise();
  });
  const unsubscribers = [
    () => appStateSubscription.remove(),
    onlineManager.subscribe((isOnline) => void (isOnline && uploader.flushQueue())),
    preferencesStore.subscribe(() => void tracker.reconcile()),
    sessionStore.subscribe(({ token, member, isHydrated }, previous) => {
      const hasTokenChanged = token !== previous.token || isHydrated !== previous.isHydrated;
      if (!hasTokenChanged && member?.is_field === previous.member?.is_field) return;
      // A headless launch also loads the token, and `handleFixes` limits its uploads.
      const shouldUpload = hasTokenChanged && AppState.currentState !== 'background';
      void (shouldUpload ? synchronise() : tracker.reconcile());
    }),
  ];

  return {
    queueStore: queue.store,
    trackerStore: tracker.store,
    submitClockRecord,
    dismissRefusal: queue.dismissRefusal,
    clearQueue: queue.clearQueue,
    applyServerRecord,
    /** Brings tracking up to date and uploads the queue. Never rejects. */
    synchronise,
    handleFixes,
    handleLocationError: tracker.reconcile,
    dispose() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      uploader.dispose();
    },
  };
}
