import path from 'node:path';

import { expect, type Browser, type Page } from '@playwright/test';

import { startScratchServer, type DevServer } from '../../../scripts/devServer';
import type { Login, ScreenDefinition } from './screenDefinition';

/** A Wednesday, in the demo organisation's timezone. */
const DEMO_TIME = '2027-01-13T11:20:00Z';
const DEMO_PASSWORD = 'daymark-demo';
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
/** An exported asset has a file extension, which the API path `/assets/{id}` lacks. */
const EXPORT_PATH_PATTERN = /^\/($|_expo\/|assets\/.*\.|favicon\.ico)/;
const IDLE_FRAME_COUNT = 4;
const VIEWPORT = { width: 390, height: 844 };

export const NARROW_VIEWPORT = { width: 320, height: 693 };
export const COLOR_SCHEMES = ['light', 'dark'] as const;

/** Seeds the demo organisation once, for `startDemoServer` in every worker. Stopping drops it. */
export async function createDemoTemplate(): Promise<DevServer> {
  const template = await startScratchServer(['-template', '-demo', '-now', DEMO_TIME]);
  process.env.DEMO_TEMPLATE_DATABASE = template.url;
  return template;
}

/** Starts a server on a copy of the demo organisation, with its clock stopped at DEMO_TIME. */
export function startDemoServer(): Promise<DevServer> {
  return startScratchServer(['-copy', process.env.DEMO_TEMPLATE_DATABASE ?? '', '-now', DEMO_TIME]);
}

/** Opens a blank, phone-sized page that answers requests for the web export's files. */
export async function openPhonePage(browser: Browser, deviceScaleFactor = 1): Promise<Page> {
  const context = await browser.newContext({
    viewport: VIEWPORT,
    deviceScaleFactor,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    reducedMotion: 'reduce',
    // Chromium treats a routed page as public, and asks before it opens a WebSocket to loopback.
    permissions: ['local-network-access'],
  });
  await context.route(
    ({ pathname }) => EXPORT_PATH_PATTERN.test(pathname),
    (route) => {
      const { pathname } = new URL(route.request().url());
      const filePath = pathname === '/' ? 'index.html' : decodeURIComponent(pathname);
      return route.fulfill({ path: path.join(process.env.WEB_EXPORT_DIRECTORY ?? '', filePath) });
    },
  );
  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  return page;
}

/** Loads the app at the origin of `server`, with empty storage and new stand-ins. */
export async function loadApp(page: Page, server: DevServer) {
  // An earlier server may have had the same port.
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', { origin: server.url, storageTypes: 'all' });
  await session.detach();
  await page.clock.setSystemTime(DEMO_TIME);
  await page.goto(server.url);
  await page.evaluate(() => daymarkDev.setPanelVisible(false));
  await waitForRoute(page, 'SignIn');
}

/** Undoes a test's changes to the viewport and the colour scheme. */
async function resetPage(page: Page) {
  await page.setViewportSize(VIEWPORT);
  await page.emulateMedia({ colorScheme: 'light' });
}

/** Returns the page to the state in which `openPhonePage` left it. */
export async function unloadApp(page: Page) {
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.goto('about:blank');
  await resetPage(page);
}

function waitForRoute(page: Page, name: string) {
  return page.waitForFunction(
    (name) => daymarkDev.navigationRef.current?.getCurrentRoute()?.name === name,
    name,
  );
}

async function signIn(page: Page, login: Login) {
  const credentials = { email: `${login}@northwind.test`, password: DEMO_PASSWORD };
  await page.evaluate(async (body) => {
    const { api, sessionStore } = daymarkDev.runtime;
    await sessionStore.getState().signIn(await api.post('/auth/login', { body }));
  }, credentials);
  await waitForRoute(page, 'Portal');
}

function waitForIdleFrames(page: Page, isFetchingAllowed: boolean) {
  return page.evaluate(
    async ({ requiredFrameCount, isFetchingAllowed }) => {
      let idleFrameCount = 0;
      const observer = new MutationObserver(() => (idleFrameCount = 0));
      // A loading indicator can animate an attribute for as long as its request is pending.
      const attributes = !isFetchingAllowed;
      observer.observe(document.body, { subtree: true, childList: true, attributes });
      while (idleFrameCount < requiredFrameCount) {
        await new Promise(requestAnimationFrame);
        const isBusy = !isFetchingAllowed && daymarkDev.runtime.queryClient.isFetching() > 0;
        // A CSS animation, such as a dialog's fade, changes no attribute. A spinner's never ends.
        const isAnimating = document
          .getAnimations()
          .some(
            ({ playState, effect }) =>
              playState === 'running' && effect?.getTiming().iterations !== Infinity,
          );
        idleFrameCount = isBusy || isAnimating ? 0 : idleFrameCount + 1;
      }
      observer.disconnect();
    },
    { requiredFrameCount: IDLE_FRAME_COUNT, isFetchingAllowed },
  );
}

/** Resolves once no query is loading and the document has stopped changing. */
export const waitUntilIdle = (page: Page) => waitForIdleFrames(page, false);

/** Resolves once the document's elements have stopped changing, even while a query is loading. */
export const waitUntilStill = (page: Page) => waitForIdleFrames(page, true);

/** Undoes a test's changes to the requests, the signal, the viewport and the colour scheme. */
export async function resetEnvironment(page: Page) {
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.evaluate(() => daymarkDev.services.network.setOnline(true));
  await resetPage(page);
}

/** Signs out, which unmounts every screen, sheet and dialog and clears the query cache. */
export async function resetApp(page: Page) {
  await resetEnvironment(page);
  const isSignedOut = await page.evaluate(() => !daymarkDev.runtime.sessionStore.getState().member);
  if (isSignedOut) await signIn(page, 'employee');
  await page.evaluate(() => daymarkDev.runtime.sessionStore.getState().signOut());
  await waitForRoute(page, 'SignIn');
}

/** Waits until `text` is visible. As in a string, a space in a pattern matches any white space. */
export function waitForText(page: Page, text: string | RegExp) {
  const matcher =
    typeof text === 'string' ? text : new RegExp(text.source.replaceAll(' ', '\\s'), text.flags);
  return expect(page.getByText(matcher).filter({ visible: true }).first()).toBeVisible();
}

/** Brings the app from the Sign in screen to the state that `screen` defines. */
export async function showScreen(page: Page, screen: ScreenDefinition) {
  await page.clock.setSystemTime(DEMO_TIME);
  await screen.arrange?.(page);
  if (screen.login) await signIn(page, screen.login);
  if (screen.route) {
    // A member opens other screens from a loaded Portal.
    await page.waitForFunction(
      () => daymarkDev.runtime.queryClient.getQueryState(['portal'])?.status !== 'pending',
    );
    const payload = { name: screen.route, params: screen.params };
    await page.evaluate(
      (payload) => daymarkDev.navigationRef.dispatch({ type: 'NAVIGATE', payload }),
      payload,
    );
  }
  await screen.steps?.(page);
  await waitForText(page, screen.text);
  await waitUntilIdle(page);
}

/** Switches the system's colour scheme and waits for the app to follow. */
export async function setColorScheme(page: Page, colorScheme: (typeof COLOR_SCHEMES)[number]) {
  await page.emulateMedia({ colorScheme });
  await waitUntilStill(page);
}
