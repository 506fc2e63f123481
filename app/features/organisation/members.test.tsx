import { act, fireEvent, screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import {
  buildMember,
  createMemoryServer,
  enterText,
  pressButton,
  pressRadio,
  renderScreen,
} from '../../../tests/support';
import type { Member } from '../../api/schema';
import { organisationScreens } from './routes';

function createServer(...members: Member[]) {
  const server = createMemoryServer({ role: 'admin' });
  server.database.members.push(...members);
  return server;
}

function renderMember(overrides?: Partial<Member>) {
  const member = buildMember({ name: 'Ben Kovac', email: 'ben@acme.test', ...overrides });
  const server = createServer(member, buildMember({ name: 'Dara Singh', role: 'manager' }));
  return renderScreen(organisationScreens, 'Member', { server, params: { memberId: member.id } });
}

test('grants a permission and keeps the other', async () => {
  const { server } = await renderMember({ permissions: ['finance'] });

  const hrSwitch = await screen.findByLabelText('HR');
  await act(async () => fireEvent(hrSwitch, 'valueChange', true));
  await pressButton('Save changes');

  await screen.findByText('Member saved');
  expect(server.getRequests('patch', '/members/{id}')).toMatchObject([
    { body: { permissions: ['finance', 'hr'] } },
  ]);
});

test('shows Not available to a manager and sends no request', async () => {
  const { server } = await renderScreen(organisationScreens, 'Members', {
    server: createMemoryServer({ role: 'manager' }),
  });

  expect(await screen.findByText('Not available')).toBeOnTheScreen();
  expect(server.getRequests('get', '/members')).toEqual([]);
});

test('searches members on the server', async () => {
  await renderScreen(organisationScreens, 'Members', {
    server: createServer(buildMember({ name: 'Ben Kovac' })),
  });
  await screen.findByText('Ana Ortiz');

  await enterText('Search members', 'kovac');

  await waitForElementToBeRemoved(() => screen.queryByText('Ana Ortiz'));
  expect(await screen.findByText('Ben Kovac')).toBeOnTheScreen();
});

test('lists deactivated members separately', async () => {
  await renderScreen(organisationScreens, 'Members', {
    server: createServer(buildMember({ name: 'Ben Kovac', active: false })),
  });

  await pressRadio('Deactivated');

  expect(await screen.findByText('Ben Kovac')).toBeOnTheScreen();
  expect(screen.queryByText('Ana Ortiz')).toBeNull();
});

test('saves the role, manager and field flag together', async () => {
  const { server } = await renderMember();

  await pressRadio('Manager');
  await pressButton(/^Reports to/);
  await pressButton(/Dara Singh/);
  await act(async () => fireEvent(screen.getByLabelText('Field staff'), 'valueChange', true));
  await pressButton('Save changes');

  expect(await screen.findByText('Member saved')).toBeOnTheScreen();
  expect(server.getRequests('patch', '/members/{id}')).toMatchObject([
    { body: { role: 'manager', manager_id: server.database.members[2]?.id, is_field: true } },
  ]);
});

test('does not offer a member as their own manager', async () => {
  await renderMember({ role: 'manager' });

  await pressButton(/^Reports to/);

  expect(await screen.findByRole('button', { name: /Dara Singh/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Ben Kovac/ })).toBeNull();
});

test('shows a refused manager under the field and keeps the choice', async () => {
  const { server } = await renderMember();
  server.fail('patch', '/members/{id}', 422, {
    code: 'invalid',
    message: 'Check the form.',
    fields: { manager_id: 'That would form a loop.' },
  });

  await pressButton(/^Reports to/);
  await pressButton(/Dara Singh/);
  await pressButton('Save changes');

  expect(await screen.findByText('That would form a loop.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Reports to, Dara Singh' })).toBeOnTheScreen();
});

test('closes the admin controls when an admin demotes themselves', async () => {
  const server = createServer();
  await renderScreen(organisationScreens, 'Member', {
    server,
    params: { memberId: server.database.member.id },
  });

  await pressRadio('Employee');
  await pressButton('Save changes');

  expect(await screen.findByText('Not available')).toBeOnTheScreen();
});

test('names the new manager of the reports before deactivating', async () => {
  const { server } = await renderMember({ role: 'manager', manager_name: 'Dara Singh' });

  await pressButton('Deactivate member');

  expect(await screen.findByText(/will report to Dara Singh/)).toBeOnTheScreen();
  expect(server.getRequests('patch', '/members/{id}')).toEqual([]);
});

test.each([
  { active: true, action: 'Deactivate', nextAction: 'Reactivate' },
  { active: false, action: 'Reactivate', nextAction: 'Deactivate' },
])('offers $nextAction after a confirmed $action', async ({ active, action, nextAction }) => {
  await renderMember({ active });

  await pressButton(`${action} member`);
  await pressButton(action);

  expect(await screen.findByRole('button', { name: `${nextAction} member` })).toBeOnTheScreen();
});

test('shares a reset code', async () => {
  const { server, services } = await renderMember();
  server.handle('post', '/members/{id}/reset-code', () => ({
    code: 'R4T7YKWM',
    expires_at: '2027-01-21T10:00:00Z',
  }));

  await pressButton('Reset password');
  await pressButton('Create code');
  await pressButton('Share code');

  expect(services.sharedMessages).toEqual([expect.stringContaining('R4T7YKWM')]);
});

test('shows an empty state when nobody is deactivated', async () => {
  await renderScreen(organisationScreens, 'Members', { server: createServer() });

  await pressRadio('Deactivated');

  expect(await screen.findByText('Nobody is deactivated')).toBeOnTheScreen();
});

test('offers no reactivation for a deleted account', async () => {
  await renderMember({ active: false, email: '' });

  expect(await screen.findByText('Account deleted')).toBeOnTheScreen();
  expect(screen.queryByText('Reactivate member')).not.toBeOnTheScreen();
});

async function renderMemberAsHr() {
  const server = createMemoryServer({ permissions: ['hr'] });
  const member = buildMember({ name: 'Ben Kovac' });
  server.database.members.push(member);
  await renderScreen(organisationScreens, 'Member', { server, params: { memberId: member.id } });
  await screen.findByText('Edit details');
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
