import { test as base, type Browser, type Page, type WorkerInfo } from '@playwright/test';

import {
  loadApp,
  openPhonePage,
  resetApp,
  showScreen,
  startDemoServer,
  unloadApp,
} from './appPage';
import { recordOpeningReads, type RecordedRead } from './requestBudget';
import { logRoute } from './routeCoverage';
import { listScreens, type ScreenDefinition } from './screenDefinition';

type PageCallback = (page: Page) => Promise<void>;

async function withBlankPage(browser: Browser, { project }: WorkerInfo, callback: PageCallback) {
  const page = await openPhonePage(browser, project.use.deviceScaleFactor);
  await callback(page);
  await page.context().close();
}

/** Runs `callback` with the app newly loaded in `page`, on a new demo server. */
async function withApp(page: Page, callback: PageCallback) {
  const server = await startDemoServer();
  try {
    await loadApp(page, server);
    await callback(page);
    await unloadApp(page);
  } finally {
    await server.stop();
  }
}

interface TestFixtures {
  /** The worker's app and server, on the Sign in screen. Loading them costs more than a screen. */
  sharedPage: Page;
  /** A newly loaded app on a server of its own, on the Sign in screen. */
  isolatedPage: Page;
}

export const test = base.extend<TestFixtures, { appPage: Page; blankPage: Page }>({
  appPage: [
    ({ browser }, provide, workerInfo) =>
      withBlankPage(browser, workerInfo, (page) => withApp(page, provide)),
    { scope: 'worker' },
  ],
  blankPage: [
    ({ browser }, provide, workerInfo) => withBlankPage(browser, workerInfo, provide),
    { scope: 'worker' },
  ],
  async sharedPage({ appPage }, provide) {
    await provide(appPage);
    await resetApp(appPage);
  },
  isolatedPage: ({ blankPage }, provide) => withApp(blankPage, provide),
});

/**
 * Declares one test per screen definition. `body` receives the app showing that screen,
 * and the reads that opened it.
 */
export function testEachScreen(
  body: (page: Page, screen: ScreenDefinition, reads: RecordedRead[]) => Promise<void>,
) {
  for (const screen of listScreens()) {
    const title = `${screen.domain}/${screen.name}`;
    const runTest = async (page: Page) => {
      const recorder = await recordOpeningReads(page);
      await showScreen(page, screen);
      const reads = await recorder.evaluate(({ stop }) => stop());
      await logRoute(page, screen.name);
      await body(page, screen, reads);
    };
    if (screen.isIsolated) test(title, ({ isolatedPage }) => runTest(isolatedPage));
    else test(title, ({ sharedPage }) => runTest(sharedPage));
  }
}
