import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { enterText, pressButton, startRuntime } from '../support';
import { setAppState } from '../support/appState';
import { addMember, createEmail, listClockRecords, registerAdmin } from './support/organisation';
import {
  clockInWithTracking,
  createOrganisation,
  getDrawnRoute,
  installAndSignIn,
  installApp,
  joinWithCode,
  setOnline,
  submitClock,
  terminateApp,
  travelFromSite,
  waitForPortal,
} from './support/phone';
import { setTime, TEST_DATE } from './support/server';

async function addFieldMember() {
  return addMember(await registerAdmin(), { is_field: true });
}

test('check 5: moving 500 m on duty draws a route, and clocking out stops tracking', async () => {
  const { services } = await installAndSignIn(await addFieldMember());

  await clockInWithTracking();
  await travelFromSite(services, 500);
  await submitClock('Clock out');
  await pressButton('My Route');

  expect(await screen.findByText('500 m')).toBeOnTheScreen();
  expect(getDrawnRoute().length).toBeGreaterThanOrEqual(5);
  expect(screen.getByText('Finished')).toBeOnTheScreen();
  expect(services.location.isTracking()).toBe(false);
});

test('check 6: without background permission, the clock-in is saved with "Tracking off"', async () => {
  const member = await addFieldMember();
  const { services } = await installAndSignIn(member);
  services.location.setPermissionAnswers({ background: 'blocked' });

  await pressButton('Clock in');
  await pressButton('I understand, continue');
  await pressButton('Continue');
  await pressButton('Clock in without tracking');
  await pressButton('My Route');

  await screen.findByText(/^No route was recorded/);
  expect(screen.getByText('Tracking off')).toBeOnTheScreen();
  expect(await listClockRecords(member)).toMatchObject([{ type: 'in', lat: expect.any(Number) }]);
  expect(services.location.isTracking()).toBe(false);
});

test('locations delivered with no component mounted reach the server', async () => {
  const member = await addFieldMember();
  const phone = await installAndSignIn(member);
  await clockInWithTracking();
  await setAppState('background');
  await terminateApp(phone);

  await startRuntime({ services: phone.services, shouldSignIn: false });
  await travelFromSite(phone.services, 500);

  const route = await member.api.get('/route', { query: { date: TEST_DATE } });
  expect(route.tracking_status).toBe('active');
  expect(route.distance_m).toBeGreaterThanOrEqual(300);
});

describe('from registration to the first route', () => {
  const adminEmail = createEmail();
  const employeeEmail = createEmail();

  async function addSiteAndTemplate() {
    await pressButton('Add a work site');
    await enterText('Name', 'Depot');
    await pressButton('Use my position');
    await screen.findByLabelText('Site pin');
    await pressButton('Save site');

    await pressButton('Admin');
    await pressButton(/Shift templates/);
    await pressButton(/(Add|New).*template/i);
    await enterText('Name', 'Deliveries');
    await pressButton(/^Site,/);
    await pressButton('Depot');
    await pressButton('Save template');
    await screen.findByText('Deliveries');
    await pressButton('Back');
    await pressButton('Back');
  }

  /** Returns the code, as the share sheet receives it. */
  async function inviteFieldEmployee(sharedMessages: string[]) {
    await pressButton('Invite your team');
    await pressButton(/^Reports to,/);
    await pressButton(/Ada Admin/);
    await act(async () => fireEvent(screen.getByLabelText('Field staff'), 'valueChange', true));
    await pressButton('Create invite');
    await pressButton('Share code');
    return sharedMessages[0]?.split('daymark://join/')[1] ?? '';
  }

  async function assignShift() {
    await pressButton('Plan the first week');
    await pressButton(/^Eve Employee, Monday/);
    await pressButton(/Deliveries/);
    await screen.findByLabelText(/^Eve Employee, Monday.*Deliveries/);
  }

  test('a manager sees the route and status of a day worked without signal', async () => {
    let phone = await installApp();
    await createOrganisation('Acme Test', adminEmail);
    await addSiteAndTemplate();
    const code = await inviteFieldEmployee(phone.services.sharedMessages);
    await terminateApp(phone);

    phone = await installApp();
    await joinWithCode(code, employeeEmail);
    await waitForPortal();
    await terminateApp(phone);

    phone = await installAndSignIn({ email: adminEmail });
    await assignShift();
    await terminateApp(phone);

    await setTime('08:58');
    phone = await installAndSignIn({ email: employeeEmail });
    await clockInWithTracking();
    await setAppState('background');
    await setOnline(phone.services, false);
    await travelFromSite(phone.services, 1_500);
    await setTime('17:02');
    await setAppState('active');
    await submitClock('Clock out');
    await screen.findByText(/items will upload when you reconnect/);
    await setOnline(phone.services, true);
    await screen.findByText(/^Worked today/);
    await waitFor(() => expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen());
    await terminateApp(phone);

    await installAndSignIn({ email: adminEmail });
    await pressButton(/^Your team today/);
    await pressButton(/Eve Employee/);
    expect(await screen.findByText('Normal')).toBeOnTheScreen();
    await pressButton('View route');
    expect(await screen.findByText('1.5 km')).toBeOnTheScreen();
    expect(getDrawnRoute().length).toBeGreaterThanOrEqual(15);
  }, 120_000);
});
