import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import type { AuthSession, Me, Member, Organisation } from '../api/schema';
import type { SecureStorage } from '../services/secureStorage';

const TOKEN_KEY = 'daymark.token';
/** Also the install marker: the iOS keychain survives a reinstall, and AsyncStorage does not. */
const IDENTITY_KEY = 'daymark.identity';

export interface SessionState {
  token: string | null;
  /** Null when signed out. */
  member: Member | null;
  organisation: Organisation | null;
  /** True once storage has been read. It stays false after a read error. */
  isHydrated: boolean;
  /** Reads the stored session unless it is already loaded. Never rejects. */
  hydrate(): Promise<void>;
  signIn(session: AuthSession): Promise<void>;
  /** Discards the session on this phone. It does not call the server. */
  signOut(): Promise<void>;
  /** Stores newer details of the signed-in member. Those of another member are ignored. */
  updateIdentity(identity: Me): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

const SIGNED_OUT = { token: null, member: null, organisation: null, isHydrated: true };

function serialiseIdentity({
  member,
  organisation,
}: Pick<SessionState, 'member' | 'organisation'>): string {
  return JSON.stringify({ member, organisation });
}

/** Creates the session store. The token is written to `secureStorage` only. */
export function createSessionStore(
  secureStorage: SecureStorage,
  onStorageError: (error: unknown) => void,
): SessionStore {
  const mutex = new Mutex();
  const accessStorage = (operation: () => Promise<unknown>) =>
    mutex.runExclusive(operation).then(() => undefined, onStorageError);
  const writeIdentity = (identity: Me) =>
    AsyncStorage.setItem(IDENTITY_KEY, serialiseIdentity(identity));

  return createStore<SessionState>((set, get) => ({
    ...SIGNED_OUT,
    isHydrated: false,

    hydrate: () =>
      accessStorage(async () => {
        if (get().isHydrated) return;
        const storedIdentity = await AsyncStorage.getItem(IDENTITY_KEY);
        if (storedIdentity === null) {
          set(SIGNED_OUT);
          return secureStorage.removeItem(TOKEN_KEY);
        }
        const identity: Me = JSON.parse(storedIdentity);
        try {
          const token = await secureStorage.getItem(TOKEN_KEY);
          set(token === null ? SIGNED_OUT : { ...identity, token, isHydrated: true });
        } catch (error) {
          // The keychain is locked. The member stays signed in, and the next request reads again.
          set(identity);
          throw error;
        }
      }),

    signIn: ({ token, member, organisation }) =>
      accessStorage(async () => {
        try {
          await secureStorage.setItem(TOKEN_KEY, token);
          await writeIdentity({ member, organisation });
        } finally {
          set({ token, member, organisation, isHydrated: true });
        }
      }),

    signOut: () =>
      accessStorage(() => {
        set(SIGNED_OUT);
        return Promise.all([
          AsyncStorage.removeItem(IDENTITY_KEY),
          secureStorage.removeItem(TOKEN_KEY),
        ]);
      }),

    updateIdentity: ({ member, organisation }) =>
      accessStorage(async () => {
        const current = get();
        if (current.member?.id !== member.id) return;
        if (serialiseIdentity(current) === serialiseIdentity({ member, organisation })) return;
        set({ member, organisation });
        await writeIdentity({ member, organisation });
      }),
  }));
}
