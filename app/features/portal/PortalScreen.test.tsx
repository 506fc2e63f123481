import { act, screen } from '@testing-library/react-native';

import {
  buildAttendanceDay,
  buildClockRecord,
  buildPage,
  buildPortal,
  buildShift,
  createMemoryServer,
  getCurrentScreenName,
  pressButton,
  renderTab,
} from '../../../tests/support';
import type { Member, Portal } from '../../api/schema';
import { navigationRef } from '../../navigation/NavigationRoot';
import { trackingScreens } from '../tracking/routes';
import * as onDutyCard from './components/OnDutyCard';
import { createCorrectionData } from './correctionData';
import { PortalScreen } from './PortalScreen';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-21T08:48:00Z') }));

async function renderPortal(changes: Partial<Portal> = {}, memberChanges?: Partial<Member>) {
  const server = createMemoryServer(memberChanges);
  const { member, organisation } = server.database;
  server.handle('get', '/portal', () => buildPortal({ member, organisation, ...changes }));
  const screens = { ...trackingScreens, RequestForm: () => null };
  const context = await renderTab(PortalScreen, screens, { server });
  await screen.findByText('Attendance');
  return context;
}

async function renderWithQueuedClockIn() {
  const context = await renderPortal();
  await act(async () => {
    context.services.network.setOnline(false);
    await context.runtime.duty.submitClockRecord({ type: 'in', fix: null, note: '' });
  });
  return context;
}

test('opens with one request and shows the empty states', async () => {
  const { server } = await renderPortal();
  expect(screen.getByText('No shift today')).toBeOnTheScreen();
  expect(screen.getByText('Nothing pending')).toBeOnTheScreen();
  expect(server.getRequests('get', '/portal')).toHaveLength(1);
});

test('shows the shift, its site and the time until it starts', async () => {
  await renderPortal({ shifts: [buildShift({ site_name: 'Riverside Office' })] });
  for (const text of ['09:00 – 18:00', 'Riverside Office', 'Starts in 12 min']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('the clock button opens the Clock screen', async () => {
  await renderPortal();
  await pressButton('Clock in');
  expect(getCurrentScreenName()).toBe('Clock');
});

test('the on-duty timer ticks without rendering its card', async () => {
  const renderCard = jest.spyOn(onDutyCard, 'OnDutyCard');
  await renderPortal({ last_record: buildClockRecord({ at: '2027-01-21T05:06:00Z' }) });
  expect(screen.getByText('3 h 42 min')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(1_000));
  const renderCount = renderCard.mock.calls.length;

  await act(() => jest.advanceTimersByTimeAsync(120_000));
  expect(screen.getByText('3 h 44 min')).toBeOnTheScreen();
  expect(renderCount).toBeGreaterThan(0);
  expect(renderCard).toHaveBeenCalledTimes(renderCount);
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

test('a queued record that the server refuses shows until it is dismissed', async () => {
  const { server, services } = await renderWithQueuedClockIn();
  server.fail('post', '/clock', 422, { code: 'outside_site', message: 'Outside site' });
  await act(async () => services.network.setOnline(true));
  expect(
    await screen.findByText(/clock-in of 21 Jan, 08:48 was not accepted: Outside site/),
  ).toBeOnTheScreen();

  await pressButton('Dismiss');
  expect(screen.queryByText(/not accepted/)).toBeNull();
});

test('a refused record opens a prefilled correction', async () => {
  const { server, services } = await renderWithQueuedClockIn();
  server.fail('post', '/clock', 422, { code: 'outside_site', message: 'Outside site' });
  await act(async () => services.network.setOnline(true));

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
  await renderTab(PortalScreen, trackingScreens, { server });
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

test('shows the numbers of pending approvals and unread notifications', async () => {
  await renderPortal({ pending_approval_count: 3, unread_notification_count: 5 });
  expect(screen.getByRole('button', { name: '3 to approve' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Inbox, 5 unread' })).toBeOnTheScreen();
  expect(screen.queryByText('Nothing pending')).toBeNull();
});

test('shows "Nothing pending" beside unread chat messages', async () => {
  await renderPortal({ unread_chat_count: 5 });
  expect(screen.getByText('Nothing pending')).toBeOnTheScreen();
});

test('shows the number of unread chat messages', async () => {
  await renderPortal({ unread_chat_count: 5 });
  expect(screen.getByRole('button', { name: '5 unread' })).toBeOnTheScreen();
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

test('the team card names those on approved leave, without peers', async () => {
  const team = {
    member_count: 4,
    in_count: 3,
    late_count: 0,
    absent_count: 0,
    leave_count: 1,
    leave_names: ['Lena Ortiz'],
  };
  const { server, runtime } = await renderPortal({ team }, { role: 'manager' });
  const absence = { start_date: '2027-01-21', end_date: '2027-01-21', is_pending: false };
  server.handle('get', '/leave/absences', () =>
    buildPage([
      { ...absence, member_id: 'ben', member_name: 'Ben', request_id: 'first' },
      { ...absence, member_id: 'cy', member_name: 'Cy', request_id: 'second', is_pending: true },
      { ...absence, member_id: 'peer', member_name: 'Peer' },
    ]),
  );
  await act(() => runtime.queryClient.refetchQueries());
  expect(await screen.findByText('On leave: Ben')).toBeOnTheScreen();
});

test('a correction for a clock-out after a night shift has the date of the shift', () => {
  const shift = buildShift({ starts_at: '2027-01-21T22:00:00Z', ends_at: '2027-01-22T06:00:00Z' });
  const at = '2027-01-22T06:10:00Z';
  expect(createCorrectionData({ type: 'out', at }, [shift], '2027-01-22')).toEqual({
    date: '2027-01-21',
    clock_out_at: at,
  });
});

test('a role change in the response updates the shortcuts', async () => {
  const { server, runtime } = await renderPortal();
  server.database.member.role = 'manager';
  await act(() => runtime.queryClient.refetchQueries());
  expect(await screen.findByRole('button', { name: 'Team Map' })).toBeOnTheScreen();
});
