import { createApi } from './api/client';
import { monitorConnectivity } from './api/connectivity';
import { createLiveUpdates } from './api/liveUpdates';
import { persistCache } from './api/persistedCache';
import { createQueryClient } from './api/queryClient';
import { createRevocationQueue } from './api/revocation';
import { createOutbox } from './features/chat/outbox';
import { createPushService } from './features/notifications/pushService';
import { createDuty } from './features/tracking/duty';
import type { Services } from './services';
import { createPreferencesStore } from './store/preferencesStore';
import { createSessionStore } from './store/sessionStore';

/** Builds everything that works with no component mounted, as in a headless location event. */
export function createRuntime(services: Services) {
  const { crashReports } = services;
  const reportError = (error: unknown) =>
    crashReports.recordError(error instanceof Error ? error : new Error(String(error)));

  const sessionStore = createSessionStore(services.secureStorage, reportError);
  const preferencesStore = createPreferencesStore();
  const queryClient = createQueryClient();
  const cache = persistCache(queryClient, sessionStore);
  const connectivity = monitorConnectivity(services.network, (): Promise<void> =>
    api.get('/healthz'),
  );
  const api = createApi({
    baseUrl: services.apiUrl,
    adapter: services.httpAdapter,
    sessionStore,
    onUnreachable: connectivity.markOffline,
  });
  const duty = createDuty({
    services,
    api,
    sessionStore,
    preferencesStore,
    queryClient,
    reportError,
  });
  const live = createLiveUpdates({ services, api, sessionStore, queryClient });
  const push = createPushService({ device: services.push, api, sessionStore, live });
  const outbox = createOutbox({ api, sessionStore, queryClient });
  const revocations = createRevocationQueue(api, services.secureStorage, reportError);

  function clearFileCaches() {
    // Drafts and unsent messages survive a sign-out, so their photos do too.
    const unsentPhotoUris = [
      ...outbox.entryStore.getState().entries,
      ...Object.values(outbox.draftStore.getState()),
    ].flatMap((item) => item?.photo?.uri ?? []);
    return Promise.all([
      services.photos.clearCache(unsentPhotoUris),
      services.documents.clearCache(),
      services.share.clearCache(),
    ]);
  }

  sessionStore.subscribe(({ member }, previous) => {
    if (member?.id === previous.member?.id) return;
    crashReports.setMemberId(member?.id ?? null);
    if (previous.member) clearFileCaches().catch(reportError);
  });

  const ready = Promise.all([
    sessionStore.getState().hydrate(),
    preferencesStore.persist.rehydrate(),
  ])
    .then(cache.restore)
    .catch(reportError);

  return {
    services,
    api,
    sessionStore,
    preferencesStore,
    queryClient,
    duty,
    live,
    push,
    outbox,
    /** Resolves when the session, preferences and query cache have been read. Never rejects. */
    ready,
    /** Starts what a headless launch does without, after `ready`. Returns a function that stops it. */
    startForegroundServices() {
      const stopFunctions = [live.start(), push.start(), revocations.start()];
      return () => stopFunctions.forEach((stop) => stop());
    },
    /** Ends the session on this phone at once, and on the server as soon as it can be reached. */
    async signOut() {
      const { token } = sessionStore.getState();
      if (token) await revocations.add(token);
      await sessionStore.getState().signOut();
    },
    /** Signs out a member whom the server has deleted, and erases all that they have not sent. */
    async eraseSession() {
      const { member } = sessionStore.getState();
      // The sign-out deletes every cached photo that the outbox no longer refers to.
      if (member) outbox.eraseMember(member.id);
      await sessionStore.getState().signOut();
      // Stopping the tracker can still write to the queue.
      await duty.synchronise();
      if (member) await duty.clearQueue(member.id).catch(reportError);
    },
    /** Removes the runtime's timers and subscriptions. */
    dispose() {
      duty.dispose();
      connectivity.dispose();
      cache.dispose();
    },
  };
}

export type Runtime = ReturnType<typeof createRuntime>;
