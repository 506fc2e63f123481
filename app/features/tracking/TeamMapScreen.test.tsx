import { act, screen } from '@testing-library/react-native';

import {
  buildPage,
  createMemoryServer,
  enterText,
  pressButton,
  pressRadio,
  renderScreen,
} from '../../../tests/support';
import type { LocationStatus, Role, TeamLocation } from '../../api/schema';
import { trackingScreens } from './routes';

function createMember(
  name: string,
  status: LocationStatus,
  time?: string,
  lat = 51.5,
): TeamLocation {
  const point = time ? { at: `2027-01-21T${time}:00Z`, lat, lng: -0.12, accuracy_m: 9 } : null;
  return { member_id: name, name, is_field: true, status, point };
}

const TEAM = [
  createMember('Ben Kovac', 'on_duty', '09:59'),
  createMember('Eli Marsh', 'no_signal', '09:18', 51.55),
  createMember('Zoë Haddad', 'off_duty'),
];

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-21T10:00:00Z') }));

function renderTeamMap(team: TeamLocation[], role: Role = 'manager') {
  const server = createMemoryServer({ role });
  server.handle('get', '/team/locations', () => buildPage(team));
  return renderScreen(trackingScreens, 'TeamMap', { server });
}

test('is not available to an employee and requests nothing', async () => {
  const { server } = await renderTeamMap(TEAM, 'employee');
  expect(screen.getByText('Not available')).toBeOnTheScreen();
  expect(server.getRequests('get', '/team/locations')).toEqual([]);
});

test('shows a marker and the age of each point', async () => {
  await renderTeamMap(TEAM);
  expect(await screen.findByText('Updated 1 min ago')).toBeOnTheScreen();
  expect(screen.getByText('Last seen 42 min ago')).toBeOnTheScreen();
  expect(screen.getAllByTestId('map-marker-avatar')).toHaveLength(2);
});

test('a cached point older than 15 minutes is not shown as current', async () => {
  await renderTeamMap([createMember('Ben Kovac', 'on_duty', '09:40')]);
  expect(await screen.findByText('Last seen 20 min ago')).toBeOnTheScreen();
  expect(screen.getByText('No signal')).toBeOnTheScreen();
});

test('a filter narrows the list and the map', async () => {
  await renderTeamMap(TEAM);
  await pressRadio('No signal 1');
  expect(screen.queryByText('Ben Kovac')).toBeNull();
  expect(screen.getAllByTestId('map-marker-avatar')).toHaveLength(1);
});

test('search ignores case and accents', async () => {
  await renderTeamMap(TEAM);
  await screen.findByText('Ben Kovac');
  await pressButton('Search');
  await enterText('Search your team', 'zoe');
  await act(() => jest.advanceTimersByTimeAsync(500));
  expect(screen.queryByText('Ben Kovac')).toBeNull();
  expect(screen.getByText('Zoë Haddad')).toBeOnTheScreen();
});

test('overlapping members share a cluster that lists them', async () => {
  await renderTeamMap([...TEAM, createMember('Dara Singh', 'on_duty', '09:58')]);
  await pressButton('2 members');
  expect(screen.getByText('2 members here')).toBeOnTheScreen();
  expect(screen.queryByText('Eli Marsh')).toBeNull();
});

test('a marker opens the route of its member', async () => {
  const { server } = await renderTeamMap(TEAM);
  await pressButton('Eli Marsh, 42 min ago');
  expect(server.getRequests('get', '/route')).toMatchObject([
    { query: { member_id: 'Eli Marsh' } },
  ]);
});

test('a team of 200 mounts at most 60 rows', async () => {
  await renderTeamMap(
    Array.from({ length: 200 }, (_, index) => createMember(`Member ${index}`, 'off_duty')),
  );
  expect((await screen.findAllByText('Not clocked in')).length).toBeLessThanOrEqual(60);
});
