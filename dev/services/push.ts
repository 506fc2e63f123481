import { createStore } from 'zustand';

import type { Link } from '../../app/api/schema';
import type { PermissionStatus } from '../../app/services/permission';
import type { PushDevice, PushMessage } from '../../app/services/push';
import { createId } from '../../app/utils/createId';

export interface FakeNotification {
  id: string;
  title: string;
  body: string;
  link?: Link;
}

/** A push device that records notifications and fires handlers. `apiUrl` is a dev server's. */
export function createFakePush(apiUrl: string) {
  const store = createStore<{ notifications: FakeNotification[] }>(() => ({ notifications: [] }));
  const messageHandlers = new Set<(message: PushMessage) => void>();
  const tokenHandlers = new Set<(token: string) => void>();
  let permission: PermissionStatus = 'granted';
  let token = createId();
  let launchMessage: PushMessage | undefined;

  function receiveNotification(notification: FakeNotification) {
    const { notifications } = store.getState();
    if (notifications.some(({ id }) => id === notification.id)) return;
    store.setState({ notifications: [...notifications, notification] });
    const { title, body, link } = notification;
    messageHandlers.forEach((handler) => handler({ title, body, data: link, isTapped: false }));
  }

  const device: PushDevice = {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'requestable') permission = 'granted';
    },
    getToken: async () => token,
    onTokenChange(handler) {
      tokenHandlers.add(handler);
      return () => void tokenHandlers.delete(handler);
    },
    onMessage(handler) {
      messageHandlers.add(handler);
      if (launchMessage) handler(launchMessage);
      launchMessage = undefined;
      return () => void messageHandlers.delete(handler);
    },
    async unregister() {
      token = createId();
      store.setState({ notifications: [] });
    },
  };

  return {
    ...device,
    store,
    receiveNotification,
    setPermission: (status: PermissionStatus) => void (permission = status),

    rotateToken() {
      token = createId();
      tokenHandlers.forEach((handler) => handler(token));
    },

    /** While the app is not running, the tap is delivered when it next starts. */
    tapNotification({ title, body, link }: Omit<FakeNotification, 'id'>) {
      const message = { title, body, data: link, isTapped: true };
      if (messageHandlers.size === 0) launchMessage = message;
      messageHandlers.forEach((handler) => handler(message));
    },

    /** Receives the pushes that the dev server has sent to this device, and returns them all. */
    async fetchNotifications() {
      const response = await fetch(`${apiUrl}/dev/pushes`);
      const pushes: (FakeNotification & { token: string })[] | null = await response.json();
      pushes?.filter((push) => push.token === token).forEach(receiveNotification);
      return store.getState().notifications;
    },
  };
}

export type FakePush = ReturnType<typeof createFakePush>;
