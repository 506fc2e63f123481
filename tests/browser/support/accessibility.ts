import { expect, type Page } from '@playwright/test';
import axeCore from 'axe-core';

declare global {
  var axe: typeof axeCore;
}

export const CONTRAST_RULE = 'color-contrast';
/** The rules for accessible names, which do not depend on the colour scheme. */
export const NAME_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'image-alt',
  'label',
  'link-name',
  'role-img-alt',
];

/**
 * A toast fades out on a timer, which would make its contrast depend on the machine's speed, and
 * its full-screen host would keep axe from measuring the text beneath.
 */
const TOAST_STYLE = `
  div:has(> [data-testid="toastAnimatedContainer"]) { visibility: hidden; }
  [data-testid="toastAnimatedContainer"] { visibility: visible; opacity: 1 !important; }
`;

/** Evaluating axe's source costs more than most analyses, so a document receives it once. */
async function injectAxe(page: Page) {
  if (await page.evaluate(() => 'axe' in globalThis)) return;
  await page.evaluate(axeCore.source);
  await page.addStyleTag({ content: TOAST_STYLE });
}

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

/** Runs the axe rules `ruleIds`, which must include CONTRAST_RULE, and describes each violation. */
export async function listAccessibilityViolations(page: Page, ruleIds: string[]) {
  await injectAxe(page);
  const overlays = await hideEmptyOverlays(page);
  const { violations, passedRuleIds } = await page.evaluate(async (runOnly) => {
    const results = await axe.run({ runOnly, resultTypes: ['violations'], selectors: false });
    return {
      passedRuleIds: results.passes.map(({ id }) => id),
      violations: results.violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html, any }) => `${id}: ${any[0]?.message} in ${html}`),
      ),
    };
  }, ruleIds);
  await overlays.evaluate((elements) => elements.forEach(({ style }) => (style.visibility = '')));
  await overlays.dispose();

  expect.soft(passedRuleIds, 'axe measured the contrast of some text').toContain(CONTRAST_RULE);
  return violations;
}
