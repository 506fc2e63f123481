import { screen } from '@testing-library/react-native';

import { findRow, getToday } from '../../../dev/memory-server/database';
import {
  buildPage,
  createMemoryServer,
  enterText,
  getCurrentScreenName,
  pressButton,
  pressRadio,
  renderScreen,
} from '../../../tests/support';
import type { Member, TimesheetException, TimesheetFigures, TimesheetLock } from '../../api/schema';
import { attendanceScreens } from '../attendance/routes';
import { workflowScreens } from '../workflow/routes';
import { getRelativeMonthPeriod } from './period';
import { timesheetsScreens } from './routes';

const FIGURES: TimesheetFigures = {
  scheduled_min: 960,
  worked_min: 480,
  overtime_min: 0,
  late_min: 0,
  early_min: 0,
  absent_day_count: 1,
  holiday_min: 0,
  worked_on_leave_min: 0,
  leave: [],
};

/** Ben was absent on the first day of last month. */
async function renderTimesheets(
  caller: Partial<Member> = { permissions: ['hr'] },
  exception: Pick<TimesheetException, 'type' | 'request_id'> = { type: 'absent' },
) {
  const server = createMemoryServer(caller);
  server.database.organisation.created_at = '2020-01-01T00:00:00Z';
  const period = getRelativeMonthPeriod(getToday(server.database), -1);
  const ben = { member_id: 'ben', name: 'Ben Kovac' };
  const leave = [{ leave_type_id: 'sick', leave_type_name: 'Sick', day_count: 1 }];
  const locks: TimesheetLock[] = [];
  server.handle('get', '/timesheets', () =>
    buildPage([{ ...ben, figures: FIGURES, exception_count: 1 }]),
  );
  server.handle('get', '/timesheets/exceptions', () =>
    buildPage([{ ...ben, date: period.from, ...exception }]),
  );
  server.handle('get', '/timesheets/adjustments', () =>
    buildPage([
      {
        ...ben,
        date: period.from,
        locked: FIGURES,
        current: { ...FIGURES, absent_day_count: 0, leave },
      },
    ]),
  );
  server.handle('get', '/timesheets/locks', () => buildPage(locks));
  server.handle('post', '/timesheets/locks', ({ body }) => {
    const lock = {
      ...body,
      id: 'lock',
      locked_by_name: 'Ana Ortiz',
      locked_at: new Date().toISOString(),
    };
    locks.push(lock);
    return lock;
  });
  server.handle('post', '/timesheets/locks/{id}/unlock', ({ path, body }) =>
    Object.assign(findRow(locks, path.id), {
      unlocked_at: new Date().toISOString(),
      unlock_reason: body.reason,
    }),
  );
  const screens = { ...timesheetsScreens, ...attendanceScreens, ...workflowScreens };
  const context = await renderScreen(screens, 'Timesheets', { server });
  await screen.findByText('Ben Kovac');
  return { ...context, period };
}

test('opens on last month', async () => {
  const { server, period } = await renderTimesheets();

  expect(server.getRequests('get', '/timesheets')).toMatchObject([{ query: period }]);
  expect(screen.getByText(/8 h of 16 h/)).toBeOnTheScreen();
});

test('closing the search returns to the list of everyone', async () => {
  const { server } = await renderTimesheets();
  await pressButton('Search');
  server.handle('get', '/timesheets', () => buildPage([]));
  await enterText('Search people', 'zed');
  await screen.findByText('No matches');

  await pressButton('Close search');

  expect(screen.queryByText('No matches')).not.toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'People' })).toBeChecked();
});

test('opens the day of an exception', async () => {
  await renderTimesheets();

  await pressRadio('Exceptions 1');
  await pressButton(/Ben Kovac/);

  expect(await screen.findByText(/nothing was recorded/)).toBeOnTheScreen();
});

test.each<[Partial<Member>, string]>([
  [{ role: 'manager' }, 'RequestDetail'],
  [{ role: 'admin' }, 'RequestDetail'],
  [{ permissions: ['hr'] }, 'Attendance'],
])('for %j a pending request opens %s', async (caller, expectedScreenName) => {
  await renderTimesheets(caller, { type: 'pending_request', request_id: 'correction' });

  await pressRadio('Exceptions 1');
  await pressButton(/Ben Kovac/);

  expect(getCurrentScreenName()).toBe(expectedScreenName);
});

test('lists what an adjustment changed, a new leave type included', async () => {
  await renderTimesheets();

  await pressRadio('Adjustments');

  expect(
    await screen.findByText(/Absent: 1 day → 0 days\s+Sick: 0 days → 1 day/),
  ).toBeOnTheScreen();
});

test('locks a period with exceptions after a warning', async () => {
  await renderTimesheets();

  await pressButton('Lock');
  await pressButton('Lock anyway');

  expect(await screen.findByText(/Locked by Ana Ortiz/)).toBeOnTheScreen();
});

test('does not call a locked period free of exceptions', async () => {
  const { server } = await renderTimesheets();
  server.handle('get', '/timesheets/exceptions', () => buildPage([]));
  await pressButton('Lock');
  await pressButton('Lock anyway');

  await pressRadio('Exceptions');

  expect(await screen.findByText('Locked dates aren’t checked')).toBeOnTheScreen();
});

test('unlocks only with a reason', async () => {
  const { server } = await renderTimesheets();
  await pressButton('Lock');
  await pressButton('Lock anyway');
  await pressButton('Unlock');

  await pressButton('Unlock period');
  await screen.findByText('Say why you are unlocking it');
  await enterText('Reason', 'Late sick note');
  await pressButton('Unlock period');

  expect(server.getRequests('post', '/timesheets/locks/{id}/unlock')).toMatchObject([
    { path: { id: 'lock' }, body: { reason: 'Late sick note' } },
  ]);
});

test('offers a manager no lock', async () => {
  await renderTimesheets({ role: 'manager' });

  expect(screen.queryByRole('button', { name: 'Lock' })).toBeNull();
});

test('shares the chosen export', async () => {
  const { server, services, period } = await renderTimesheets();
  server.handle('get', '/timesheets/export', () => undefined);

  await pressButton('Export');
  await pressRadio('Per day');
  await pressRadio('CSV');
  await pressButton('Share file');

  expect(server.getRequests('get', '/timesheets/export')).toMatchObject([
    { query: { ...period, format: 'csv', per_day: true } },
  ]);
  expect(services.sharedFiles).toHaveLength(1);
});
