import { AxiosError, type AxiosAdapter } from 'axios';
import { createStore } from 'zustand';

import type { NetworkService } from '../../app/services/network';

/** A network with an airplane-mode switch. */
export function createFakeNetwork() {
  const store = createStore(() => ({ isOnline: true }));
  const service: NetworkService = {
    isOnline: async () => store.getState().isOnline,
    subscribe: (listener) => store.subscribe(({ isOnline }) => listener(isOnline)),
  };

  return {
    ...service,
    store,
    setOnline: (isOnline: boolean) => store.setState({ isOnline }),
    /** Returns a transport that fails while offline and otherwise calls `adapter`. */
    wrapAdapter(adapter: AxiosAdapter): AxiosAdapter {
      return async (config) => {
        if (store.getState().isOnline) return adapter(config);
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      };
    },
  };
}

export type FakeNetwork = ReturnType<typeof createFakeNetwork>;
