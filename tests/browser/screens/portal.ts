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
  { name: 'portal-admin', login: 'admin', text: 'Team Map' },
  {
    name: 'portal-tasks',
    login: 'field',
    steps: (page) =>
      page
        .getByRole('heading', { name: 'Announcements' })
        .evaluate((heading) => heading.scrollIntoView()),
    text: 'My tasks',
  },
  { name: 'service-centre', login: 'manager', route: 'ServiceCentre', text: 'Start a request' },
  {
    name: 'service-centre-office',
    login: 'employee',
    route: 'ServiceCentre',
    steps: (page) =>
      page.getByText('People and office').evaluate((heading) => heading.scrollIntoView()),
    text: 'Start a request',
  },
  {
    name: 'service-centre-search',
    login: 'admin',
    route: 'ServiceCentre',
    steps: async (page) => {
      await page.getByLabel('What do you need?').fill('holiday');
      await page.getByText('Work and money').waitFor({ state: 'hidden' });
    },
    text: 'Leave settings',
  },
  { name: 'shortcuts', login: 'field', route: 'Shortcuts', text: 'Save shortcuts' },
  {
    name: 'collaboration-centre',
    login: 'manager',
    route: 'CollaborationCentre',
    text: /^(Tasks due|Mentions|Follow-ups|To approve)$/,
  },
  {
    name: 'search',
    login: 'admin',
    route: 'CollaborationCentre',
    steps: (page) => page.getByLabel('Search people, work, chat').fill('har'),
    text: 'Customers',
  },
  {
    name: 'portal-refused-record',
    login: 'employee',
    steps: refuseClockIn,
    text: 'Request a correction',
    isIsolated: true,
  },
];
