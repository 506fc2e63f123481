import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { COLOR_SCHEMES, setColorScheme, showScreen } from './support/appPage';
import { testEachScreen } from './support/fixtures';

const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'link-name',
  'role-img-alt',
];

/**
 * Hides the empty, transparent hosts of sheets and toasts, and returns a handle to them. axe does
 * not measure the contrast of text that another element overlaps.
 */
function hideEmptyOverlays(page: Page) {
  return page.evaluateHandle(() => {
    const overlays = Array.from(document.querySelectorAll('div')).filter((element) => {
      const { pointerEvents, backgroundColor, backgroundImage } = getComputedStyle(element);
      const isTransparent = backgroundColor === 'rgba(0, 0, 0, 0)' && backgroundImage === 'none';
      const isEmpty = !element.textContent && !element.querySelector('img, svg, input, [role]');
      return pointerEvents === 'none' && isTransparent && isEmpty;
    });
    for (const overlay of overlays) overlay.style.visibility = 'hidden';
    return overlays;
  });
}

async function listAccessibilityViolations(page: Page) {
  const overlays = await hideEmptyOverlays(page);
  // Legacy mode analyses in this page; the default opens a second page for every call.
  const { violations, passes } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ runOnly: AXE_RULES, resultTypes: ['violations'] })
    .analyze();
  await overlays.evaluate((elements) => elements.forEach(({ style }) => (style.visibility = '')));

  const measuredRules = passes.map(({ id }) => id);
  expect.soft(measuredRules, 'axe measured the contrast of some text').toContain('color-contrast');
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, any }) => `${id}: ${any[0]?.message} in ${html}`),
  );
}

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

testEachScreen(async (page, screen) => {
  await showScreen(page, screen);

  if (screen.route && !screen.steps) {
    const route = await page.evaluate(() => daymarkDev.navigationRef.getCurrentRoute());
    expect(route?.name).toBe(screen.route);
  }
  expect.soft(await listOverflowingElements(page), 'horizontal overflow').toEqual([]);
  for (const colorScheme of COLOR_SCHEMES) {
    await setColorScheme(page, colorScheme);
    expect.soft(await listAccessibilityViolations(page), `axe, ${colorScheme}`).toEqual([]);
  }
  // Chromium logs each response with an error status, and some screens exist to show one.
  const errors = (await listErrors(page)).filter((text) => !/status of 4(01|03|09|22)/.test(text));
  expect.soft(errors, 'console errors').toEqual([]);
});
