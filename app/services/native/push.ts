import * as Notifications from 'expo-notifications';

import type { PushDevice, PushMessage } from '../push';
import { toPermissionStatus } from './permissionStatus';

/** The server's payloads and `defaultChannel` in app.config.ts name the same channel. */
const CHANNEL_ID = 'default';

/** Android shows no permission prompt until a channel exists. On iOS this does nothing. */
function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Requests and shifts',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function toMessage({ request }: Notifications.Notification, isTapped: boolean): PushMessage {
  const { title, body, data } = request.content;
  return { title: title ?? '', body: body ?? '', data, isTapped };
}

function addTapListener(handler: (message: PushMessage) => void) {
  let handledId: string | undefined;
  // The tap that launched the app can arrive both as the last response and as an event.
  function handleResponse(response: Notifications.NotificationResponse | null) {
    if (!response || response.notification.request.identifier === handledId) return;
    handledId = response.notification.request.identifier;
    Notifications.clearLastNotificationResponse();
    handler(toMessage(response.notification, true));
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return subscription;
}

/** Push through expo-notifications. It also shows the notifications that arrive in the foreground. */
export function createNativePush(): PushDevice {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await createChannel();
      await Notifications.requestPermissionsAsync();
    },
    async getToken() {
      await createChannel();
      return (await Notifications.getDevicePushTokenAsync()).data;
    },
    onTokenChange(handler) {
      const subscription = Notifications.addPushTokenListener(({ data }) => handler(data));
      return () => subscription.remove();
    },
    onMessage(handler) {
      const subscriptions = [
        Notifications.addNotificationReceivedListener((notification) =>
          handler(toMessage(notification, false)),
        ),
        addTapListener(handler),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
    async unregister() {
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },
  };
}
