import { Mutex } from 'async-mutex';
import { AppState } from 'react-native';
import { createStore } from 'zustand';

import type { TrackPointInput } from '../../api/schema';
import type { LocationFix, LocationService } from '../../services/location';
import { countWaitingItems, type OfflineQueue } from '../../store/offlineQueue';
import type { PreferencesStore } from '../../store/preferencesStore';
import type { KeyValueStorage } from '../../store/queueStorage';
import type { SessionStore } from '../../store/sessionStore';
import { getLatestRecord } from './latestRecord';
import { selectTrackPoints } from './sampling';
import { getSetupStep } from './setupSteps';
import {
  createTrackSession,
  createTrackSessionStorage,
  type TrackSessionState,
} from './trackSession';

const MIN_UPLOAD_INTERVAL_MS = 60_000;

interface TrackerDependencies {
  location: LocationService;
  storage: KeyValueStorage;
  queue: OfflineQueue;
  sessionStore: SessionStore;
  preferencesStore: PreferencesStore;
  /** A pause or resume has entered the queue. */
  onChangeQueued: () => void;
  reportError: (error: unknown) => void;
}

function toTrackPoint({ timestamp, lat, lng, accuracyM, speed }: LocationFix): TrackPointInput {
  return { at: new Date(timestamp).toISOString(), lat, lng, accuracy_m: accuracyM, speed };
}

/**
 * Runs the location task exactly while the member is on duty and may be tracked. It derives that
 * from stored state at every call, so it recovers from a kill at any step.
 */
export function createTracker(dependencies: TrackerDependencies) {
  const { location, queue, sessionStore, preferencesStore, onChangeQueued, reportError } =
    dependencies;
  const sessions = createTrackSessionStorage(dependencies.storage);
  const mutex = new Mutex();
  const store = createStore(() => ({ isTracking: false }));
  let hasStartedTask = false;
  let unstartedSessionId: string | undefined;

  async function canTrack(): Promise<boolean> {
    if (!sessionStore.getState().member?.is_field) return false;
    if (!preferencesStore.persist.hasHydrated()) await preferencesStore.persist.rehydrate();
    const access = await location.getAccess();
    return getSetupStep(preferencesStore.getState(), access) === undefined;
  }

  async function stopTask() {
    hasStartedTask = false;
    store.setState({ isTracking: false });
    await location.stopTracking();
  }

  /** Resolves to whether the task runs. Android refuses to start it in the background. */
  async function startTask(session: TrackSessionState): Promise<boolean> {
    // A clock-in can complete after the phone is locked, and then no task is running yet.
    const isNewSession = session.id === unstartedSessionId;
    unstartedSessionId = undefined;
    if (hasStartedTask) return true;
    if (AppState.currentState === 'background' && !isNewSession)
      return session.status === 'collecting';
    await location.startTracking().then(() => (hasStartedTask = true), reportError);
    // A refused restart, as after a moment in the foreground, leaves the running task as it is.
    return hasStartedTask || (!isNewSession && store.getState().isTracking);
  }

  /** The session of the open clock-in, unless it is closed or past its deadline. */
  async function findOpenSession(memberId: string): Promise<TrackSessionState | undefined> {
    const record = getLatestRecord(await queue.readQueue(memberId));
    if (record?.type !== 'in') return undefined;
    let session = await sessions.readSession(memberId);
    if (session?.id !== record.id) {
      session = createTrackSession(record);
      if (session.status === 'collecting') unstartedSessionId = session.id;
      await sessions.writeSession(memberId, session).catch(reportError);
    }
    return session.status !== 'closed' && Date.now() < session.collectUntil ? session : undefined;
  }

  async function setCollecting(memberId: string, session: TrackSessionState, isEnabled: boolean) {
    await queue.enqueueItem(memberId, { kind: 'tracking', sessionId: session.id, isEnabled });
    onChangeQueued();
    await sessions.writeSession(memberId, {
      ...session,
      status: isEnabled ? 'collecting' : 'paused',
      // The platform can deliver cached fixes from the time of the pause.
      collectFrom: Date.now(),
      lastPoint: null,
    });
  }

  /** Resolves to the id of the member being tracked, if any. */
  async function reconcileTask(): Promise<string | undefined> {
    await sessionStore.getState().hydrate();
    const { member, isHydrated } = sessionStore.getState();
    // A storage error says nothing about the session, so the task stays as it is.
    if (!member && !isHydrated) return undefined;

    const session = member && (await findOpenSession(member.id));
    const isTracking = !!session && (await canTrack()) && (await startTask(session));
    if (isTracking) store.setState({ isTracking });
    else await stopTask();

    if (session && isTracking !== (session.status === 'collecting')) {
      await setCollecting(member.id, session, isTracking);
    }
    return isTracking ? member.id : undefined;
  }

  async function queueSampledFixes(fixes: LocationFix[]): Promise<boolean> {
    const memberId = await reconcileTask();
    const session = memberId && (await sessions.readSession(memberId));
    if (!session) return false;
    const points = selectTrackPoints(fixes, session);
    if (points.length > 0)
      await queue.enqueuePoints(memberId, session.id, points.map(toTrackPoint));

    const now = Date.now();
    // A discarded fix counts too, or the last point before a stop would wait for the next sample.
    // The absolute value keeps uploads going after the phone's clock is set back.
    const isUploadDue =
      Math.abs(now - session.lastUploadAt) >= MIN_UPLOAD_INTERVAL_MS &&
      countWaitingItems(await queue.readQueue(memberId)) > 0;
    if (points.length === 0 && !isUploadDue) return false;

    await sessions.writeSession(memberId, {
      ...session,
      lastPoint: points.at(-1) ?? session.lastPoint,
      lastUploadAt: isUploadDue ? now : session.lastUploadAt,
    });
    return isUploadDue;
  }

  return {
    store,
    canTrack,

    /** Starts, pauses, resumes or stops tracking to match the current state. Never rejects. */
    async reconcile(): Promise<void> {
      await mutex.runExclusive(reconcileTask).catch(reportError);
    },

    /** Makes the next `reconcile` start the task again: a reboot restores it without its service. */
    invalidateTask() {
      hasStartedTask = false;
    },

    /** Queues the fixes that the sampling rule keeps. Resolves to whether an upload is due. */
    recordFixes: (fixes: LocationFix[]) => mutex.runExclusive(() => queueSampledFixes(fixes)),

    /** Ends collection for a session that the server no longer accepts points for. */
    closeSession: (memberId: string, sessionId: string) =>
      mutex.runExclusive(async () => {
        const session = await sessions.readSession(memberId);
        if (session?.id === sessionId)
          await sessions.writeSession(memberId, { ...session, status: 'closed' });
      }),
  };
}
