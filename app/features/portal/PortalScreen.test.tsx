import { act, screen } from '@testing-library/react-native';

import { createDevServices } from '../../../dev/services';
import {
  buildAttendanceDay,
  buildClockRecord,
  buildPortal,
  buildShift,
  createMemoryServer,
  pressButton,
  renderTab,
} from '../../../tests/support';
import type { Member, Portal } from '../../api/schema';
import * as textModule from '../../components/Text';
import { navigationRef } from '../../navigation/NavigationRoot';
import { attendanceScreens } from '../attendance/routes';
import { PortalScreen } from './PortalScreen';

const TEAM = {
  member_count: 7,
  in_count: 3,
  late_count: 0,
  absent_count: 0,
  leave_count: 4,
  leave_names: ['Ben', 'Cy', 'Dara'],
};

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-21T08:48:00Z') }));

async function renderPortal(changes: Partial<Portal> = {}, memberChanges?: Partial<Member>) {
  const server = createMemoryServer(memberChanges);
  const { member, organisation } = server.database;
  server.handle('get', '/portal', () => buildPortal({ member, organisation, ...changes }));
  const screens = { ...attendanceScreens, RequestForm: () => null };
  const adapter = jest.fn(server.adapter);
  const services = createDevServices('http://memory.test', adapter);
  const context = await renderTab(PortalScreen, screens, { server, services });
  await screen.findByText('Attendance');
  return { ...context, adapter };
}

async function renderWithQueuedClockIn() {
  const context = await renderPortal();
  await act(async () => {
    context.services.network.setOnline(false);
    await context.runtime.duty.submitClockRecord({ type: 'in', fix: null, note: '' });
  });
  return context;
}

async function renderWithRefusedClockIn() {
  const { server, services } = await renderWithQueuedClockIn();
  server.fail('post', '/clock', 422, { code: 'outside_site', message: 'Outside site' });
  await act(async () => services.network.setOnline(true));
}

test('shows the empty states', async () => {
  await renderPortal();
  expect(screen.getByText('No shift today')).toBeOnTheScreen();
  expect(screen.getByText('Nothing pending')).toBeOnTheScreen();
});

test('opens with one request, also for a manager with members on leave', async () => {
  const { adapter } = await renderPortal({ team: TEAM }, { role: 'manager' });
  expect(adapter.mock.calls.map(([{ url }]) => url)).toEqual(['/portal']);
});

test('after a restart it shows the cached shift while its request is pending', async () => {
  const { server, services, runtime } = await renderPortal({ shifts: [buildShift()] });
  await act(() => jest.advanceTimersByTimeAsync(1_000));
  screen.unmount();
  runtime.dispose();
  server.hang('get', '/portal');

  await renderTab(PortalScreen, {}, { server, services, shouldSignIn: false });

  expect(screen.getByText('09:00 – 18:00')).toBeOnTheScreen();
});

test('shows the shift, its site and the time until it starts', async () => {
  await renderPortal({ shifts: [buildShift({ site_name: 'Riverside Office' })] });
  for (const text of ['09:00 – 18:00', 'Riverside Office', 'Starts in 12 min']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test.each([
  ['an office', false],
  ['a field', true],
])('%s member with location access clocks in with two taps', async (_name, isField) => {
  const { server, services, runtime } = await renderPortal({}, { is_field: isField });
  services.location.setAccess({ foreground: 'granted', background: 'granted' });
  await act(async () => runtime.preferencesStore.setState({ hasAcknowledgedBatteryWarning: true }));

  await pressButton('Clock in');
  await screen.findByText('Location found');
  await pressButton('Clock in');

  expect(server.getRequests('post', '/clock')).toMatchObject([{ body: { type: 'in' } }]);
});

test('a tick of the on-duty timer renders only its own text', async () => {
  await renderPortal({ last_record: buildClockRecord({ at: '2027-01-21T05:06:00Z' }) });
  await act(() => jest.advanceTimersByTimeAsync(1_000));
  const renderText = jest.spyOn(textModule, 'Text');

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(renderText.mock.calls.map(([{ children }]) => children)).toEqual(['3 h 43 min']);
});

test('approved leave replaces the shift that it covers', async () => {
  await renderPortal({ shifts: [buildShift()], today: buildAttendanceDay({ status: 'leave' }) });
  expect(screen.getByText('On leave')).toBeOnTheScreen();
  expect(screen.queryByText(/^Starts in/)).toBeNull();
});

test('a clock-in of 20 hours ago offers both buttons', async () => {
  await renderPortal({ last_record: buildClockRecord({ at: '2027-01-20T12:48:00Z' }) });
  expect(screen.getAllByRole('button', { name: /^Clock (in|out)$/ })).toHaveLength(2);
});

test('after a clock-out it shows the time worked', async () => {
  const clockOut = buildClockRecord({ type: 'out', at: '2027-01-21T08:30:00Z' });
  await renderPortal({ last_record: clockOut, today: buildAttendanceDay({ worked_min: 488 }) });
  expect(screen.getByText('8 h 08 min')).toBeOnTheScreen();
});

test('a queued clock-in shows as on duty, with the waiting count', async () => {
  await renderWithQueuedClockIn();
  expect(screen.getByText('On duty since 08:48')).toBeOnTheScreen();
  expect(screen.getByText('Offline · 1 item will upload when you reconnect')).toBeOnTheScreen();
});

test('a queued record that the server refuses shows the reason', async () => {
  await renderWithRefusedClockIn();
  expect(await screen.findByText('21 Jan, 08:48 · Outside site')).toBeOnTheScreen();
});

test('a refused record can be dismissed', async () => {
  await renderWithRefusedClockIn();
  await pressButton('Dismiss');
  expect(screen.queryByText(/wasn’t accepted/)).toBeNull();
});

test('a refused record opens a prefilled correction', async () => {
  await renderWithRefusedClockIn();

  await pressButton('Request a correction');

  expect(navigationRef.getCurrentRoute()?.params).toEqual({
    kind: 'correction',
    initialData: { date: '2027-01-21', clock_in_at: expect.stringContaining('2027-01-21T08:48') },
  });
});

test('an untracked field member on duty can turn tracking on', async () => {
  const { runtime } = await renderPortal({}, { is_field: true });
  await act(() => runtime.duty.submitClockRecord({ type: 'in', fix: null, note: '' }));
  await pressButton('Turn on tracking');
  await pressButton('I understand, continue');
  await pressButton('Continue');
  expect(await screen.findByText('Sharing route')).toBeOnTheScreen();
});

test('the member can clock in when the Portal fails to load', async () => {
  const server = createMemoryServer();
  server.timeOut('get', '/portal');
  await renderTab(PortalScreen, attendanceScreens, { server });
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Clock in' })).toBeOnTheScreen();
});

test('a new admin sees the set-up progress', async () => {
  await renderPortal(
    { setup: { has_site: true, has_team: false, has_shift: false } },
    { role: 'admin' },
  );
  expect(screen.getByText('2 of 4')).toBeOnTheScreen();
});

test('an employee has no team or admin shortcut', async () => {
  await renderPortal();
  expect(screen.queryByRole('button', { name: /Team|Admin|Timesheets|To pay/ })).toBeNull();
});

test.each<[string, Partial<Portal>]>([
  ['3 to approve', { pending_approval_count: 3 }],
  ['Inbox, 5 unread', { unread_notification_count: 5 }],
  ['5 unread', { unread_chat_count: 5 }],
])('shows the count "%s"', async (name, counts) => {
  await renderPortal(counts);
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('shows "Nothing pending" beside unread chat messages', async () => {
  await renderPortal({ unread_chat_count: 5 });
  expect(screen.getByText('Nothing pending')).toBeOnTheScreen();
});

test('shows the chosen shortcuts, without those that the member may not open', async () => {
  await renderPortal({ shortcut_keys: ['Bookings', 'AuditLog', 'Retired', 'Attendance'] });
  expect(screen.getByRole('button', { name: 'Bookings' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Audit log|Schedule/ })).toBeNull();
});

test('says that the organisation is read-only, and still offers the clock', async () => {
  await renderPortal({ is_read_only: true });
  expect(screen.getByText(/subscription has ended/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Clock in' })).toBeEnabled();
});

test('the team card names those on leave', async () => {
  await renderPortal({ team: TEAM }, { role: 'manager' });
  expect(screen.getByText('On leave: Ben, Cy, Dara and 1 other')).toBeOnTheScreen();
});

test('a role change in the response updates the shortcuts', async () => {
  const { server, runtime } = await renderPortal();
  server.database.member.role = 'manager';
  await act(() => runtime.queryClient.refetchQueries());
  expect(await screen.findByRole('button', { name: 'Team Map' })).toBeOnTheScreen();
});
