import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '../permission';

/** Converts the permission response of any Expo module. */
export function toPermissionStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}
