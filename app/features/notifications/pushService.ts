import { focusManager, onlineManager } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { createStore } from 'zustand';

import type { Api } from '../../api/client';
import type { LiveUpdates } from '../../api/liveUpdates';
import type { PushDevice, PushMessage } from '../../services/push';
import type { SessionStore } from '../../store/sessionStore';
import { resolveWithin } from '../../utils/resolveWithin';

const UNREGISTER_TIMEOUT_MS = 10_000;

interface PushDependencies {
  device: PushDevice;
  api: Api;
  sessionStore: SessionStore;
  live: LiveUpdates;
}

/** Keeps the server's copy of this phone's push token current, and handles what arrives. */
export function createPushService({ device, api, sessionStore, live }: PushDependencies) {
  const handlers = new Set<(message: PushMessage) => void>();
  /** The tapped notification whose screen the navigator has yet to open. */
  const tapStore = createStore<{ message: PushMessage | null }>(() => ({ message: null }));
  let registration: { token: string; sessionToken: string } | undefined;
  let unregistering: Promise<unknown> = Promise.resolve();

  /** Binds `token` to the current sign-in. It does nothing when signed out or already bound. */
  async function register(token: string) {
    const sessionToken = sessionStore.getState().token;
    if (!sessionToken) return;
    if (registration?.token === token && registration.sessionToken === sessionToken) return;
    const platform = Platform.OS === 'ios' ? 'ios' : 'android';
    await api.put('/device', { body: { token, platform } });
    registration = { token, sessionToken };
  }

  /** A failure is retried at the next reconnection or return to the foreground. */
  function registerCurrentToken() {
    if (!sessionStore.getState().token || !onlineManager.isOnline()) return;
    // A token that is read while the previous one is being invalidated would be invalid too.
    unregistering
      .then(device.getToken)
      .then(register)
      .catch(() => undefined);
  }

  function handleSignOut() {
    tapStore.setState({ message: null });
    // If this fails, the token still ends with the session on the server.
    unregistering = resolveWithin(device.unregister(), UNREGISTER_TIMEOUT_MS).catch(() => null);
  }

  function handleMessage(message: PushMessage) {
    if (!sessionStore.getState().member) return;
    live.invalidateTopic('notifications');
    if (message.isTapped) tapStore.setState({ message });
    handlers.forEach((handler) => handler(message));
  }

  return {
    register,
    tapStore,

    /** Calls `handler` when a push arrives or is tapped. Returns a function that removes it. */
    onMessage(handler: (message: PushMessage) => void) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },

    /** Call it once the session has been read. Returns a function that stops the service. */
    start() {
      const subscriptions = [
        device.onMessage(handleMessage),
        device.onTokenChange((token) => void register(token).catch(() => undefined)),
        onlineManager.subscribe(registerCurrentToken),
        focusManager.subscribe((isFocused) => isFocused && registerCurrentToken()),
        sessionStore.subscribe(({ token }, previous) => {
          if (token === previous.token) return;
          if (token) registerCurrentToken();
          else handleSignOut();
        }),
      ];
      registerCurrentToken();
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

export type PushService = ReturnType<typeof createPushService>;
