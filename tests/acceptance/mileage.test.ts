import { act, screen } from '@testing-library/react-native';

import type { DevServices } from '../../dev/services';
import { enterText, pressButton, pressRadio } from '../support';
import { addMember, getPositionFromSite, registerAdmin } from './support/organisation';
import { clockInWithTracking, installAndSignIn, submitClock, terminateApp } from './support/phone';
import { advanceTime } from './support/server';

const CUSTOMER_DISTANCE_M = 4_000;
const FIX_INTERVAL_MS = 60_000;
/** One fix a minute: 8 minutes of driving, then 20 minutes at the customer. */
const FIX_DISTANCES_M = Array.from({ length: 29 }, (_, index) =>
  Math.min(index * 500, CUSTOMER_DISTANCE_M),
);

/** Returns a field employee with their manager and finance, at a rate of 45p a kilometre. */
async function addTeam() {
  const admin = await registerAdmin();
  await admin.api.put('/mileage/settings', { body: { unit: 'km', rate_minor: 45 } });
  const manager = await addMember(admin, { name: 'Max Manager', role: 'manager' });
  const employee = await addMember(admin, { manager_id: manager.id, is_field: true });
  const finance = await addMember(admin, { name: 'Fay Finance' });
  await admin.api.patch('/members/{id}', {
    path: { id: finance.id },
    body: { permissions: ['finance'] },
  });
  return { manager, employee, finance };
}

/** Works a duty that ends at the customer's position, then opens My Route. */
async function driveToCustomer({ location }: DevServices) {
  await clockInWithTracking();
  const fixes = FIX_DISTANCES_M.map((distanceM, index) => ({
    ...getPositionFromSite(distanceM),
    timestamp: Date.now() + (index + 1) * FIX_INTERVAL_MS,
  }));
  await advanceTime(fixes.length * FIX_INTERVAL_MS);
  await act(() => location.playRoute(fixes));
  await submitClock('Clock out');
  await pressButton('My Route');
}

test('a drive to a customer becomes a visit, a paid mileage claim and a cost', async () => {
  const { manager, employee, finance } = await addTeam();
  const position = { ...getPositionFromSite(CUSTOMER_DISTANCE_M), radius_m: 150 };
  await employee.api.post('/customers', { body: { name: 'Harbour Mall', position } });

  const employeePhone = await installAndSignIn(employee);
  await driveToCustomer(employeePhone.services);
  await screen.findByText('1. Harbour Mall');
  await pressButton('Add a note');
  await enterText('How did it go?', 'Changed the filters');
  await pressButton('Save note');
  await screen.findByText('“Changed the filters”');
  await pressButton('Claim mileage');
  await pressButton('Submit claim');
  await screen.findByRole('button', { name: 'Withdraw' });
  await terminateApp(employeePhone);

  const managerPhone = await installAndSignIn(manager);
  await pressButton('1 to approve');
  await pressButton(/Eve Employee/);
  await screen.findByLabelText('Map of the claimed route');
  expect(screen.getByText('4 km recorded · 1 stop')).toBeOnTheScreen();
  await pressButton('Approve');
  await screen.findByText('Not paid yet');
  await terminateApp(managerPhone);

  const financePhone = await installAndSignIn(finance);
  await pressButton('All');
  await pressButton('To pay');
  await pressButton('Select all');
  await pressButton('Mark as paid');
  await enterText('Reference', 'BACS 1001');
  await pressButton('Record payment');
  await screen.findByText('1 claim marked as paid');
  await terminateApp(financePhone);

  await installAndSignIn(manager);
  await pressButton('Sales');
  await pressRadio('Customers');
  await pressButton(/Harbour Mall/);
  await pressRadio('Activity');
  expect(await screen.findByText(/^Visit · 2\d min$/)).toBeOnTheScreen();
  expect(screen.getByText('Changed the filters')).toBeOnTheScreen();
  await pressRadio('Costs');
  const cost = await screen.findByRole('button', { name: 'Mileage, 11 Jan' });
  expect(cost).toHaveTextContent(/Eve Employee.*£1\.80.*Paid/);
}, 120_000);

test('an unnamed stop that is saved as a customer becomes a visit', async () => {
  const { employee } = await addTeam();
  await driveToCustomer((await installAndSignIn(employee)).services);
  await screen.findByText('1. Unnamed stop');

  await pressButton('Save as customer');
  await pressButton('New customer');
  await enterText('Name', 'Northgate Clinic');
  await pressButton('Save customer');

  expect(await screen.findByText('1. Northgate Clinic')).toBeOnTheScreen();
});

test('the Mileage category of a new claim offers the recorded route', async () => {
  const { employee } = await addTeam();
  await driveToCustomer((await installAndSignIn(employee)).services);
  await pressButton('Back');
  await pressButton('Expenses');
  await pressButton('New claim');

  await pressButton(/^Category/);
  await pressButton('Mileage');
  await pressButton(/Use route/);
  await pressButton('Submit claim');

  await screen.findByRole('button', { name: 'Withdraw' });
  expect(screen.getByText('4 km recorded · 1 stop')).toBeOnTheScreen();
});

test('a distance that is edited upward needs a reason', async () => {
  const { employee } = await addTeam();
  await driveToCustomer((await installAndSignIn(employee)).services);
  await pressButton('Claim mileage');
  await pressButton('11 Jan · 4 km');

  await enterText('Distance', '6');
  await pressButton('Submit claim');
  await screen.findByText('Say why this is further than the recorded route');
  await enterText('Why is it further?', 'The phone was off');
  await pressButton('Submit claim');

  await screen.findByRole('button', { name: 'Withdraw' });
  expect(screen.getByText('4 km recorded: “The phone was off”')).toBeOnTheScreen();
  expect(screen.getAllByText('£2.70')).not.toEqual([]);
});
