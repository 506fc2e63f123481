import { screen } from '@testing-library/react-native';

import {
  createMemoryServer,
  fillForm,
  pressButton,
  renderScreen,
  type MemoryServer,
} from '../../../tests/support';
import { authScreens } from './routes';

const NEW_PASSWORD = { 'Reset code': 'K7QM4XPD', 'New password': 'correct horse' };

const renderForgotPassword = (server: MemoryServer) =>
  renderScreen(authScreens, 'ForgotPassword', {
    server,
    shouldSignIn: false,
    params: { email: 'ana@acme.test' },
  });

test('resets the password with a mailed code', async () => {
  const { server } = await renderForgotPassword(createMemoryServer());

  await pressButton('Email me a code');
  await fillForm(NEW_PASSWORD);
  await pressButton('Save and sign in');

  expect(await screen.findByText('Signed in')).toBeOnTheScreen();
  expect(server.getRequests('post', '/auth/password-reset/confirm')).toMatchObject([
    { body: { email: 'ana@acme.test', code: 'K7QM4XPD', password: 'correct horse' } },
  ]);
});

test('takes an admin’s code when the server sends no mail', async () => {
  const server = createMemoryServer();
  server.handle('get', '/server-info', () => ({ email_enabled: false }));
  await renderForgotPassword(server);
  expect(await screen.findByText('Ask your admin for a code')).toBeOnTheScreen();

  await pressButton('I have a code');
  await fillForm(NEW_PASSWORD);
  await pressButton('Save and sign in');

  expect(await screen.findByText('Signed in')).toBeOnTheScreen();
});
