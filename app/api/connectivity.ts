import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { NetworkService } from '../services/network';

const PROBE_INTERVAL_MS = 5_000;

/**
 * Keeps React Query's `onlineManager` and `focusManager` current. The app goes offline when the
 * phone reports no network or a request finds no server, and online when `probeServer` resolves.
 */
export function monitorConnectivity(network: NetworkService, probeServer: () => Promise<unknown>) {
  let probeTimer: ReturnType<typeof setTimeout> | undefined;
  let isDisposed = false;

  function markOffline() {
    if (isDisposed) return;
    onlineManager.setOnline(false);
    clearTimeout(probeTimer);
    if (AppState.currentState !== 'background') probeTimer = setTimeout(probe, PROBE_INTERVAL_MS);
  }

  function markOnline() {
    if (isDisposed) return;
    clearTimeout(probeTimer);
    onlineManager.setOnline(true);
  }

  function probe() {
    probeServer().then(markOnline, markOffline);
  }

  function handleNetworkChange(isOnline: boolean) {
    if (!isOnline) markOffline();
    else if (!onlineManager.isOnline()) probe();
  }

  function readNetworkState() {
    network.isOnline().then(handleNetworkChange, probe);
  }

  const unsubscribeNetwork = network.subscribe(handleNetworkChange);
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') readNetworkState();
  });
  markOnline();
  readNetworkState();

  return {
    markOffline,
    dispose() {
      isDisposed = true;
      clearTimeout(probeTimer);
      unsubscribeNetwork();
      appStateSubscription.remove();
    },
  };
}
