import type { PermissionStatus } from './permission';

export interface PushMessage {
  title: string;
  body: string;
  /** The sender's payload, unvalidated. */
  data: unknown;
  /** True when the user tapped the notification, false when it arrived in the foreground. */
  isTapped: boolean;
}

/** The phone's side of push. Each `on…` method returns a function that removes its handler. */
export interface PushDevice {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<void>;
  /** The APNs or FCM token. It rejects offline, and on Android without Firebase configuration. */
  getToken(): Promise<string>;
  onTokenChange(handler: (token: string) => void): () => void;
  /** `handler` also receives the tap that launched the app. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  /** Removes the delivered notifications and invalidates the token. */
  unregister(): Promise<void>;
}
