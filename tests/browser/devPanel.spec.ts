import { expect } from '@playwright/test';

import { test } from './support/fixtures';

test('the dev panel opens and switches the network', async ({ sharedPage: page }) => {
  await page.evaluate(() => daymarkDev.setPanelVisible(true));
  const isOnline = () => page.evaluate(() => daymarkDev.services.network.isOnline());

  try {
    await page.getByRole('button', { name: 'Open the dev panel' }).click();
    await page.getByRole('switch', { name: 'Online' }).click();

    await expect.poll(isOnline).toBe(false);
  } finally {
    // The next test shares this page.
    await page.evaluate(() => {
      daymarkDev.services.network.setOnline(true);
      daymarkDev.setPanelVisible(false);
    });
  }
});
