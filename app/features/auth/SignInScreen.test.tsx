import { act, fireEvent, screen } from '@testing-library/react-native';

import { fillForm, pressButton, renderScreen } from '../../../tests/support';
import { authScreens } from './routes';

const CREDENTIALS = { 'Work email': 'ana@acme.test', Password: 'correct horse' };

const renderSignIn = () => renderScreen(authScreens, 'SignIn', { shouldSignIn: false });

test('signs in with an email and a password', async () => {
  const { server } = await renderSignIn();

  await fillForm(CREDENTIALS);
  await pressButton('Sign in');

  expect(await screen.findByText('Signed in')).toBeOnTheScreen();
  expect(server.getRequests('post', '/auth/login')).toMatchObject([
    { body: { email: 'ana@acme.test', password: 'correct horse' } },
  ]);
});

test('reports empty fields without a request', async () => {
  const { server } = await renderSignIn();

  await pressButton('Sign in');

  expect(await screen.findByText('Enter your email address')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password')).toBeOnTheScreen();
  expect(server.getRequests('post', '/auth/login')).toEqual([]);
});

test('shows a refusal and keeps the input', async () => {
  const { server } = await renderSignIn();
  server.fail('post', '/auth/login', 401, { code: 'wrong_password', message: 'Wrong password.' });

  await fillForm(CREDENTIALS);
  await pressButton('Sign in');

  expect(await screen.findByText('Wrong password.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('correct horse');
});

test('sends one request for a double tap', async () => {
  const { server } = await renderSignIn();
  server.hang('post', '/auth/login');
  await fillForm(CREDENTIALS);
  const button = screen.getByRole('button', { name: 'Sign in' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(server.getRequests('post', '/auth/login')).toHaveLength(1);
});

test('reveals the password on request', async () => {
  await renderSignIn();

  await pressButton('Show characters');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
