import { screen } from '@testing-library/react-native';

import { getToday } from '../../../dev/memory-server/database';
import {
  buildMember,
  buildShift,
  buildShiftTemplate,
  buildSite,
  createMemoryServer,
  enterText,
  pressButton,
  renderScreen,
} from '../../../tests/support';
import type { Role } from '../../api/schema';
import { addDaysToDate, getWeekStart } from '../../utils/dates';
import { schedulingScreens } from './routes';

/** The caller has the Day shift on this week's Monday. */
function createServer(role: Role) {
  const server = createMemoryServer({ role });
  const { database } = server;
  const dayTemplate = buildShiftTemplate();
  const monday = getWeekStart(getToday(database));
  database.sites.push(buildSite());
  database.shiftTemplates.push(
    dayTemplate,
    buildShiftTemplate({ name: 'Night', start: '22:00', end: '06:00' }),
  );
  database.shifts.push(
    buildShift({ member_id: database.member.id, date: monday, template_id: dayTemplate.id }),
  );
  return { server, monday };
}

describe('Shifts', () => {
  test('is read-only for an employee', async () => {
    await renderScreen(schedulingScreens, 'Shifts', createServer('employee'));

    expect(await screen.findByText('Day')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Day|No shift|Member/ })).toBeNull();
  });

  test('assigns a shift to the member in the params, in the next week', async () => {
    const { server, monday } = createServer('manager');
    const member = buildMember({ name: 'Ben Kovac' });
    server.database.members.push(member);
    await renderScreen(schedulingScreens, 'Shifts', { server, params: { memberId: member.id } });

    await pressButton('Next week');
    await pressButton(/^Tue/);
    await pressButton(/Night/);

    expect(await screen.findByText('1 shift this week')).toBeOnTheScreen();
    expect(server.getRequests('post', '/shifts')).toMatchObject([
      { body: { member_id: member.id, date: addDaysToDate(monday, 8) } },
    ]);
  });

  test('changes the template of an existing shift', async () => {
    const { server } = await renderScreen(schedulingScreens, 'Shifts', createServer('manager'));

    await pressButton(/^Mon/);
    await pressButton(/Night/);

    expect(await screen.findByText('Shift changed')).toBeOnTheScreen();
    expect(server.database.shifts).toMatchObject([{ name: 'Night' }]);
  });

  test('clears a shift after a confirmation', async () => {
    await renderScreen(schedulingScreens, 'Shifts', createServer('manager'));

    await pressButton(/^Mon/);
    await pressButton('Clear shift');
    await pressButton('Clear');

    expect(await screen.findByText('0 shifts this week')).toBeOnTheScreen();
  });

  test('shows the reason of a refused assignment', async () => {
    const { server } = await renderScreen(schedulingScreens, 'Shifts', createServer('manager'));
    server.fail('post', '/shifts', 409, { code: 'shift_exists', message: 'That day has a shift.' });

    await pressButton(/^Tue/);
    await pressButton(/Night/);

    expect(await screen.findByText('That day has a shift.')).toBeOnTheScreen();
  });
});

describe('shift templates', () => {
  const renderTemplates = () =>
    renderScreen(schedulingScreens, 'ShiftTemplates', createServer('admin'));

  test('creates a template with a site', async () => {
    const { server } = await renderTemplates();

    await pressButton('Add a template');
    await enterText('Name', 'Office');
    await pressButton('Site, Any site');
    await pressButton(/Riverside Office/);
    await pressButton('Save template');

    expect(await screen.findByText('Template saved')).toBeOnTheScreen();
    expect(server.database.shiftTemplates.at(-1)).toMatchObject({
      name: 'Office',
      site_id: server.database.sites[0]?.id,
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
