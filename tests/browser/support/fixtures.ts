import { test as base, type Browser, type Page } from '@playwright/test';

import { openApp, resetApp, startDemoServer } from './appPage';
import { listScreens, type ScreenDefinition } from './screenDefinition';

/** Runs `callback` with the app on the Sign in screen, in a new page with a new demo server. */
async function withApp(browser: Browser, callback: (page: Page) => Promise<void>) {
  const server = await startDemoServer();
  try {
    const page = await openApp(browser, server);
    await callback(page);
    await page.context().close();
  } finally {
    await server.stop();
  }
}

/** Loading the app costs more than most screens, so the tests of a worker share one page. */
export const test = base.extend<{ sharedPage: Page }, { workerPage: Page }>({
  workerPage: [({ browser }, provide) => withApp(browser, provide), { scope: 'worker' }],
  async sharedPage({ workerPage }, provide) {
    await provide(workerPage);
    await resetApp(workerPage);
  },
});

/** Declares one test per screen definition. `body` receives the app on the Sign in screen. */
export function testEachScreen(body: (page: Page, screen: ScreenDefinition) => Promise<void>) {
  for (const screen of listScreens()) {
    const title = `${screen.domain}/${screen.name}`;
    if (screen.isIsolated) {
      test(title, ({ browser }) => withApp(browser, (page) => body(page, screen)));
    } else {
      test(title, ({ sharedPage }) => body(sharedPage, screen));
    }
  }
}
