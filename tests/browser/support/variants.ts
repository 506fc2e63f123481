import type { Page } from '@playwright/test';

import { NARROW_VIEWPORT, resetEnvironment, waitUntilIdle, waitUntilStill } from './appPage';
import { interceptReads, withPendingReads } from './interceptReads';

/** Changes the screen that is showing and calls `capture`. `resetVariant` undoes the change. */
type Variant = (page: Page, capture: () => Promise<void>) => Promise<void>;

const NAME_KEY_PATTERN = /(^|_)(name|title)$/;
const LONG_NAME_SUFFIX = ' Featherstonehaugh-Cholmondeley of Upper Northumberland';
const LARGE_FONT_SCALE = 1.3;

/** Discards the cached responses, so that each mounted query loads as on a first visit. */
function resetQueries(page: Page) {
  return page.evaluate(() => void daymarkDev.runtime.queryClient.resetQueries());
}

function refetchQueries(page: Page) {
  return page.evaluate(() => daymarkDev.runtime.queryClient.invalidateQueries());
}

function createRewritingVariant(rewriteBody: (json: string) => unknown): Variant {
  return async (page, capture) => {
    await interceptReads(page, async (route) => {
      const response = await route.fetch();
      const isJson = response.ok() && response.headers()['content-type']?.includes('json');
      const json = isJson ? rewriteBody(await response.text()) : undefined;
      await route.fulfill({ response, json });
    });
    await refetchQueries(page);
    await waitUntilIdle(page);
    await capture();
  };
}

function lengthenNames(json: string): unknown {
  return JSON.parse(json, (key, value) =>
    NAME_KEY_PATTERN.test(key) && typeof value === 'string' && value
      ? value + LONG_NAME_SUFFIX
      : value,
  );
}

/** Empties the lists of a page or an overview. A single record, which has an `id`, is unchanged. */
function emptyLists(json: string): unknown {
  const body = JSON.parse(json);
  if ('id' in body) return body;
  for (const key of Object.keys(body)) if (Array.isArray(body[key])) body[key] = [];
  if ('next_cursor' in body) body.next_cursor = null;
  return body;
}

/** Scales every text but icons, since a browser has no system font scale. Returns the effects. */
function scaleFonts(page: Page) {
  return page.evaluateHandle((scale) => {
    const scaleLength = (length: string) =>
      length.endsWith('px') ? `${parseFloat(length) * scale}px` : length;
    return Array.from(document.querySelectorAll('[dir="auto"], input, textarea'))
      .map((element) => ({ element, style: getComputedStyle(element) }))
      .filter(({ style }) => !/ionicons/i.test(style.fontFamily))
      .map(({ element, style }) => ({
        element,
        keyframe: {
          fontSize: scaleLength(style.fontSize),
          lineHeight: scaleLength(style.lineHeight),
        },
      }))
      .map(({ element, keyframe }) => element.animate(keyframe, { fill: 'forwards' }));
  }, LARGE_FONT_SCALE);
}

/** The last three come last because they unmount a screen's forms and sheets. */
const VARIANTS: Record<string, Variant> = {
  data: (_page, capture) => capture(),

  async 'large-text'(page, capture) {
    const effects = await scaleFonts(page);
    await waitUntilIdle(page);
    await capture();
    await effects.evaluate((animations) => animations.forEach((animation) => animation.cancel()));
  },

  async narrow(page, capture) {
    await page.setViewportSize(NARROW_VIEWPORT);
    await waitUntilIdle(page);
    await capture();
  },

  async offline(page, capture) {
    await page.evaluate(() => daymarkDev.services.network.setOnline(false));
    await refetchQueries(page);
    await waitUntilIdle(page);
    await capture();
  },

  'long-names': createRewritingVariant(lengthenNames),

  empty: createRewritingVariant(emptyLists),

  loading: (page, capture) =>
    withPendingReads(page, async () => {
      await resetQueries(page);
      await waitUntilStill(page);
      await capture();
    }),

  async error(page, capture) {
    const json = { code: 'internal', message: 'Something went wrong. Try again.' };
    await interceptReads(page, (route) => route.fulfill({ status: 500, json }));
    await resetQueries(page);
    await waitUntilIdle(page);
    await capture();
  },
};

/** Returns the variants that `selection` names: `all`, or names separated by commas. */
export function selectVariants(selection: string): [string, Variant][] {
  const knownNames = Object.keys(VARIANTS);
  const names = selection === 'all' ? knownNames : selection.split(',');
  if (names.some((name) => !knownNames.includes(name))) {
    throw new Error(`VARIANT is "${selection}"; expected all, or any of ${knownNames.join(',')}`);
  }
  return Object.entries(VARIANTS).filter(([name]) => names.includes(name));
}

/** Prepares the screen that is showing for the next variant. */
export async function resetVariant(page: Page) {
  await resetEnvironment(page);
  await waitUntilIdle(page);
}
