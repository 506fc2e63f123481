import { AxiosError, type AxiosAdapter, type AxiosRequestConfig } from 'axios';
import { createStore } from 'zustand';

import type { NetworkService } from '../../app/services/network';

type RequestListener = (config: AxiosRequestConfig, response: Promise<unknown>) => void;

/** A network with an airplane-mode switch. */
export function createFakeNetwork() {
  const store = createStore(() => ({ isOnline: true }));
  const requestListeners = new Set<RequestListener>();
  const service: NetworkService = {
    isOnline: async () => store.getState().isOnline,
    subscribe: (listener) => store.subscribe(({ isOnline }) => listener(isOnline)),
  };

  return {
    ...service,
    store,
    setOnline: (isOnline: boolean) => store.setState({ isOnline }),
    /** Calls `listener` with each request that is sent. Returns a function that removes it. */
    subscribeToRequests(listener: RequestListener) {
      requestListeners.add(listener);
      return () => void requestListeners.delete(listener);
    },
    /** Returns a transport that fails while offline and otherwise calls `adapter`. */
    wrapAdapter(adapter: AxiosAdapter): AxiosAdapter {
      return async (config) => {
        if (!store.getState().isOnline)
          throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
        const response = adapter(config);
        requestListeners.forEach((listener) => listener(config, response));
        return response;
      };
    },
  };
}

export type FakeNetwork = ReturnType<typeof createFakeNetwork>;
