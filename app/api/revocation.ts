import { onlineManager } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';

import type { SecureStorage } from '../services/secureStorage';
import { toApiError } from './ApiError';
import type { Api } from './client';

const STORAGE_KEY = 'daymark.revocations';

/**
 * Ends signed-out sessions on the server, which also removes their push tokens. A token is kept
 * until the server has answered, so a sign-out that was made offline completes later.
 */
export function createRevocationQueue(
  api: Api,
  secureStorage: SecureStorage,
  onStorageError: (error: unknown) => void,
) {
  const mutex = new Mutex();

  async function readTokens(): Promise<string[]> {
    return JSON.parse((await secureStorage.getItem(STORAGE_KEY)) ?? '[]');
  }

  function updateTokens(update: (tokens: string[]) => string[]) {
    return mutex.runExclusive(async () => {
      const tokens = update(await readTokens());
      if (tokens.length === 0) await secureStorage.removeItem(STORAGE_KEY);
      else await secureStorage.setItem(STORAGE_KEY, JSON.stringify(tokens));
    });
  }

  async function revokeToken(token: string) {
    const isRevoked = await api.post('/auth/logout', { token }).then(
      () => true,
      (error) => toApiError(error).kind === 'unauthorised',
    );
    if (isRevoked) await updateTokens((tokens) => tokens.filter((other) => other !== token));
  }

  function revokeStoredTokens() {
    readTokens()
      .then((tokens) => Promise.all(tokens.map(revokeToken)))
      .catch(onStorageError);
  }

  return {
    /** Resolves once `token` is stored, without waiting for the server. Never rejects. */
    async add(token: string) {
      await updateTokens((tokens) => [...tokens, token]).catch(onStorageError);
      revokeToken(token).catch(onStorageError);
    },

    /** Retries now and at every reconnection. Returns a function that stops the retries. */
    start() {
      revokeStoredTokens();
      return onlineManager.subscribe((isOnline) => isOnline && revokeStoredTokens());
    },
  };
}
