import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  buildMember,
  buildPage,
  createMemoryServer,
  enterText,
  pressButton,
  pressRadio,
  renderScreen,
} from '../../../tests/support';
import type { Member, MemberImport } from '../../api/schema';
import { peopleScreens } from './routes';

const MANAGER = buildMember({
  name: 'Dara Singh',
  role: 'manager',
  report_count: 1,
  manager_id: 'director',
});
const REPORT = buildMember({
  name: 'Ben Kovac',
  manager_id: MANAGER.id,
  phone: '020 7946 0112',
  department_id: 'field',
});

const PREVIEW: MemberImport = {
  is_applied: false,
  created_count: 1,
  updated_count: 0,
  unchanged_count: 0,
  problem_count: 0,
  rows: [
    {
      row_number: 2,
      name: 'Owen Price',
      email: 'owen@acme.test',
      action: 'create',
      changed_columns: [],
    },
  ],
  problems: [],
  ignored_columns: [],
};

function createServer(caller?: Partial<Member>) {
  const server = createMemoryServer(caller);
  server.database.members.push({ ...MANAGER }, { ...REPORT });
  return server;
}

async function renderPreview(changes?: Partial<MemberImport>) {
  const server = createServer({ permissions: ['hr'] });
  server.handle('post', '/member-imports', ({ query }) => ({
    ...PREVIEW,
    ...changes,
    is_applied: !query?.dry_run,
  }));
  await renderScreen(peopleScreens, 'MemberImport', { server });
  await pressButton('Choose a file');
  return server;
}

test('filters the directory by department', async () => {
  const server = createServer();
  server.handle('get', '/departments', () =>
    buildPage([{ id: 'field', name: 'Field service', member_count: 1 }]),
  );
  await renderScreen(peopleScreens, 'Directory', { server });

  await pressRadio('Field service');

  expect(await screen.findByText('Ben Kovac')).toBeOnTheScreen();
  expect(screen.queryByText('Dara Singh')).toBeNull();
});

test('calls a colleague from the directory', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderScreen(peopleScreens, 'Directory', { server: createServer() });

  await pressButton('Call Ben Kovac');

  expect(openUrl).toHaveBeenCalledWith('tel:02079460112');
});

test('requests a level of the tree when it is expanded', async () => {
  const server = createServer({ id: 'director', report_count: 1 });
  await renderScreen(peopleScreens, 'ReportingTree', { server });
  await screen.findByText('Dara Singh');
  expect(server.getRequests('get', '/members')).toHaveLength(2);

  await pressButton('1 report of Dara Singh');

  expect(await screen.findByText('Ben Kovac')).toBeOnTheScreen();
});

test('saves a member’s details with a blank hire date as null', async () => {
  const server = createServer({ permissions: ['hr'] });
  await renderScreen(peopleScreens, 'PersonForm', { server, params: { id: REPORT.id } });

  await enterText('Job title (optional)', 'Engineer');
  await pressButton('Save details');

  await waitFor(() =>
    expect(server.getRequests('patch', '/members/{id}')).toMatchObject([
      { body: { title: 'Engineer', hire_date: null } },
    ]),
  );
});

test('offboards a member to the chosen successor', async () => {
  const server = createServer({ role: 'admin' });
  server.handle('get', '/members/{id}/holdings', () => ({
    report_count: 0,
    approval_count: 0,
    task_count: 3,
    project_count: 0,
    customer_count: 0,
    opportunity_count: 0,
    asset_count: 0,
    shift_count: 0,
    booking_count: 0,
  }));
  server.handle('post', '/members/{id}/offboard', () => ({ ...REPORT, active: false }));
  await renderScreen(peopleScreens, 'Offboarding', { server, params: REPORT });
  await screen.findByText('3 open tasks');

  await pressButton(/^Who takes over/);
  await pressButton(/Dara Singh/);
  await pressButton('Hand over and deactivate');

  await screen.findByText('Handed over and deactivated');
  expect(server.getRequests('post', '/members/{id}/offboard')).toMatchObject([
    { path: { id: REPORT.id }, body: { successor_id: MANAGER.id } },
  ]);
});

test('applies an import only after its preview', async () => {
  const server = await renderPreview();

  await pressButton('Import 1 person');

  expect(await screen.findByText('Import complete')).toBeOnTheScreen();
  expect(server.getRequests('post', '/member-imports').map(({ query }) => query?.dry_run)).toEqual([
    true,
    false,
  ]);
});

test('shows a problem’s row and column, and offers no import', async () => {
  await renderPreview({
    problem_count: 1,
    problems: [{ row_number: 4, column: 'Email', message: 'Enter an address.' }],
  });

  expect(await screen.findByText('Row 4 · Email')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
});
