import type { Page } from '@playwright/test';

import type { ScreenDefinition } from '../support/screenDefinition';
import { pressButton } from '../support/steps';

const CLAIM_FORM = {
  login: 'employee',
  route: 'RequestForm',
  params: { kind: 'expense' },
} as const;

/** Waits for an image that was downloaded with the token. */
const waitForStoredImage = (page: Page, index: number) =>
  page.locator('img[src^="blob:"]').nth(index).waitFor();

export const screens: ScreenDefinition[] = [
  {
    ...CLAIM_FORM,
    name: 'photo-attached',
    async steps(page) {
      await pressButton(page, /^Camera/);
      await waitForStoredImage(page, 0);
    },
    text: 'Photo attached',
  },
  {
    ...CLAIM_FORM,
    name: 'photo-failed',
    async steps(page) {
      await page.evaluate(() => daymarkDev.services.network.setOnline(false));
      await pressButton(page, /^Camera/);
      await page.getByRole('button', { name: 'Remove item' }).scrollIntoViewIfNeeded();
    },
    text: 'Not uploaded',
    isIsolated: true,
  },
  {
    ...CLAIM_FORM,
    name: 'photo-viewer',
    async steps(page) {
      await pressButton(page, /^Camera/);
      await pressButton(page, /^View Receipt/);
      await waitForStoredImage(page, 1);
    },
    text: 'Photo attached',
  },
];
