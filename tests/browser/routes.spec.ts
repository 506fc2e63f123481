import { expect, type Page } from '@playwright/test';

import { resetApp, showScreen } from './support/appPage';
import { test } from './support/fixtures';
import { listScreens } from './support/screenDefinition';

/** Lists the screens of the stack and of the navigators nested in it. */
function listRouteNames(page: Page) {
  return page.evaluate(() => {
    const state = daymarkDev.navigationRef.getRootState();
    const nestedNames = state?.routes.flatMap((route) => route.state?.routeNames ?? []) ?? [];
    return [...(state?.routeNames ?? []), ...nestedNames].filter((name) => name !== 'Tabs');
  });
}

test('every route has a screen definition', async ({ sharedPage: page }) => {
  test.slow();
  const screens = listScreens();
  const missingNames = new Set(await listRouteNames(page));
  await showScreen(page, { name: 'portal', login: 'admin', text: 'Portal' });
  for (const name of await listRouteNames(page)) missingNames.add(name);
  for (const { route } of screens) if (route) missingNames.delete(route);

  // A route that needs a record's id is reached by steps, so only running them shows its name.
  for (const screen of screens.filter(({ steps, isIsolated }) => steps && !isIsolated)) {
    if (missingNames.size === 0) break;
    await resetApp(page);
    await showScreen(page, screen);
    const route = await page.evaluate(() => daymarkDev.navigationRef.getCurrentRoute());
    if (route) missingNames.delete(route.name);
  }

  expect([...missingNames]).toEqual([]);
});
