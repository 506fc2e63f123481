import type { Page } from '@playwright/test';

import type { Portal } from '../../../app/api/schema';
import type { ScreenDefinition } from '../support/screenDefinition';

const pressButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).last().click();

function allowTracking(page: Page) {
  return page.evaluate(() => {
    daymarkDev.services.location.setAccess({ foreground: 'granted', background: 'granted' });
    daymarkDev.runtime.preferencesStore.setState({ hasAcknowledgedBatteryWarning: true });
  });
}

/** Applies `changes` to the Portal's response, as if the member had not clocked in yet. */
function showBeforeClockIn(page: Page, changes: Partial<Portal> = {}) {
  return page.route('**/portal', async (route) => {
    const portal: Portal = await (await route.fetch()).json();
    await route.fulfill({ json: { ...portal, last_record: undefined, ...changes } });
  });
}

/** Opens the Clock screen with the phone `offsetDegrees` north of the shift's site. */
async function openClock(page: Page, offsetDegrees = 0.0003) {
  await page.getByRole('button', { name: 'Clock in' }).waitFor();
  await page.evaluate(async (offset) => {
    const portal = daymarkDev.runtime.queryClient.getQueryData<Portal>(['portal']);
    const site =
      portal?.sites.find(({ name }) => name === portal.today.shift?.site_name) ?? portal?.sites[0];
    if (site)
      await daymarkDev.services.location.setPosition({ lat: site.lat + offset, lng: site.lng });
  }, offsetDegrees);
  await pressButton(page, 'Clock in');
}

const REQUIRED_GEOFENCE = {
  late_grace_min: 5,
  early_grace_min: 5,
  require_geofence: true,
  exempt_field_members: false,
};

export const screens: ScreenDefinition[] = [
  { name: 'portal-manager', login: 'manager', route: 'Portal', text: 'Your team today' },
  { name: 'portal-before-shift', login: 'employee', text: /^Starts in/ },
  {
    name: 'portal-new-organisation',
    login: 'admin',
    arrange: (page) =>
      showBeforeClockIn(page, {
        shifts: [],
        team: undefined,
        setup: { has_site: false, has_team: false, has_shift: false },
      }),
    text: 'No shift today',
    isIsolated: true,
  },
  {
    name: 'portal-on-duty-offline',
    login: 'field',
    arrange: (page) => Promise.all([allowTracking(page), showBeforeClockIn(page)]),
    steps: async (page) => {
      await openClock(page);
      await page.getByText(/^Inside/).waitFor();
      await page.evaluate(() => daymarkDev.services.network.setOnline(false));
      await pressButton(page, 'Clock in');
    },
    text: 'Sharing route',
    isIsolated: true,
  },
  {
    name: 'clock',
    login: 'employee',
    arrange: showBeforeClockIn,
    steps: openClock,
    text: /^Inside/,
    isIsolated: true,
  },
  {
    name: 'clock-outside-site',
    login: 'employee',
    arrange: (page) => showBeforeClockIn(page, { rule: REQUIRED_GEOFENCE }),
    steps: async (page) => {
      await openClock(page, 0.018);
      await page.getByText('Go to the site to clock in').waitFor();
      await pressButton(page, 'Clock in');
    },
    text: 'Outside site',
    isIsolated: true,
  },
  {
    name: 'clock-out-without-location',
    login: 'manager',
    arrange: (page) =>
      page.evaluate(() => daymarkDev.services.location.setAccess({ foreground: 'blocked' })),
    route: 'Clock',
    text: 'Clock out without location',
    isIsolated: true,
  },
  {
    name: 'clock-battery-warning',
    login: 'field',
    route: 'Clock',
    params: { type: 'in' },
    text: 'Before you share your route',
    isIsolated: true,
  },
  {
    name: 'clock-background-permission',
    login: 'field',
    arrange: showBeforeClockIn,
    steps: async (page) => {
      await openClock(page);
      await pressButton(page, 'I understand, continue');
    },
    text: 'Allow location all the time',
    isIsolated: true,
  },
  {
    name: 'route',
    login: 'field',
    route: 'Route',
    params: { date: '2027-01-12' },
    text: 'Distance',
  },
  {
    name: 'route-empty',
    login: 'field',
    route: 'Route',
    params: { date: '2026-06-01' },
    text: 'No route on this day',
  },
  { name: 'route-today', login: 'field', route: 'Route', text: 'Latest position' },
  { name: 'team-map', login: 'manager', route: 'TeamMap', text: /^On duty \d/ },
];
