import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
  type Persister,
} from '@tanstack/react-query-persist-client';

import type { SessionStore } from '../store/sessionStore';
import { isAccessDenied } from './ApiError';

/** Increment when a cached response changes shape. */
const CACHE_VERSION = 3;
const STORAGE_KEY = 'daymark.cache';
const WRITE_DELAY_MS = 1_000;
const MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;
/** At most 1.5 MB of UTF-8. Android cannot read a stored value above 2 MB. */
const MAX_CACHE_LENGTH = 500_000;

/** Serialises the most recently updated queries that fit in MAX_CACHE_LENGTH. */
function serialiseCache(client: PersistedClient): string {
  let remainingLength = MAX_CACHE_LENGTH;
  const queries = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    // A serialised ApiError loses its class, so only the data of a failed refetch is kept.
    .map((query) => ({ ...query, state: { ...query.state, status: 'success', error: null } }))
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > remainingLength) return false;
      remainingLength -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/**
 * Writes the latest cache at most once per WRITE_DELAY_MS. The library's persister throttles by
 * `Date.now()`, so it stops writing for as long as the phone's clock was set back.
 */
function createPersister(): Persister & { cancelWrite: () => void } {
  let latestClient: PersistedClient;
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelWrite() {
    clearTimeout(writeTimer);
    writeTimer = undefined;
  }

  function writeLatestClient() {
    writeTimer = undefined;
    // The next change of the cache repeats a failed write.
    AsyncStorage.setItem(STORAGE_KEY, serialiseCache(latestClient)).catch(() => undefined);
  }

  return {
    cancelWrite,
    persistClient(client) {
      latestClient = client;
      writeTimer ??= setTimeout(writeLatestClient, WRITE_DELAY_MS);
    },
    async restoreClient() {
      const json = await AsyncStorage.getItem(STORAGE_KEY);
      return json === null ? undefined : JSON.parse(json);
    },
    removeClient() {
      cancelWrite();
      return AsyncStorage.removeItem(STORAGE_KEY);
    },
  };
}

/** Stores the query cache across restarts, and clears it when the member changes. */
export function persistCache(queryClient: QueryClient, sessionStore: SessionStore) {
  const persister = createPersister();
  const options = { queryClient, persister, buster: String(CACHE_VERSION) };

  const unsubscribeCache = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      // The default omits a query whose last refetch failed, which is every query while offline.
      shouldDehydrateQuery: ({ state }) =>
        state.data !== undefined &&
        Date.now() - state.dataUpdatedAt < MAX_AGE_MS &&
        !isAccessDenied(state.error),
      shouldDehydrateMutation: () => false,
    },
  });
  const unsubscribeSession = sessionStore.subscribe((state, previous) => {
    const isInitialLoad = !previous.isHydrated && !previous.member;
    if (isInitialLoad || previous.member?.id === state.member?.id) return;
    queryClient.clear();
    void persister.removeClient();
  });

  return {
    async restore() {
      if (!sessionStore.getState().member) return persister.removeClient();
      await persistQueryClientRestore({ ...options, maxAge: MAX_AGE_MS });
    },
    dispose() {
      unsubscribeCache();
      unsubscribeSession();
      persister.cancelWrite();
    },
  };
}
