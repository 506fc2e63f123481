import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { getToday } from '../../../dev/memory-server/database';
import {
  buildFormTemplate,
  buildMember,
  buildShift,
  buildShiftTemplate,
  buildSite,
  createMemoryServer,
  enterText,
  pressButton,
  pressRadio,
  renderScreen,
} from '../../../tests/support';
import type { Role, ShiftWarning, UnfilledPosition } from '../../api/schema';
import { addDaysToDate, getWeekStart } from '../../utils/dates';
import { workflowScreens } from '../workflow/routes';
import { schedulingScreens } from './routes';

/** The caller, Ana, has the Day shift on next week's Monday. Ben has none. */
function createServer(role: Role) {
  const server = createMemoryServer({ role });
  const { database } = server;
  const dayTemplate = buildShiftTemplate();
  const ben = buildMember({ name: 'Ben Kovac' });
  const monday = addDaysToDate(getWeekStart(getToday(database)), 7);
  const shift = buildShift({
    member_id: database.member.id,
    date: monday,
    template_id: dayTemplate.id,
    starts_at: `${monday}T09:00:00Z`,
    ends_at: `${monday}T18:00:00Z`,
  });
  database.members.push(ben);
  database.sites.push(buildSite());
  database.shiftTemplates.push(
    dayTemplate,
    buildShiftTemplate({ name: 'Night', start: '22:00', end: '06:00' }),
  );
  database.shifts.push(shift);
  return { server, monday, ben, shift, dayTemplate };
}

function renderSchedule({ server, monday }: ReturnType<typeof createServer>) {
  return renderScreen({ ...schedulingScreens, ...workflowScreens }, 'Schedule', {
    server,
    params: { date: monday },
  });
}

describe('Schedule', () => {
  test('is read-only for an employee', async () => {
    await renderSchedule(createServer('employee'));

    expect(await screen.findByLabelText(/^Ben Kovac, Monday.*No shift/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /No shift|Auto-fill/ })).toBeNull();
  });

  test('mounts at most 60 rows of 500 members', async () => {
    const context = createServer('admin');
    context.server.database.members.push(...Array.from({ length: 498 }, () => buildMember()));
    // One page with every member, so that paging is not what limits the rows.
    context.server.handle('get', '/schedule', () => ({
      items: context.server.database.members.map(({ id, name }) => ({
        member_id: id,
        name,
        can_edit: true,
        shifts: [],
        leave_dates: [],
      })),
      next_cursor: null,
      coverage: [],
      templates: [],
    }));
    await renderSchedule(context);

    expect((await screen.findAllByLabelText(/, Monday.*No shift$/)).length).toBeLessThanOrEqual(60);
  });

  test('shows a shift on leave as needing cover, and the day as short', async () => {
    const context = createServer('manager');
    const { server, monday, shift } = context;
    server.handle('get', '/schedule', () => ({
      items: [
        { member_id: 'ben', name: 'Ben', can_edit: true, shifts: [shift], leave_dates: [monday] },
      ],
      next_cursor: null,
      coverage: [{ date: monday, assigned_count: 0, required_count: 2 }],
      templates: [],
    }));
    await renderSchedule(context);

    expect(await screen.findByLabelText(/^Ben, Monday.*Needs cover/)).toBeOnTheScreen();
    expect(screen.getByText('0/2')).toBeOnTheScreen();
  });

  test('filters by site', async () => {
    const { server } = await renderSchedule(createServer('manager'));

    await pressRadio('Riverside Office');

    expect(server.getRequests('get', '/schedule').at(-1)?.query.site_id).toBe(
      server.database.sites[0]?.id,
    );
  });

  test('assigns a shift to an empty cell', async () => {
    await renderSchedule(createServer('manager'));

    await pressButton(/^Ben Kovac, Tuesday/);
    await pressButton(/^Night/);

    expect(await screen.findByLabelText(/^Ben Kovac, Tuesday.*Night/)).toBeOnTheScreen();
  });

  test('asks before assigning a shift that has a warning', async () => {
    const context = createServer('manager');
    const { server, dayTemplate } = context;
    const warnings: ShiftWarning[] = ['short_rest'];
    server.handle('get', '/schedule/options', () => ({
      options: [{ template: dayTemplate, warnings }],
    }));
    await renderSchedule(context);

    await pressButton(/^Ben Kovac, Tuesday/);
    await pressButton(/^Day/);

    expect(await screen.findByText(/Ben Kovac would get too little rest/)).toBeOnTheScreen();
    expect(server.getRequests('post', '/shifts')).toEqual([]);
  });

  test('changes the template of an existing shift', async () => {
    const { server } = await renderSchedule(createServer('manager'));

    await pressButton(/^Ana Ortiz, Monday/);
    await pressButton(/^Night/);

    expect(await screen.findByText('Shift changed')).toBeOnTheScreen();
    expect(server.database.shifts).toMatchObject([{ name: 'Night' }]);
  });

  test('clears a shift after a confirmation', async () => {
    await renderSchedule(createServer('manager'));

    await pressButton(/^Ana Ortiz, Monday/);
    await pressButton('Clear shift');
    await pressButton('Clear');

    expect(await screen.findByLabelText(/^Ana Ortiz, Monday.*No shift/)).toBeOnTheScreen();
  });

  test('shows the reason of a refused assignment', async () => {
    const { server } = await renderSchedule(createServer('manager'));
    server.fail('post', '/shifts', 409, { code: 'shift_exists', message: 'That day has a shift.' });

    await pressButton(/^Ben Kovac, Tuesday/);
    await pressButton(/^Night/);

    expect(await screen.findByText('That day has a shift.')).toBeOnTheScreen();
  });
});

describe('swap', () => {
  async function chooseColleague(context: ReturnType<typeof createServer>) {
    context.server.database.formTemplates.push(buildFormTemplate({ kind: 'swap', fields: [] }));
    await renderSchedule(context);
    await pressButton(/^Ana Ortiz, Monday/);
    await pressButton('Swap this shift');
    await pressButton(/^Colleague/);
    await pressButton('Free that day');
  }

  test('offers no shift in exchange on a day that the caller works', async () => {
    const context = createServer('employee');
    const { server, monday, shift, ben } = context;
    const copyShift = (member_id: string, dayCount: number) =>
      buildShift({
        ...shift,
        id: `${member_id} ${dayCount}`,
        member_id,
        date: addDaysToDate(monday, dayCount),
      });
    server.database.shifts.push(
      copyShift(shift.member_id, 1),
      copyShift(ben.id, 1),
      copyShift(ben.id, 2),
    );
    await chooseColleague(context);

    await pressButton(/^In exchange for/);

    expect(await screen.findByRole('button', { name: /^Wed/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Tue/ })).toBeNull();
  });

  test('offers the caller’s shift to a colleague', async () => {
    const context = createServer('employee');
    const { server, shift, ben } = context;
    await chooseColleague(context);

    await pressButton('Send offer');

    expect(server.getRequests('post', '/requests')[0]?.body.data).toEqual({
      shift_id: shift.id,
      colleague_id: ben.id,
    });
  });
});

describe('auto-fill', () => {
  /** The batch gives Ben the Day shift on Monday and leaves two positions open. */
  async function openPreview() {
    const context = createServer('manager');
    const { server, monday, ben, shift, dayTemplate } = context;
    const position: UnfilledPosition = {
      date: monday,
      template_id: dayTemplate.id,
      template_name: 'Day',
      reason: 'weekly_limit_reached',
      message: 'Weekly limit reached',
    };
    server.handle('post', '/schedule/autofill', ({ body }) => ({
      id: body.id ?? 'preview',
      shifts: [{ ...shift, id: 'proposed', member_id: ben.id }],
      unfilled_positions: [position, position],
      members: [ben],
    }));
    server.handle('delete', '/schedule/batches/{id}', () => ({ removed_count: 1, kept_count: 0 }));
    const { runtime } = await renderSchedule(context);
    await pressButton('Auto-fill');
    await screen.findByText('Night');
    await pressButton('Preview');
    await screen.findByLabelText(/^Ben Kovac, Monday.*New/);
    return { ...context, runtime };
  }

  test('previews without saving', async () => {
    const { server } = await openPreview();

    expect(server.getRequests('post', '/schedule/autofill')).toMatchObject([
      { body: { dry_run: true } },
    ]);
  });

  test('groups the open positions under their reason', async () => {
    await openPreview();

    await pressRadio('2 open positions');

    expect(await screen.findByText('Weekly limit reached')).toBeOnTheScreen();
    expect(screen.getByText('2 open')).toBeOnTheScreen();
  });

  test('undoes the batch that it applied', async () => {
    const { server } = await openPreview();

    await pressButton('Apply');
    await pressButton('Undo');
    await pressButton('Remove');

    const applied = server
      .getRequests('post', '/schedule/autofill')
      .filter(({ body }) => !body.dry_run);
    expect(await screen.findByText('1 shift removed')).toBeOnTheScreen();
    expect(
      server.getRequests('delete', '/schedule/batches/{id}').map(({ path }) => path.id),
    ).toEqual(applied.map(({ body }) => body.id));
  });

  test('still offers Undo after a restart', async () => {
    const { server, monday, runtime } = await openPreview();
    await pressButton('Apply');
    await waitFor(async () =>
      expect(await AsyncStorage.getItem('daymark.cache')).toContain('shiftCount'),
    );

    screen.unmount();
    runtime.dispose();
    await renderScreen(schedulingScreens, 'Schedule', {
      server,
      params: { date: monday },
      shouldSignIn: false,
    });

    expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });
});

describe('copying last week', () => {
  async function openPreview() {
    const context = createServer('manager');
    const { server, monday, ben, shift } = context;
    server.handle('post', '/schedule/copy', ({ body }) => ({
      id: body.id ?? 'preview',
      shifts: [{ ...shift, id: 'copied', member_id: ben.id }],
      unfilled_positions: [],
      members: [ben],
    }));
    await renderSchedule(context);

    await pressButton('More');
    await pressButton(/^Copy last week/);
    await screen.findByLabelText(/^Ben Kovac, Monday.*New/);
    const listBodies = () => server.getRequests('post', '/schedule/copy').map(({ body }) => body);
    return { monday, listBodies };
  }

  test('previews the open week', async () => {
    const { monday, listBodies } = await openPreview();

    expect(listBodies()).toEqual([{ week_start: monday, dry_run: true }]);
  });

  test('saves once', async () => {
    const { monday, listBodies } = await openPreview();

    await pressButton('Apply');

    await screen.findByRole('button', { name: 'Undo' });
    expect(listBodies().filter(({ dry_run }) => !dry_run)).toEqual([
      { week_start: monday, id: expect.any(String) },
    ]);
  });
});

describe('shift templates', () => {
  const renderTemplates = () =>
    renderScreen(schedulingScreens, 'ShiftTemplates', createServer('admin'));

  test('creates a template with a site and a headcount', async () => {
    const { server } = await renderTemplates();

    await pressButton('Add a template');
    await enterText('Name', 'Office');
    await pressButton('Site, Any site');
    await pressButton(/Riverside Office/);
    await enterText('People needed on Tue', '3');
    await pressButton('Save template');

    expect(await screen.findByText('Template saved')).toBeOnTheScreen();
    expect(server.database.shiftTemplates.at(-1)).toMatchObject({
      name: 'Office',
      site_id: server.database.sites[0]?.id,
      required_headcount: [0, 3, 0, 0, 0, 0, 0],
    });
  });

  test.each([
    ['06:30', '21 h 30 min'],
    ['09:00', '24 h'],
  ])('says that 09:00 to %s ends the next day', async (end, duration) => {
    await renderTemplates();

    await pressButton('Add a template');
    await pressButton(/^Ends/);
    await enterText('Picker value', end);
    await pressButton('Done');

    expect(
      screen.getByText(new RegExp(`Lasts ${duration} and ends the next day`)),
    ).toBeOnTheScreen();
  });

  test('archives a template', async () => {
    const { server } = await renderTemplates();

    await pressButton(/Night/);
    await pressButton('Archive template');
    await pressButton('Archive');

    expect(await screen.findByText('Template archived')).toBeOnTheScreen();
    expect(server.database.shiftTemplates).toMatchObject([{ name: 'Day' }]);
  });
});
