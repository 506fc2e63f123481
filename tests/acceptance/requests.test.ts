import { screen, waitFor } from '@testing-library/react-native';

import { enterText, pressButton } from '../support';
import { addMember, registerAdmin, type Account } from './support/organisation';
import { closeAndSaveApp, installAndSignIn, terminateApp } from './support/phone';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const SUNDAY = '2027-01-17';

/** Returns a manager and their report. The preset forms have a one-step manager flow. */
async function addTeam() {
  const admin = await registerAdmin();
  const manager = await addMember(admin, { name: 'Max Manager', role: 'manager' });
  const employee = await addMember(admin, { manager_id: manager.id });
  return { admin, manager, employee };
}

async function listOwnRequests({ api }: Account) {
  return (await api.get('/requests', { query: { view: 'mine' } })).items;
}

async function submitLeave(employee: Account, date: string) {
  const { items } = await employee.api.get('/form-templates');
  const template = items.find(({ kind }) => kind === 'leave');
  if (!template) throw new Error('GET /form-templates returned no template of kind "leave"');
  return employee.api.post('/requests', {
    body: { template_id: template.id, data: { start_date: date, end_date: date } },
  });
}

async function fillClaimItem(category: string, amount: string) {
  await pressButton(/^Category/);
  await pressButton(category);
  await enterText('Amount', amount);
}

test('check 8: rejected leave has the state rejected, and the employee gets a push', async () => {
  const { manager, employee } = await addTeam();
  const employeePhone = await installAndSignIn(employee);
  await pressButton('Leave');
  await pressButton('Request leave');
  await pressButton(/^First day/);
  await enterText('Picker value', TUESDAY);
  await pressButton('Done');
  await pressButton('Request leave');
  await screen.findByRole('button', { name: 'Withdraw' });
  const relaunchEmployeeApp = await closeAndSaveApp(employeePhone);

  const managerPhone = await installAndSignIn(manager);
  await pressButton('1 to approve');
  await pressButton(/Eve Employee/);
  await pressButton('Reject');
  await enterText('Comment', 'We are short that day');
  await pressButton('Reject request');
  await screen.findByText(/rejected this: “We are short that day”/);
  await terminateApp(managerPhone);

  expect(await listOwnRequests(employee)).toMatchObject([{ kind: 'leave', state: 'rejected' }]);
  const { push } = employeePhone.services;
  await waitFor(async () =>
    expect(await push.fetchNotifications()).toMatchObject([{ title: 'Request rejected' }]),
  );
  push.store.getState().notifications.forEach(push.tapNotification);
  await relaunchEmployeeApp();
  expect(
    await screen.findByText('Max Manager rejected this: “We are short that day”'),
  ).toBeOnTheScreen();
});

test('check 9: a claim of 12.50 and 7.25 totals 19.75 and is pending', async () => {
  const { employee } = await addTeam();
  await installAndSignIn(employee);
  await pressButton('Expenses');
  await pressButton('New claim');

  await fillClaimItem('Meals', '12.50');
  await pressButton('Camera');
  await screen.findByText('Photo attached');
  await pressButton('Add item');
  await fillClaimItem('Transport', '7.25');
  expect(screen.getByText('£19.75')).toBeOnTheScreen();
  await pressButton('Submit claim');

  await screen.findByRole('button', { name: 'Withdraw' });
  expect(screen.getAllByText(/£19\.75/)).not.toEqual([]);
  expect(screen.getByText('Pending')).toBeOnTheScreen();
  expect(await listOwnRequests(employee)).toMatchObject([{ state: 'pending', total_minor: 1975 }]);
});

test('check 10: Auto-fill assigns no shift on a day of approved leave', async () => {
  const { admin, manager, employee } = await addTeam();
  const colleague = await addMember(admin, { name: 'Cal Colleague', manager_id: manager.id });
  await addMember(admin, { name: 'Dee Colleague', manager_id: manager.id });
  const { id, step, revision } = await submitLeave(employee, TUESDAY);
  await manager.api.post('/requests/{id}/actions', {
    path: { id },
    body: { action: 'approve', step, revision },
  });
  await installAndSignIn(manager);

  await pressButton('Schedule');
  await pressButton('Auto-fill');
  await screen.findByLabelText('Day');
  await pressButton('Preview');
  await screen.findByText(/new shifts for/);
  await pressButton('Apply');

  await screen.findByRole('button', { name: 'Undo' });
  const { items } = await manager.api.get('/shifts', { query: { from: MONDAY, to: SUNDAY } });
  const listDates = ({ id }: Account) =>
    items.filter(({ member_id }) => member_id === id).map(({ date }) => date);
  expect(listDates(colleague)).toContain(TUESDAY);
  expect(listDates(employee)).toContain(MONDAY);
  expect(listDates(employee)).not.toContain(TUESDAY);
});

test('a new request reaches the Portal of its approver without a refresh', async () => {
  const { manager, employee } = await addTeam();
  await installAndSignIn(manager);

  await submitLeave(employee, TUESDAY);

  expect(await screen.findByRole('button', { name: '1 to approve' })).toBeOnTheScreen();
});

test('an export downloads as a named file, and a refused one has the server’s message', async () => {
  const { admin, employee } = await addTeam();
  const query = { from: MONDAY, to: SUNDAY, format: 'csv' } as const;

  const { name, bytes } = await admin.api.download('/timesheets/export', { query });

  expect(name).toMatch(/\.csv$/);
  expect(new TextDecoder().decode(bytes)).toContain(employee.name);
  await expect(
    admin.api.download('/timesheets/export', { query: { ...query, to: '2020-01-01' } }),
  ).rejects.toMatchObject({ status: 422, code: expect.any(String) });
});
