import { expect, type Page } from '@playwright/test';

import { CONTRAST_RULE, listAccessibilityViolations, NAME_RULES } from './support/accessibility';
import {
  NARROW_VIEWPORT,
  setColorScheme,
  waitForText,
  waitUntilIdle,
  waitUntilStill,
} from './support/appPage';
import { testEachScreen } from './support/fixtures';
import { withPendingReads } from './support/interceptReads';
import { listBudgetViolations } from './support/requestBudget';
import type { ScreenDefinition } from './support/screenDefinition';

/** Lists the texts and controls that cross a side of the viewport outside a horizontal scroller. */
function listOverflowingElements(page: Page) {
  return page.evaluate(() => {
    const isInScroller = (element: Element | null): boolean =>
      element !== null &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
        isInScroller(element.parentElement));

    return Array.from(
      document.querySelectorAll('div[dir="auto"], input, textarea, [role="button"]'),
    )
      .filter((element) => !element.closest('[aria-hidden="true"], [inert], [data-testid="map"]'))
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return (left < -1 || right > window.innerWidth + 1) && !isInScroller(element.parentElement);
      })
      .map((element) => element.ariaLabel ?? element.textContent);
  });
}

async function listErrors(page: Page) {
  const messages = await page.consoleMessages();
  const reportedErrors = await page.evaluate(() =>
    daymarkDev.services.recordedErrors.splice(0).map(String),
  );
  return [
    ...messages.filter((message) => message.type() === 'error').map((message) => message.text()),
    ...(await page.pageErrors()).map(String),
    ...reportedErrors,
  ];
}

/** Mounts a stack screen again while no read is answered. A tab stays mounted, so it is skipped. */
async function assertReopensFromCache(page: Page, { route: name, params, text }: ScreenDefinition) {
  const stackIndex = await page.evaluate(() => daymarkDev.navigationRef.getRootState()?.index);
  if (stackIndex === 0) return;
  await withPendingReads(page, async () => {
    await page.evaluate(
      (payload) => daymarkDev.navigationRef.dispatch({ type: 'REPLACE', payload }),
      { name, params },
    );
    await waitUntilStill(page);
    const skeletons = page.getByLabel('Loading', { exact: true }).filter({ visible: true });
    expect.soft(await skeletons.count(), 'skeletons on a second visit').toBe(0);
    await waitForText(page, text);
  });
}

testEachScreen(async (page, screen, reads) => {
  expect.soft(listBudgetViolations(reads), 'request budget').toEqual([]);
  const isOpenedDirectly = screen.route && !screen.steps;
  if (isOpenedDirectly) {
    const route = await page.evaluate(() => daymarkDev.navigationRef.getCurrentRoute());
    expect(route?.name).toBe(screen.route);
  }
  expect.soft(await listOverflowingElements(page), 'horizontal overflow').toEqual([]);
  const lightViolations = await listAccessibilityViolations(page, [CONTRAST_RULE, ...NAME_RULES]);
  expect.soft(lightViolations, 'axe, light').toEqual([]);

  await setColorScheme(page, 'dark');
  expect.soft(await listAccessibilityViolations(page, [CONTRAST_RULE]), 'axe, dark').toEqual([]);

  if (isOpenedDirectly) await assertReopensFromCache(page, screen);

  await page.setViewportSize(NARROW_VIEWPORT);
  await waitUntilIdle(page);
  const message = `horizontal overflow at ${NARROW_VIEWPORT.width} points`;
  await expect.poll(() => listOverflowingElements(page), message).toEqual([]);

  // Chromium logs each response with an error status, and some screens exist to show one.
  const errors = (await listErrors(page)).filter((text) => !/status of 4(01|03|09|22)/.test(text));
  expect.soft(errors, 'console errors').toEqual([]);
});
