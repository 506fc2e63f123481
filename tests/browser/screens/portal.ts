import type { Page } from '@playwright/test';

import type { ScreenDefinition } from '../support/screenDefinition';

/** Queues a clock-in offline, and answers its upload with a refusal. */
async function refuseClockIn(page: Page) {
  await page.evaluate(async () => {
    const { runtime, services } = daymarkDev;
    services.network.setOnline(false);
    await runtime.duty.submitClockRecord({ type: 'in', fix: null, note: '' });
  });
  await page.route('**/clock', (route) =>
    route.fulfill({ status: 422, json: { code: 'outside_site', message: 'Outside site' } }),
  );
  await page.evaluate(() => daymarkDev.services.network.setOnline(true));
}

export const screens: ScreenDefinition[] = [
  { name: 'portal-admin', login: 'admin', text: 'Timesheets' },
  {
    name: 'portal-refused-record',
    login: 'employee',
    steps: refuseClockIn,
    text: 'Request a correction',
    isIsolated: true,
  },
];
