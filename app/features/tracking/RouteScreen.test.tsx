import { screen } from '@testing-library/react-native';

import {
  buildClockRecord,
  buildRoute,
  createMemoryServer,
  enterText,
  pressButton,
  renderScreen,
} from '../../../tests/support';
import type { Route } from '../../api/schema';
import { trackingScreens, type TrackingParams } from './routes';

const createPoint = (time: string, index: number) => ({
  at: `2027-01-21T${time}:00Z`,
  lat: 51.5 + index / 500,
  lng: -0.12,
  accuracy_m: 9,
});

const ACTIVE_ROUTE = buildRoute({
  tracking_status: 'active',
  points: ['09:00', '09:05', '09:47', '09:52'].map(createPoint),
  distance_m: 18_400,
  duration_s: 3_600,
  sessions: [
    { id: 'session', started_at: '2027-01-21T09:00:00Z', ended_at: null, distance_m: 18_400 },
  ],
  records: [
    buildClockRecord({
      at: '2027-01-21T09:00:00Z',
      lat: 51.5,
      lng: -0.12,
      site_name: 'Riverside Office',
    }),
  ],
});

const STOP = {
  type: 'stop',
  lat: 51.5,
  lng: -0.12,
  arrived_at: '2027-01-21T09:00:00Z',
  departed_at: '2027-01-21T09:47:00Z',
  duration_s: 2_820,
} as const;

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-21T10:00:00Z') }));

function renderRoute(route: Route, params?: TrackingParams['Route']) {
  const server = createMemoryServer();
  server.handle('get', '/route', () => route);
  return renderScreen(trackingScreens, 'Route', { server, params });
}

test('shows the totals, the status and the timeline', async () => {
  await renderRoute(ACTIVE_ROUTE);
  for (const text of ['My Route', '18.4 km', '1 h', 'Tracking on', '09:00 · Riverside Office']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('draws a gap as a labelled line between two solid ones', async () => {
  await renderRoute(ACTIVE_ROUTE);
  expect(await screen.findByText('42 min gap')).toBeOnTheScreen();
  expect(
    screen.getAllByTestId('map-polyline').map(({ props }) => Boolean(props.strokeDasharray)),
  ).toEqual([false, false, true]);
});

test('a gap inside a stop is listed as part of that stop', async () => {
  await renderRoute({ ...ACTIVE_ROUTE, visits: [{ ...STOP, id: 'stop' }] });
  expect(await screen.findByText('No signal during this stop')).toBeOnTheScreen();
});

test('visits at one position share a marker', async () => {
  await renderRoute({
    ...ACTIVE_ROUTE,
    visits: [
      { ...STOP, id: 'first' },
      { ...STOP, id: 'second' },
    ],
  });
  expect(await screen.findByLabelText(/^Stop 1 and 2/)).toBeOnTheScreen();
});

test.each([
  ['10:07', 1],
  ['10:08', 0],
])('at %s a point of 09:52 gives %i current-position markers', async (time, expectedCount) => {
  jest.setSystemTime(Date.parse(`2027-01-21T${time}:00Z`) - 30_000);
  await renderRoute(ACTIVE_ROUTE);
  await screen.findByText('18.4 km');
  expect(screen.queryAllByLabelText('Current position')).toHaveLength(expectedCount);
});

test('an active route whose last point is old shows "No signal"', async () => {
  jest.setSystemTime(Date.parse('2027-01-21T10:30:00Z'));
  await renderRoute(ACTIVE_ROUTE);
  expect(await screen.findByText('No signal')).toBeOnTheScreen();
});

test('an untracked day shows "Tracking off" and the clock-in position', async () => {
  await renderRoute(buildRoute({ records: ACTIVE_ROUTE.records }));
  expect(await screen.findByText('Tracking off')).toBeOnTheScreen();
  expect(screen.getByLabelText('Clock-in position')).toBeOnTheScreen();
});

test('a day without records has an empty state', async () => {
  await renderRoute(buildRoute());
  expect(await screen.findByText('No route on this day')).toBeOnTheScreen();
});

test('the arrow and the picker load other dates of the same member', async () => {
  const { server } = await renderRoute(ACTIVE_ROUTE, { memberId: 'ben', memberName: 'Ben Kovac' });
  await pressButton('Previous day');
  await pressButton('Choose a date');
  await enterText('Picker value', '2027-01-05');
  await pressButton('Done');
  expect(server.getRequests('get', '/route').map(({ query }) => query)).toEqual(
    ['2027-01-21', '2027-01-20', '2027-01-05'].map((date) => ({ member_id: 'ben', date })),
  );
});

test('a 403 removes a cached route from the map', async () => {
  const { server } = await renderRoute(ACTIVE_ROUTE, { memberId: 'ben' });
  await screen.findByText('18.4 km');
  server.fail('get', '/route', 403);
  await pressButton('Previous day');
  await pressButton('Next day');
  expect(await screen.findByText('Not available')).toBeOnTheScreen();
  expect(screen.queryByTestId('map-polyline')).toBeNull();
});
