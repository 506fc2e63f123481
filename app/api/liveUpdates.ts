import { onlineManager, type QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Services } from '../services';
import type { Socket } from '../services/socket';
import type { SessionStore } from '../store/sessionStore';
import type { Api } from './client';
import type { LiveEvent, LiveTopic } from './schema';

const UNAUTHENTICATED_CLOSE_CODE = 4401;
const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;
const COALESCE_WINDOW_MS = 300;

interface LiveDependencies {
  services: Pick<Services, 'apiUrl' | 'openSocket'>;
  api: Api;
  sessionStore: SessionStore;
  queryClient: QueryClient;
}

/** Exponential, with jitter so that a server restart does not bring every phone back at once. */
function getRetryDelay(failureCount: number): number {
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** failureCount);
  return delayMs * (0.5 + Math.random() / 2);
}

function parseEvent(text: string): LiveEvent | null {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * The app's one WebSocket. It is open while a member is signed in, online and in the foreground.
 * An event refetches the Portal and the queries whose key starts with its topic.
 */
export function createLiveUpdates({ services, api, sessionStore, queryClient }: LiveDependencies) {
  const url = `${services.apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/live`;
  const listeners = new Set<(event: LiveEvent) => void>();
  const staleTopics = new Set<LiveTopic>();
  let activeToken: string | null = null;
  let socket: Socket | undefined;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let refetchTimer: ReturnType<typeof setTimeout> | undefined;

  function refetchStaleTopics() {
    const staleKeys = new Set<unknown>(['portal', ...staleTopics]);
    staleTopics.clear();
    void queryClient.invalidateQueries({
      // `ready` follows a gap in which any event may have been missed.
      predicate: ({ queryKey }) => staleKeys.has('ready') || staleKeys.has(queryKey[0]),
    });
  }

  /** Schedules a refetch of `topic`. The calls within COALESCE_WINDOW_MS share one. */
  function invalidateTopic(topic: LiveTopic) {
    if (staleTopics.size === 0) refetchTimer = setTimeout(refetchStaleTopics, COALESCE_WINDOW_MS);
    staleTopics.add(topic);
  }

  function handleMessage(text: string) {
    const event = parseEvent(text);
    if (!event) return;
    if (event.topic === 'ready') failureCount = 0;
    invalidateTopic(event.topic);
    listeners.forEach((listener) => listener(event));
  }

  function connect(token: string) {
    socket = services.openSocket(url, {
      onOpen: () => socket?.send(JSON.stringify({ token })),
      onMessage: handleMessage,
      onClose(code) {
        // If this answers 401, the client signs the member out, which cancels the retry.
        if (code === UNAUTHENTICATED_CLOSE_CODE) api.get('/me').catch(() => undefined);
        retryTimer = setTimeout(() => connect(token), getRetryDelay(failureCount++));
      },
    });
  }

  function setActiveToken(token: string | null) {
    if (token === activeToken) return;
    activeToken = token;
    failureCount = 0;
    clearTimeout(retryTimer);
    socket?.close();
    socket = undefined;
    if (token) connect(token);
  }

  function updateConnection() {
    const canConnect = AppState.currentState !== 'background' && onlineManager.isOnline();
    setActiveToken(canConnect ? sessionStore.getState().token : null);
  }

  return {
    invalidateTopic,

    /** Calls `listener` with every event, at once. Returns a function that removes it. */
    subscribe(listener: (event: LiveEvent) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    /** Returns a function that stops the updates. */
    start() {
      const appStateSubscription = AppState.addEventListener('change', updateConnection);
      const unsubscribeSession = sessionStore.subscribe(updateConnection);
      const unsubscribeOnline = onlineManager.subscribe(updateConnection);
      updateConnection();
      return () => {
        appStateSubscription.remove();
        unsubscribeSession();
        unsubscribeOnline();
        setActiveToken(null);
        clearTimeout(refetchTimer);
        staleTopics.clear();
      };
    },
  };
}

export type LiveUpdates = ReturnType<typeof createLiveUpdates>;
