import { act, screen, waitFor } from '@testing-library/react-native';

import { createDevServices } from '../../../../dev/services';
import type { FakeLocation } from '../../../../dev/services/location';
import {
  buildClockRecord,
  buildPortal,
  buildShift,
  buildSite,
  createMemoryServer,
  enterText,
  getCurrentScreenName,
  pressButton,
  renderScreen,
} from '../../../../tests/support';
import type { ClockType } from '../../../api/schema';
import { applyOffset } from '../../../utils/geo';
import { attendanceScreens } from '../routes';

const SITE = buildSite();
const FAR_POSITION = applyOffset(SITE, { x: 2_000, y: 0 });

interface Scenario {
  type?: ClockType;
  isField?: boolean;
  isGeofenceRequired?: boolean;
  arrange?: (location: FakeLocation) => unknown;
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-21T09:06:30Z') }));

async function renderClock({
  type = 'in',
  isField = false,
  isGeofenceRequired = false,
  arrange,
}: Scenario = {}) {
  const server = createMemoryServer({ is_field: isField });
  server.database.sites.push(SITE);
  server.database.shifts.push(buildShift());
  server.database.rule.require_geofence = isGeofenceRequired;
  const services = createDevServices('http://memory.test', server.adapter);
  await arrange?.(services.location);
  const context = await renderScreen(attendanceScreens, 'Clock', {
    server,
    services,
    params: { type },
  });
  await screen.findByText(SITE.name);
  return {
    ...context,
    getSentRecords: () => server.getRequests('post', '/clock').map(({ body }) => body),
  };
}

const waitForClose = () => waitFor(() => expect(getCurrentScreenName()).toBe('Tabs'));
const denyLocation = (location: FakeLocation) =>
  location.setPermissionAnswers({ foreground: 'blocked' });

test('shows the geofence, the position and the lateness', async () => {
  await renderClock();
  expect(await screen.findByText('Inside Riverside Office')).toBeOnTheScreen();
  expect(screen.getByTestId('map-circle')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your position')).toBeOnTheScreen();
  expect(screen.getByText('6 min late')).toBeOnTheScreen();
});

test.each([
  [true, 'Go to the site to clock in'],
  [false, 'Your record will be marked “Outside site”'],
])('outside the site, with require_geofence %s, it says "%s"', async (isRequired, expected) => {
  await renderClock({
    isGeofenceRequired: isRequired,
    arrange: (location) => location.setPosition(FAR_POSITION),
  });
  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('saves the position and the note, then leads back', async () => {
  const { getSentRecords } = await renderClock();
  await enterText('Note', ' Train delayed ');
  await pressButton('Clock in');
  await waitForClose();
  expect(getSentRecords()).toMatchObject([{ type: 'in', lat: SITE.lat, note: 'Train delayed' }]);
});

test('opened by a link before the Portal has loaded, it offers a member on duty the clock-out', async () => {
  const server = createMemoryServer();
  const { member, organisation } = server.database;
  const last_record = buildClockRecord({ at: '2027-01-21T08:00:00Z' });
  server.handle('get', '/portal', () => buildPortal({ member, organisation, last_record }));

  await renderScreen(attendanceScreens, 'Clock', { server });

  expect(await screen.findByRole('button', { name: 'Clock out' })).toBeOnTheScreen();
});

test('a double tap saves one record', async () => {
  const { server, getSentRecords, runtime } = await renderClock();
  server.hang('post', '/clock');
  await pressButton('Clock in');
  await pressButton('Clock in');
  expect(getSentRecords()).toHaveLength(1);
  expect(runtime.duty.queueStore.getState()[server.database.member.id]?.entries).toHaveLength(1);
});

test('offline, the cached geofence refuses a clock-in outside the site', async () => {
  const { services } = await renderClock({
    isGeofenceRequired: true,
    arrange: (location) => location.setPosition(FAR_POSITION),
  });
  await act(async () => services.network.setOnline(false));
  await pressButton('Clock in');
  expect(await screen.findByText('Outside site')).toBeOnTheScreen();
});

test('a refusal by the server is shown as it is and keeps the note', async () => {
  const { server } = await renderClock();
  server.fail('post', '/clock', 422, { code: 'outside_site', message: 'Outside site' });
  await enterText('Note', 'At the gate');
  await pressButton('Clock in');
  expect(await screen.findByText('Outside site')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('At the gate');
});

test('a clock-out is not refused without a position, although the geofence is required', async () => {
  const { getSentRecords } = await renderClock({
    type: 'out',
    isGeofenceRequired: true,
    arrange: denyLocation,
  });
  await pressButton('Clock out without location');
  await waitForClose();
  expect(getSentRecords()).toMatchObject([{ type: 'out' }]);
});

test('with no fix after 15 seconds the member can clock in without coordinates', async () => {
  const { getSentRecords } = await renderClock({
    arrange: (location) => location.setPosition(null),
  });
  expect(screen.getByText('Finding your location')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(15_000));
  await pressButton('Clock in without location');
  await waitForClose();
  expect(getSentRecords()[0]).not.toHaveProperty('lat');
});

test('leaving during the wait for a fix saves nothing', async () => {
  const { getSentRecords } = await renderClock({
    type: 'out',
    arrange: (location) => location.setPosition(null),
  });
  await pressButton('Clock out');
  await pressButton('Back');
  await act(() => jest.advanceTimersByTimeAsync(20_000));
  expect(getSentRecords()).toEqual([]);
});

test('denied location blocks a clock-in when the geofence is required', async () => {
  const { getSentRecords } = await renderClock({ isGeofenceRequired: true, arrange: denyLocation });
  await pressButton('Clock in');
  expect(await screen.findByText(/location is needed/)).toBeOnTheScreen();
  expect(getSentRecords()).toEqual([]);
});

describe('a field member', () => {
  test('sees the battery warning before any system prompt', async () => {
    const { services } = await renderClock({ isField: true });
    expect(await screen.findByText('Before you share your route')).toBeOnTheScreen();
    expect((await services.location.getAccess()).foreground).toBe('requestable');
  });

  test('is tracked after accepting the warning and both prompts', async () => {
    const { services } = await renderClock({ isField: true });
    for (const name of ['I understand, continue', 'Continue', 'Clock in']) await pressButton(name);
    await waitForClose();
    expect(services.location.isTracking()).toBe(true);
  });

  test('sees the warning once per device', async () => {
    const { runtime } = await renderClock({ isField: true });
    await pressButton('I understand, continue');
    await act(async () => runtime.dispose());
    screen.unmount();

    await renderClock({ isField: true });
    await screen.findByText('Inside Riverside Office');
    expect(screen.queryByText('Before you share your route')).toBeNull();
  });

  test('can decline the warning and clock in with a single fix', async () => {
    const { getSentRecords } = await renderClock({ isField: true });
    await pressButton('Clock in without tracking');
    await waitForClose();
    expect(getSentRecords()).toMatchObject([{ tracking_enabled: false, lat: SITE.lat }]);
  });

  test.each<[string, Scenario['arrange'], string[]]>([
    ['refusing location', denyLocation, []],
    [
      'refusing background location',
      (location) => location.setPermissionAnswers({ background: 'blocked' }),
      ['Continue'],
    ],
    [
      'allowing location once',
      (location) => location.setPermissionAnswers({ background: 'requestable' }),
      ['Continue'],
    ],
    ['allowing approximate location', (location) => location.setAccess({ isPrecise: false }), []],
    ['switching location off', (location) => location.setAccess({ isServiceEnabled: false }), []],
  ])('is offered Settings and can still clock in after %s', async (_name, arrange, buttonNames) => {
    const { getSentRecords } = await renderClock({ isField: true, arrange });
    for (const name of ['I understand, continue', ...buttonNames]) await pressButton(name);
    expect(await screen.findByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();

    await pressButton('Clock in without tracking');
    await waitForClose();
    expect(getSentRecords()).toMatchObject([{ tracking_enabled: false }]);
  });
});
