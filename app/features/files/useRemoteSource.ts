import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../hooks';

/** The URI and headers with which a native module downloads the API's `path`. */
export function useRemoteSource(path: string) {
  const { services, sessionStore } = useRuntime();
  const token = useStore(sessionStore, (state) => state.token);
  const uri = services.apiUrl.replace(/\/$/, '') + path;
  return useMemo(() => ({ uri, headers: { Authorization: `Bearer ${token}` } }), [uri, token]);
}
