import type { Page, Route } from '@playwright/test';

/** Passes each authenticated GET, other than a file's, to `handleRead`. */
export function interceptReads(page: Page, handleRead: (route: Route) => Promise<void>) {
  return page.route('**', (route) => {
    const request = route.request();
    const isApiRead = request.method() === 'GET' && 'authorization' in request.headers();
    return isApiRead && !request.url().includes('/files/') ? handleRead(route) : route.fallback();
  });
}

/** Runs `callback` while no read is answered. */
export async function withPendingReads(page: Page, callback: () => Promise<void>) {
  let releaseReads = () => {};
  const isReleased = new Promise<void>((resolve) => (releaseReads = resolve));
  await interceptReads(page, (route) => isReleased.then(() => route.fallback()));
  await callback().finally(releaseReads);
}
