import { screen, waitFor } from '@testing-library/react-native';

import { getToday } from '../../../dev/memory-server/database';
import {
  buildFormTemplate,
  buildPage,
  createMemoryServer,
  enterText,
  fillForm,
  pressButton,
  pressRadio,
  renderScreen,
} from '../../../tests/support';
import type { LeaveBalance } from '../../api/schema';
import { formatDate } from '../../utils/dates';
import { workflowScreens } from '../workflow/routes';
import { parseDayCount } from './days';
import { leaveScreens } from './routes';

// The preview's debounce timer would otherwise fire outside act().
beforeEach(() => jest.useFakeTimers());

const MEMBER_PARAMS = { memberId: 'ben', memberName: 'Ben Kovac' };

function buildBalance(year: number, pending_days: number): LeaveBalance {
  const allowance_days = 20;
  return {
    leave_type: {
      id: 'annual',
      name: 'Annual',
      allowance_days,
      carry_over_cap_days: 0,
      is_default: true,
    },
    year,
    allowance_days,
    carried_over_days: 0,
    adjusted_days: 0,
    taken_days: 0,
    pending_days,
    remaining_days: allowance_days - pending_days,
  };
}

test.each([
  ['20', 20],
  ['1,5', 1.5],
  ['.5', 0.5],
  ['1.25', NaN],
  ['-1', NaN],
  ['', NaN],
])('parseDayCount(%p) is %p', (text, expected) => {
  expect(parseDayCount(text)).toBe(expected);
});

test('extending a half day to several dates makes it full days', async () => {
  const server = createMemoryServer();
  server.database.formTemplates.push(buildFormTemplate({ kind: 'leave' }));
  server.hang('post', '/request-previews');
  server.hang('post', '/requests');
  const initialData = { start_date: '2027-02-08', end_date: '2027-02-08', half_day_period: 'am' };
  await renderScreen(workflowScreens, 'RequestForm', {
    server,
    params: { kind: 'leave', initialData },
  });

  await pressButton(/^Last day/);
  await enterText('Picker value', '2027-02-10');
  await pressButton('Done');
  await pressButton('Request leave');

  await waitFor(() =>
    expect(server.getRequests('post', '/requests').map(({ body }) => body.data)).toEqual([
      { start_date: '2027-02-08', end_date: '2027-02-10' },
    ]),
  );
});

test('leave across two years shows the balance that it leaves in each', async () => {
  const server = createMemoryServer();
  server.database.formTemplates.push(buildFormTemplate({ kind: 'leave' }));
  server.handle('post', '/request-previews', () => ({
    chain: [],
    total_minor: 0,
    duplicate_item_indexes: [],
    fields: {},
    day_count: 3,
    leave: {
      balances: [buildBalance(2027, 2), buildBalance(2028, 1)],
      shifts: [],
      others_away: [],
    },
  }));

  await renderScreen(workflowScreens, 'RequestForm', {
    server,
    params: { kind: 'leave', initialData: { start_date: '2027-12-30', end_date: '2028-01-03' } },
  });

  expect(await screen.findByText('18 of 20 days in 2027 19 of 20 days in 2028')).toBeOnTheScreen();
});

test('hr removes days from a member’s balance with a note', async () => {
  const server = createMemoryServer({ permissions: ['hr'] });
  await renderScreen(leaveScreens, 'Leave', { server, params: MEMBER_PARAMS });

  await pressButton(/Annual/);
  await pressButton('Adjust balance');
  await pressRadio('Remove days');
  await fillForm({ Days: '1.5', Note: 'Started in February' });
  await pressButton('Save adjustment');

  expect(await screen.findByText('−1.5')).toBeOnTheScreen();
  expect(server.getRequests('post', '/leave/adjustments')).toMatchObject([
    { body: { member_id: 'ben', days: -1.5, note: 'Started in February' } },
  ]);
});

test('a manager without hr cannot adjust a balance', async () => {
  const server = createMemoryServer({ role: 'manager' });
  await renderScreen(leaveScreens, 'Leave', { server, params: MEMBER_PARAMS });

  await pressButton(/Annual/);

  expect(await screen.findByText('Allowance')).toBeOnTheScreen();
  expect(screen.queryByText('Adjust balance')).toBeNull();
});

test('a leave type with an empty allowance has no limit', async () => {
  const server = createMemoryServer({ role: 'admin' });
  await renderScreen(leaveScreens, 'LeaveSettings', { server });

  await pressButton(/Annual/);
  await enterText('Days a year', '');
  await pressButton('Save leave type');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: /Annual/ })).toHaveTextContent(/No limit/),
  );
});

test('the team calendar lists only those away on the selected date', async () => {
  const server = createMemoryServer();
  const month = getToday(server.database).slice(0, 7);
  const buildAbsence = (member_name: string, date: string) => ({
    member_id: member_name,
    member_name,
    start_date: date,
    end_date: date,
    is_pending: false,
  });
  server.handle('get', '/leave/absences', () =>
    buildPage([buildAbsence('Ben Kovac', `${month}-10`), buildAbsence('Chen Wu', `${month}-11`)]),
  );
  await renderScreen(leaveScreens, 'Leave', { server });

  await pressRadio('Team calendar');
  await pressButton(`${formatDate(`${month}-10`, 'long')}, Away`);

  expect(screen.getByText('Ben Kovac')).toBeOnTheScreen();
  expect(screen.queryByText('Chen Wu')).toBeNull();
});

test('the date selected in the team calendar starts the leave form', async () => {
  const server = createMemoryServer();
  server.database.formTemplates.push(buildFormTemplate({ kind: 'leave' }));
  const date = `${getToday(server.database).slice(0, 7)}-10`;
  await renderScreen({ ...leaveScreens, ...workflowScreens }, 'Leave', { server });

  await pressRadio('Team calendar');
  await pressButton(formatDate(date, 'long'));
  await pressButton('Request leave');

  expect(
    await screen.findByRole('button', { name: `First day, ${formatDate(date)}` }),
  ).toBeOnTheScreen();
});
