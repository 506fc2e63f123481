import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Runtime } from '../runtime';
import type { Preferences } from '../store/preferencesStore';

export const RuntimeContext = createContext<Runtime | null>(null);

/** The runtime that the entry point passed to `App`. */
export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}

/** The device capabilities. */
export function useServices() {
  return useRuntime().services;
}

/** The typed API client. */
export function useApi() {
  return useRuntime().api;
}

/** The signed-in member. Throws on a signed-out screen. */
export function useMember() {
  const member = useStore(useRuntime().sessionStore, (state) => state.member);
  if (!member) throw new Error('useMember requires a signed-in session');
  return member;
}

/** The signed-in member's organisation. Throws on a signed-out screen. */
export function useOrganisation() {
  const organisation = useStore(useRuntime().sessionStore, (state) => state.organisation);
  if (!organisation) throw new Error('useOrganisation requires a signed-in session');
  return organisation;
}

/** One preference of this phone, and its setter. */
export function usePreference<Key extends keyof Preferences>(key: Key) {
  const { preferencesStore } = useRuntime();
  const value = useStore(preferencesStore, (state) => state[key]);
  const setValue = (next: Preferences[Key]) => void preferencesStore.setState({ [key]: next });
  return [value, setValue] as const;
}
