import { screen, waitFor } from '@testing-library/react-native';

import {
  enterText,
  getCurrentScreenName,
  buildPage,
  createMemoryServer,
  fillForm,
  pressButton,
  pressRadio,
  renderScreen,
} from '../../../tests/support';
import { ApiError } from '../../api/ApiError';
import { organisationScreens } from './routes';

const createServer = () => createMemoryServer({ role: 'admin' });

async function deleteOrganisation(name: string) {
  const server = createServer();
  server.handle('post', '/organisation/delete', () => undefined);
  await renderScreen(organisationScreens, 'DeleteOrganisation', { server });
  await fillForm({ 'Organisation name': name, 'Your password': 'password' });
  await pressButton('Delete for everyone');
  return server;
}

test('filters the audit log on the server', async () => {
  const server = createServer();
  server.handle('get', '/audit-entries', () => buildPage([]));
  await renderScreen(organisationScreens, 'AuditLog', { server });

  await pressRadio('Payments');

  await waitFor(() =>
    expect(server.getRequests('get', '/audit-entries').at(-1)?.query).toEqual({
      category: 'payments',
    }),
  );
});

test('does not delete the organisation when the name differs', async () => {
  const server = await deleteOrganisation('Acne');

  expect(await screen.findByText('Enter the name exactly as shown')).toBeOnTheScreen();
  expect(server.getRequests('post', '/organisation/delete')).toEqual([]);
});

test('signs out after deleting the organisation', async () => {
  await deleteOrganisation('Acme');

  expect(await screen.findByText('Signed out')).toBeOnTheScreen();
});

test('opens a section from the Admin screen', async () => {
  await renderScreen(organisationScreens, 'Admin', { server: createServer() });

  await pressButton(/^Members/);

  expect(getCurrentScreenName()).toBe('Members');
});

test('the Admin screen shows a member with finance only their own rows', async () => {
  await renderScreen(organisationScreens, 'Admin', {
    server: createMemoryServer({ permissions: ['finance'] }),
  });

  expect(await screen.findByText('To pay')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Members|Leave settings|Model centre)$/)).not.toBeOnTheScreen();
});

test('stores the saved organisation in the session', async () => {
  const { runtime } = await renderScreen(organisationScreens, 'Organisation', {
    server: createServer(),
  });

  await enterText('Name', 'Acme Field');
  await pressButton('Save organisation');

  await waitFor(() =>
    expect(runtime.sessionStore.getState().organisation?.name).toBe('Acme Field'),
  );
});

test.each([
  [new Error('No space left on device'), /stopped before it finished/],
  [new ApiError('forbidden', 403), /Only an admin/],
  [new ApiError('server', 500), /couldn’t prepare the export/],
])('explains an export that fails with %s', async (error, expectedMessage) => {
  const { services } = await renderScreen(organisationScreens, 'OrganisationData', {
    server: createServer(),
  });
  jest.spyOn(services.share, 'shareRemoteFile').mockRejectedValue(error);

  await pressButton('Export all data');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
