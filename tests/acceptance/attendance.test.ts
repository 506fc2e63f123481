import { act, screen, waitFor } from '@testing-library/react-native';

import { enterText, pressButton, pressRadio } from '../support';
import {
  addMember,
  addShift,
  getPositionFromSite,
  listClockRecords,
  registerAdmin,
  type Account,
} from './support/organisation';
import { installAndSignIn, setOnline, submitClock, terminateApp } from './support/phone';
import { setTime, TEST_DATE } from './support/server';

const RULE = { late_grace_min: 5, early_grace_min: 5, require_geofence: false };

/** Returns an employee with a shift from 09:00 to 18:00 under `rule`. */
async function addScheduledEmployee(rule = RULE) {
  const admin = await registerAdmin();
  const employee = await addMember(admin);
  await addShift(admin, employee);
  await admin.api.put('/attendance/rule', { body: rule });
  return employee;
}

/** Waits until the server holds exactly one record, a clock-in in the minute `time`. */
function waitForClockIn(employee: Account, time: string) {
  const at = expect.stringContaining(`${TEST_DATE}T${time}`);
  return waitFor(async () =>
    expect(await listClockRecords(employee)).toMatchObject([{ type: 'in', at, in_fence: true }]),
  );
}

test('check 3: a clock-in at 09:07 is saved, and the day shows late', async () => {
  const employee = await addScheduledEmployee();
  await installAndSignIn(employee);
  await setTime('09:07');

  await submitClock('Clock in');

  await waitForClockIn(employee, '09:07');
  await pressButton('Attendance');
  expect(await screen.findByRole('button', { name: /In at 09:07/ })).toHaveTextContent(/Late$/);
});

test('check 4: a clock-in 2 km from the site is refused with "Outside site"', async () => {
  const employee = await addScheduledEmployee({ ...RULE, require_geofence: true });
  const { services } = await installAndSignIn(employee);
  await act(() => services.location.setPosition(getPositionFromSite(2_000)));

  await submitClock('Clock in');

  expect(await screen.findByText('Outside site')).toBeOnTheScreen();
  expect(await listClockRecords(employee)).toEqual([]);
});

test('check 7: a clock-in made in airplane mode uploads with its original time', async () => {
  const employee = await addScheduledEmployee();
  const { services } = await installAndSignIn(employee);
  await setOnline(services, false);
  await setTime('08:55');
  await submitClock('Clock in');
  await screen.findByText('Offline · 1 item will upload when you reconnect');
  expect(await listClockRecords(employee)).toEqual([]);

  await setTime('10:30');
  await setOnline(services, true);

  await waitForClockIn(employee, '08:55');
  await waitFor(() => expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen());
});

test('a queued clock-in survives a restart and then uploads', async () => {
  const employee = await addScheduledEmployee();
  const { services, restartApp } = await installAndSignIn(employee);
  await setOnline(services, false);
  await setTime('08:55');
  await submitClock('Clock in');
  await screen.findByText('On duty since 08:55');

  await setTime('10:30');
  await restartApp();
  expect(await screen.findByText('On duty since 08:55')).toBeOnTheScreen();
  expect(await listClockRecords(employee)).toEqual([]);
  await setOnline(services, true);

  await waitForClockIn(employee, '08:55');
});

test('hr requests the missing clock-out of a deactivated member', async () => {
  const admin = await registerAdmin();
  const employee = await addMember(admin);
  const hr = await addMember(admin, { name: 'Hana Ross' });
  await admin.api.patch('/members/{id}', { path: { id: hr.id }, body: { permissions: ['hr'] } });
  await addShift(admin, employee);
  const employeePhone = await installAndSignIn(employee);
  await setTime('09:00');
  await submitClock('Clock in');
  await waitForClockIn(employee, '09:00');
  await terminateApp(employeePhone);
  await setTime('12:00', '2027-01-12');
  await admin.api.patch('/members/{id}', { path: { id: employee.id }, body: { active: false } });

  await installAndSignIn(hr);
  await pressButton('Timesheets');
  await pressRadio(/Exceptions/);
  await pressButton(/No clock-out/);
  await pressButton('Request a correction');
  await enterText('Reason', 'Left before clocking out');
  await pressButton('Submit');

  await screen.findByRole('button', { name: 'Withdraw' });
  expect(screen.getByText(/correction.*Eve Employee|Eve Employee.*correction/i)).toBeOnTheScreen();
  expect(screen.getByText('18:00')).toBeOnTheScreen();
});
