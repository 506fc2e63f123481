import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '../../app/navigation/NavigationRoot';
import { addMember, createEmail, registerAdmin } from './support/organisation';
import {
  createOrganisation,
  installAndSignIn,
  installApp,
  joinWithCode,
  openTab,
  terminateApp,
  waitForPortal,
} from './support/phone';

test('check 1: creating an organisation shows an empty Portal to its admin', async () => {
  await installApp();

  await createOrganisation('Acme Test', createEmail());

  expect(await screen.findByText('No shift today')).toBeOnTheScreen();
  expect(screen.getByText('Nothing pending')).toBeOnTheScreen();
  await openTab('Settings');
  expect(await screen.findByText('Acme Test')).toBeOnTheScreen();
  expect(screen.getByText('Admin')).toBeOnTheScreen();
});

test('check 2: an invite code admits one employee, and fails when it is reused', async () => {
  const admin = await registerAdmin();
  const { code } = await admin.api.post('/invites', { body: { role: 'employee' } });

  const phone = await installApp();
  await joinWithCode(code, createEmail());
  await waitForPortal();
  await openTab('Settings');
  expect(await screen.findByText('Employee')).toBeOnTheScreen();

  await terminateApp(phone);
  await installApp();
  await joinWithCode(code, createEmail());
  expect(await screen.findByRole('alert')).toHaveTextContent(/code/);
  const { items: members } = await admin.api.get('/members');
  expect(members.map(({ role }) => role)).toEqual(['admin', 'employee']);
});

test('check 11: Team Map is not available to an employee', async () => {
  const employee = await addMember(await registerAdmin());
  await installAndSignIn(employee);
  expect(screen.queryByRole('button', { name: 'Team Map' })).not.toBeOnTheScreen();

  await act(async () => navigationRef.navigate('TeamMap'));

  expect(await screen.findByText('Not available')).toBeOnTheScreen();
  await expect(employee.api.get('/team/locations')).rejects.toMatchObject({ status: 403 });
});
