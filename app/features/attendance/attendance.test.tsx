import { screen } from '@testing-library/react-native';

import {
  buildAttendanceDay,
  buildClockRecord,
  buildFormTemplate,
  buildMember,
  buildPage,
  buildShift,
  buildSite,
  createMemoryServer,
  enterText,
  pressButton,
  pressRadio,
  renderScreen,
  setSwitch,
} from '../../../tests/support';
import type { AttendanceDay, Member, TeamAttendance } from '../../api/schema';
import { Text } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { workflowScreens } from '../workflow/routes';
import { attendanceScreens } from './routes';

const ABSENT_DAY = buildAttendanceDay({
  date: '2027-01-15',
  status: 'absent',
  shift: buildShift(),
});
const LATE_DAY = buildAttendanceDay({
  status: 'late',
  late_min: 7,
  worked_min: 533,
  flags: ['no_location'],
  shift: buildShift(),
  records: [
    buildClockRecord({
      at: '2027-01-21T09:07:00Z',
      site_name: 'Riverside Office',
      note: 'Train delay',
    }),
    buildClockRecord({
      type: 'out',
      at: '2027-01-21T18:00:00Z',
      in_fence: false,
      flags: ['no_location'],
    }),
  ],
});

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-21T20:00:00Z') }));

function RouteParamsScreen({ route }: ScreenProps<'Route'>) {
  return <Text>{`Route of ${route.params?.memberName} on ${route.params?.date}`}</Text>;
}

describe('Attendance', () => {
  function renderMonth() {
    const server = createMemoryServer({ role: 'manager' });
    server.handle('get', '/attendance', ({ query }) => ({
      days: query.month === '2027-01' ? [ABSENT_DAY, LATE_DAY] : [],
    }));
    return renderScreen({ ...attendanceScreens, Route: RouteParamsScreen }, 'Attendance', {
      server,
      params: { memberId: 'ben', memberName: 'Ben Kovac', month: '2027-01' },
    });
  }

  test('totals the month', async () => {
    await renderMonth();

    expect(await screen.findByText('Late 1')).toBeOnTheScreen();
    expect(screen.getByText('Absent 1')).toBeOnTheScreen();
    expect(screen.getByText('Worked on 1 day')).toBeOnTheScreen();
  });

  test('explains a day chosen in the calendar', async () => {
    await renderMonth();

    await pressButton(/21 January, Late/);

    expect(
      await screen.findByText(/7 min after the start, beyond the 5 min grace/),
    ).toBeOnTheScreen();
    expect(screen.getByText('09:07 · Riverside Office')).toBeOnTheScreen();
    expect(screen.getByText('“Train delay”')).toBeOnTheScreen();
    expect(screen.getByText('Recorded without a location.')).toBeOnTheScreen();
  });

  test('opens the route of the day', async () => {
    await renderMonth();

    await pressButton(/09:07 – 18:00/);
    await pressButton('View route');

    expect(await screen.findByText('Route of Ben Kovac on 2027-01-21')).toBeOnTheScreen();
  });

  test('shows an empty state for a month without records', async () => {
    await renderMonth();

    await pressButton('Previous month');

    expect(await screen.findByText('Nothing recorded this month')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /31 December/ })).toBeOnTheScreen();
  });

  test('shows Not available without the calendar after a 403', async () => {
    const server = createMemoryServer();
    server.fail('get', '/attendance', 403);
    await renderScreen(attendanceScreens, 'Attendance', { server });

    expect(await screen.findByText('Not available')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Previous month' })).toBeNull();
  });
});

describe('a day', () => {
  const date = '2020-01-15';
  const shift = buildShift({
    date,
    starts_at: `${date}T22:00:00Z`,
    ends_at: '2020-01-16T06:00:00Z',
  });
  const clockIn = buildClockRecord({ at: shift.starts_at });

  function renderDay(day: Partial<AttendanceDay>, caller?: Partial<Member>, memberId?: string) {
    const server = createMemoryServer(caller);
    server.database.formTemplates.push(
      buildFormTemplate({ kind: 'correction', fields: [] }),
      buildFormTemplate({ kind: 'overtime', fields: [] }),
    );
    server.handle('get', '/members/{id}', ({ path: { id } }) =>
      buildMember({ id, name: 'Ben Kovac', active: id !== 'former' }),
    );
    server.handle('get', '/attendance', () => ({
      days: [buildAttendanceDay({ date, shift, ...day })],
    }));
    return renderScreen({ ...attendanceScreens, ...workflowScreens }, 'Attendance', {
      server,
      params: { date, memberId },
    });
  }

  test('submits a missing clock-out on the morning after a night shift', async () => {
    const { server } = await renderDay({ records: [clockIn], flags: ['missing_clock_out'] });

    await pressButton('Request a correction');
    await pressButton('Clock-out, 06:00');
    await enterText('Picker value', '06:10');
    await pressButton('Done');
    await enterText('Reason', 'Flat battery');
    await pressButton('Submit');

    expect(server.getRequests('post', '/requests')[0]?.body.data).toEqual({
      date,
      clock_out_at: '2020-01-16T06:10:00.000Z',
      reason: 'Flat battery',
    });
  });

  test('submits the time beyond the shift as overtime', async () => {
    const { server } = await renderDay({ worked_min: 570 });

    await pressButton('Request overtime');
    await pressButton('Submit');

    expect(server.getRequests('post', '/requests')[0]?.body.data).toEqual({ date, minutes: 90 });
  });

  test('shows who approved a correction, and the record that it replaced', async () => {
    const correction = {
      request_id: 'request',
      approver_name: 'Dara Singh',
      approved_at: shift.ends_at,
    };
    await renderDay({
      records: [{ ...clockIn, correction }],
      replaced_records: [buildClockRecord()],
    });

    expect(await screen.findByText(/Correction approved by Dara Singh/)).toBeOnTheScreen();
    expect(screen.getByText('Replaced clock-in')).toBeOnTheScreen();
  });

  test('tells a manager who can correct a missing clock-out', async () => {
    await renderDay(
      { records: [clockIn], flags: ['missing_clock_out'] },
      { role: 'manager' },
      'ben',
    );

    expect(await screen.findByText('Only Ben Kovac can request a correction.')).toBeOnTheScreen();
  });

  test('shows a missing record instead of its status', async () => {
    await renderDay({ records: [clockIn], flags: ['missing_clock_out'], status: 'normal' });

    await screen.findAllByText('Missing record');
    expect(screen.queryByText('Normal')).toBeNull();
  });

  test('lets hr submit a correction for a deactivated member', async () => {
    const { server } = await renderDay(
      { records: [clockIn], flags: ['missing_clock_out'] },
      { permissions: ['hr'] },
      'former',
    );

    await pressButton('Request a correction');
    await enterText('Reason', 'Left before clocking out');
    await pressButton('Submit');

    expect(server.getRequests('post', '/requests')[0]?.body.data).toMatchObject({
      member_id: 'former',
    });
  });

  test('offers hr neither the route nor a request', async () => {
    await renderDay({ records: [clockIn] }, { permissions: ['hr'] }, 'ben');

    expect(await screen.findByText('Clocked in')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /View route|Request/ })).toBeNull();
  });
});

describe('TeamAttendance', () => {
  const TEAM: TeamAttendance[] = [
    { member_id: 'ben', name: 'Ben Kovac', presence: 'out', day: LATE_DAY },
    { member_id: 'dara', name: 'Dara Singh', presence: 'absent', day: ABSENT_DAY },
    { member_id: 'eli', name: 'Eli Marsh', presence: 'missing', day: buildAttendanceDay() },
  ];

  function renderTeam(team = TEAM) {
    const server = createMemoryServer({ role: 'manager' });
    server.handle('get', '/team/attendance', () => buildPage(team));
    return renderScreen(attendanceScreens, 'TeamAttendance', { server });
  }

  test('lists a member who is not in yet with the absent ones', async () => {
    await renderTeam();

    await pressRadio('Not in 2');

    expect(screen.getByText('Eli Marsh')).toBeOnTheScreen();
    expect(screen.queryByText('Ben Kovac')).toBeNull();
  });

  test('searches a large team by name', async () => {
    await renderTeam(
      Array.from({ length: 3 }, (_, index) =>
        TEAM.map((member) => ({ ...member, member_id: member.member_id + index })),
      ).flat(),
    );

    await enterText('Search your team', 'nobody');

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });

  test('requests today without a date, so that a running night shift is listed', async () => {
    const { server } = await renderTeam();

    expect(server.getRequests('get', '/team/attendance')[0]?.query).not.toHaveProperty('date');
  });

  test('requests the previous day', async () => {
    const { server } = await renderTeam();

    await pressButton('Previous day');

    expect(server.getRequests('get', '/team/attendance').at(-1)?.query?.date).toBe('2027-01-20');
  });

  test('opens the month of a member', async () => {
    const { server } = await renderTeam();

    await pressButton(/Ben Kovac/);
    await pressButton('View month');

    expect(server.getRequests('get', '/attendance')).toMatchObject([
      { query: { member_id: 'ben' } },
    ]);
  });
});

describe('AttendanceRule', () => {
  function renderRule(sites = [buildSite()]) {
    const server = createMemoryServer({ role: 'admin' });
    server.database.sites.push(...sites);
    return renderScreen(attendanceScreens, 'AttendanceRule', { server });
  }

  test('saves the grace as a number, with the geofence', async () => {
    const { server } = await renderRule();

    await enterText('Arriving late', '0');
    await setSwitch('Clock in on site only', true);
    await pressButton('Save rule');

    expect(await screen.findByText('Rule saved')).toBeOnTheScreen();
    expect(server.database.rule).toMatchObject({ late_grace_min: 0, require_geofence: true });
  });

  test.each(['', '2.5', '241'])('refuses a grace of "%s"', async (text) => {
    await renderRule();

    await enterText('Leaving early', text);
    await pressButton('Save rule');

    expect(await screen.findByText('Enter a whole number from 0 to 240')).toBeOnTheScreen();
  });

  test('disables the geofence switch until there is a site', async () => {
    await renderRule([]);

    expect(await screen.findByRole('button', { name: 'Add a site' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Clock in on site only')).toHaveProp('disabled', true);
  });
});
