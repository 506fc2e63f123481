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
import type { Member } from '../../api/schema';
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

function createServer(caller?: Partial<Member>) {
  const server = createMemoryServer(caller);
  server.database.members.push({ ...MANAGER }, { ...REPORT });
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

test('the reporting tree opens on the team of an employee’s manager', async () => {
  const server = createServer({ manager_id: MANAGER.id });
  await renderScreen(peopleScreens, 'ReportingTree', { server });

  expect(await screen.findByText('Ben Kovac')).toBeOnTheScreen();
  expect(await screen.findByText('1 direct report')).toBeOnTheScreen();
});

test('the reporting tree moves down to a report’s team', async () => {
  const server = createServer({ id: 'director', report_count: 1 });
  await renderScreen(peopleScreens, 'ReportingTree', { server });

  await pressButton('1 report of Dara Singh');

  expect(await screen.findByText('Ben Kovac')).toBeOnTheScreen();
});

test('the reporting tree moves up to the members without a manager', async () => {
  const server = createServer({ id: 'director', report_count: 1 });
  await renderScreen(peopleScreens, 'ReportingTree', { server });

  await pressButton(/^Top level/);

  expect(await screen.findByRole('button', { name: '1 report of Ana Ortiz' })).toBeOnTheScreen();
});

test('a profile lists 5 of 200 direct reports', async () => {
  const server = createMemoryServer({ report_count: 200 });
  const { id } = server.database.member;
  server.database.members.push(
    ...Array.from({ length: 200 }, () => buildMember({ name: 'Report', manager_id: id })),
  );
  await renderScreen(peopleScreens, 'Person', { server, params: { id } });

  expect(await screen.findAllByText('Report')).toHaveLength(5);
  expect(screen.getByRole('button', { name: 'See all 200' })).toBeOnTheScreen();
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
