import {
  act,
  fireEvent,
  screen,
  waitFor,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';

import {
  buildMember,
  createMemoryServer,
  enterText,
  pressButton,
  renderScreen,
} from '../../../tests/support';
import { portalScreens } from './routes';

test('the service centre finds a module by a synonym', async () => {
  await renderScreen(portalScreens, 'ServiceCentre');

  await enterText('What do you need?', 'vacation');

  await waitForElementToBeRemoved(() => screen.queryByText('Schedule'));
  expect(screen.getByRole('button', { name: 'Leave' })).toBeOnTheScreen();
});

test('the service centre lists only what the member may open', async () => {
  await renderScreen(portalScreens, 'ServiceCentre', {
    server: createMemoryServer({ permissions: ['hr'] }),
  });

  expect(await screen.findByText('Import and export')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Team Map|To pay|Audit log)$/)).toBeNull();
});

test('saves shortcuts in the order that they were chosen', async () => {
  const { server } = await renderScreen(portalScreens, 'Shortcuts');
  await pressButton('Clear');

  for (const name of ['Bookings', 'Leave']) {
    await act(async () => fireEvent.press(screen.getByRole('checkbox', { name })));
  }
  await pressButton('Save shortcuts');

  await waitFor(() => expect(server.database.shortcutKeys).toEqual(['Bookings', 'Leave']));
});

test('a search replaces what needs the member', async () => {
  const server = createMemoryServer();
  server.handle('get', '/attention', () => ({
    approvals: [],
    tasks: [],
    mentions: [],
    follow_ups: [],
    visits: [],
  }));
  server.handle('get', '/search', ({ query }) => ({
    members: [buildMember({ name: `${query.q} Kovac` })],
    requests: [],
    tasks: [],
    customers: [],
    messages: [],
  }));
  await renderScreen(portalScreens, 'CollaborationCentre', { server });
  await screen.findByText('Nothing needs you');

  await enterText('Search people, work, chat', 'Ben');

  expect(await screen.findByText('Ben Kovac')).toBeOnTheScreen();
  expect(screen.queryByText('Nothing needs you')).toBeNull();
});
