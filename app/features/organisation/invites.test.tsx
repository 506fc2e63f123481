import { screen, waitFor } from '@testing-library/react-native';

import {
  buildInvite,
  createMemoryServer,
  enterText,
  pressButton,
  pressRadio,
  renderScreen,
} from '../../../tests/support';
import { organisationScreens } from './routes';

const renderInviteForm = (server = createMemoryServer({ role: 'admin' })) =>
  renderScreen(organisationScreens, 'InviteForm', { server });

test('creates an invite without the empty optional fields', async () => {
  const { server } = await renderInviteForm();

  await pressRadio('Manager');
  await pressButton('Create invite');

  expect(await screen.findByText('K7QM4XPD')).toBeOnTheScreen();
  expect(server.getRequests('post', '/invites')[0]?.body).toEqual({
    id: expect.any(String),
    role: 'manager',
    is_field: false,
  });
});

test('shares the code with its link', async () => {
  const { services } = await renderInviteForm();

  await pressButton('Create invite');
  await pressButton('Share code');

  expect(services.sharedMessages).toEqual([expect.stringContaining('daymark://join/K7QM4XPD')]);
});

test('refuses an invalid email', async () => {
  const { server } = await renderInviteForm();

  await enterText('Email (optional)', 'ben.acme.test');
  await pressButton('Create invite');

  expect(await screen.findByText('Enter a valid email address')).toBeOnTheScreen();
  expect(server.getRequests('post', '/invites')).toEqual([]);
});

test('has no email field when the server cannot send mail', async () => {
  const server = createMemoryServer({ role: 'admin' });
  server.handle('get', '/server-info', () => ({ email_enabled: false }));
  const { runtime } = await renderInviteForm(server);

  await waitFor(() => expect(runtime.queryClient.getQueryData(['server-info'])).toBeDefined());

  expect(screen.queryByLabelText('Email (optional)')).toBeNull();
});

test('removes a revoked invite from the list', async () => {
  const server = createMemoryServer({ role: 'admin' });
  server.database.invites.push(buildInvite());
  await renderScreen(organisationScreens, 'Invites', { server });

  await pressButton(/K7QM4XPD/);
  await pressButton('Revoke invite');
  await pressButton('Revoke');

  expect(await screen.findByText('No open invites')).toBeOnTheScreen();
});

test.each([
  { code: 'subscription_expired', message: 'The subscription has ended.' },
  { code: 'seat_limit', message: 'All 25 seats are taken.' },
])('shows the reason of a 403 $code', async (body) => {
  const server = createMemoryServer({ role: 'admin' });
  server.fail('post', '/invites', 403, body);
  await renderInviteForm(server);

  await pressButton('Create invite');

  expect(await screen.findByText(body.message)).toBeOnTheScreen();
});

test('copies the code', async () => {
  const { services } = await renderInviteForm();

  await pressButton('Create invite');
  await pressButton('Copy code');

  expect(services.copiedTexts).toEqual(['K7QM4XPD']);
});

test('HR lists invites but cannot create an open code', async () => {
  const server = createMemoryServer({ permissions: ['hr'] });
  server.database.invites.push(buildInvite({ member_name: 'Fay Field' }));
  await renderScreen(organisationScreens, 'Invites', { server });

  expect(await screen.findByText('Fay Field')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Invite someone' })).toBeNull();
});

test('searches invites on the server', async () => {
  const server = createMemoryServer({ role: 'admin' });
  await renderScreen(organisationScreens, 'Invites', { server });

  await enterText('Search by name or email', 'fay');

  await waitFor(() =>
    expect(server.getRequests('get', '/invites').at(-1)?.query).toEqual({ q: 'fay' }),
  );
});
