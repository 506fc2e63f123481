import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildMember,
  buildPage,
  createMemoryServer,
  fillForm,
  pressButton,
  pressRadio,
  renderScreen,
} from '../../../tests/support';
import { organisationScreens } from './routes';

const createServer = () => createMemoryServer({ role: 'admin' });

async function renderMemberAsHr() {
  const server = createMemoryServer({ permissions: ['hr'] });
  const member = buildMember({ name: 'Ben Kovac' });
  server.database.members.push(member);
  await renderScreen(organisationScreens, 'Member', { server, params: { memberId: member.id } });
  await screen.findByText('Edit details');
  return server;
}

async function deleteOrganisation(name: string) {
  const server = createServer();
  server.handle('post', '/organisation/delete', () => undefined);
  await renderScreen(organisationScreens, 'DeleteOrganisation', { server });
  await fillForm({ 'Organisation name': name, 'Your password': 'password' });
  await pressButton('Delete for everyone');
  return server;
}

test('HR gets no access, route or account controls', async () => {
  await renderMemberAsHr();

  expect(
    screen.queryByText(/^(Role|Reports to|Extra access|Route|Reset password|Deactivate member)$/),
  ).toBeNull();
});

test('HR sends only the field flag', async () => {
  const server = await renderMemberAsHr();

  await act(async () => fireEvent(screen.getByLabelText('Field staff'), 'valueChange', true));
  await pressButton('Save changes');

  await screen.findByText('Member saved');
  expect(server.getRequests('patch', '/members/{id}')[0]?.body).toEqual({ is_field: true });
});

test.each([
  { code: 'subscription_expired', message: 'The subscription has ended.' },
  { code: 'seat_limit', message: 'All 25 seats are taken.' },
])('shows the reason of a 403 $code', async (body) => {
  const server = createServer();
  server.fail('post', '/invites', 403, body);
  await renderScreen(organisationScreens, 'InviteForm', { server });

  await pressButton('Create invite');

  expect(await screen.findByText(body.message)).toBeOnTheScreen();
});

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
