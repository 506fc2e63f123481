import { useEffect } from 'react';

import type { FakePush } from '../services/push';

const POLL_INTERVAL_MS = 3_000;

/** Delivers the dev server's pushes to `push` while `isOnline`. */
export function usePushPolling(push: FakePush, isOnline: boolean) {
  useEffect(() => {
    if (!isOnline) return;
    const timer = setInterval(
      () => push.fetchNotifications().catch(() => undefined),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isOnline, push]);
}
