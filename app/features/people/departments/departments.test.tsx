import { act, screen } from '@testing-library/react-native';

import {
  buildMember,
  createMemoryServer,
  enterText,
  getCurrentScreenName,
  pressButton,
  renderScreen,
} from '../../../../tests/support';
import type { Member } from '../../../api/schema';
import { peopleScreens } from '../routes';

const DEPARTMENT = { id: 'field', name: 'Field service', member_count: 1 };

function createServer() {
  const server = createMemoryServer({ permissions: ['hr'] });
  server.database.members.push(
    buildMember({ name: 'Ben Kovac', department_id: DEPARTMENT.id }),
    buildMember({ name: 'Dara Singh' }),
  );
  return server;
}

const renderDepartment = (server = createServer()) =>
  renderScreen(peopleScreens, 'Department', { server, params: { department: DEPARTMENT } });

test('opens a department once it is created', async () => {
  const server = createServer();
  server.handle('post', '/departments', ({ body }) => ({ ...DEPARTMENT, ...body }));
  await renderScreen(peopleScreens, 'Departments', { server });

  await pressButton('Add a department');
  await enterText('Name', 'Workshop');
  await pressButton('Add department');

  expect(await screen.findByText('Nobody here yet')).toBeOnTheScreen();
  expect(screen.getByText('Workshop')).toBeOnTheScreen();
});

test('adds a member', async () => {
  await renderDepartment();

  await pressButton('Add people');
  await pressButton(/^Dara Singh/);
  await pressButton('Done');

  expect(await screen.findByRole('button', { name: 'Remove Dara Singh' })).toBeOnTheScreen();
});

test('adds a second member while the first request is pending', async () => {
  const server = createServer();
  server.database.members.push(buildMember({ name: 'Eli Stone' }));
  let sendResponse: (member: Member) => void;
  const response = new Promise<Member>((resolve) => (sendResponse = resolve));
  server.handle('patch', '/members/{id}', () => response);
  await renderDepartment(server);

  await pressButton('Add people');
  await pressButton(/^Dara Singh/);
  await pressButton(/^Eli Stone/);

  expect(server.getRequests('patch', '/members/{id}')).toHaveLength(2);
  await act(async () => sendResponse(buildMember()));
});

test('removes a member after a confirmation', async () => {
  await renderDepartment();

  await pressButton('Remove Ben Kovac');
  await pressButton('Remove');

  expect(await screen.findByText('Nobody here yet')).toBeOnTheScreen();
});

test('closes an archived department', async () => {
  const server = createServer();
  server.handle('delete', '/departments/{id}', () => undefined);
  await renderDepartment(server);

  await pressButton('Archive department');
  await pressButton('Archive');

  await screen.findByText('Department archived');
  expect(getCurrentScreenName()).toBe('Tabs');
});
