// Many routes need a record's id and are reached by a definition's steps, so only running the
// definitions shows which routes they cover. Each test logs its route, and the teardown compares.
import { appendFile, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { listScreens } from './screenDefinition';

interface RouteLogEntry {
  screenName: string;
  currentRouteName?: string;
  /** The routes of the mounted stack and of the navigators nested in it. */
  declaredRouteNames: string[];
}

const getLogPath = () => process.env.ROUTE_LOG_PATH ?? '';

/** Creates the log that the test workers of this process share. */
export async function startRouteLog() {
  const directory = await mkdtemp(path.join(tmpdir(), 'daymark-routes-'));
  process.env.ROUTE_LOG_PATH = path.join(directory, 'routes.jsonl');
  await writeFile(getLogPath(), '');
}

/** Logs the route that the definition `screenName` has reached. */
export async function logRoute(page: Page, screenName: string) {
  const routes = await page.evaluate(() => {
    const state = daymarkDev.navigationRef.getRootState();
    const nestedNames = state?.routes.flatMap((route) => route.state?.routeNames ?? []) ?? [];
    return {
      currentRouteName: daymarkDev.navigationRef.getCurrentRoute()?.name,
      declaredRouteNames: [...(state?.routeNames ?? []), ...nestedNames],
    };
  });
  const entry: RouteLogEntry = { screenName, ...routes };
  await appendFile(getLogPath(), `${JSON.stringify(entry)}\n`);
}

/** Deletes the log. Throws if every definition ran and a route was reached by none of them. */
export async function assertEveryRouteReached() {
  const lines = (await readFile(getLogPath(), 'utf8')).split('\n').filter(Boolean);
  await rm(path.dirname(getLogPath()), { recursive: true });
  const entries = lines.map((line): RouteLogEntry => JSON.parse(line));
  const screens = listScreens();
  const loggedNames = new Set(entries.map(({ screenName }) => screenName));
  if (!screens.every(({ name }) => loggedNames.has(name))) return;

  const missingNames = new Set(entries.flatMap(({ declaredRouteNames }) => declaredRouteNames));
  missingNames.delete('Tabs');
  for (const { route } of screens) if (route) missingNames.delete(route);
  for (const { currentRouteName = '' } of entries) missingNames.delete(currentRouteName);
  if (missingNames.size > 0)
    throw new Error(`No definition in screens/ reaches: ${[...missingNames].join(', ')}`);
}
