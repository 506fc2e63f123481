import type { Router } from '../router';

/** A healthy server that can send mail. */
export function addSystemHandlers({ handle }: Router) {
  handle('get', '/healthz', () => {});
  handle('get', '/server-info', () => ({ email_enabled: true }));
}
