/** `requestable` can show the system prompt; `blocked` can be changed only in the phone's settings. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';
