import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { fillForm, pressButton } from '../tests/support';
import { renderApp } from '../tests/support/renderApp';
import { createInviteLink } from './navigation/linking';

test('opens the Portal after sign-in', async () => {
  await renderApp({ shouldSignIn: false });

  await fillForm({ 'Work email': 'ana@acme.test', Password: 'correct horse' });
  await pressButton('Sign in');

  expect(await screen.findByText('No shift today')).toBeOnTheScreen();
});

test('returns to Sign in after a 401', async () => {
  const { server, services, runtime } = await renderApp();
  await screen.findByText('No shift today');

  server.fail('get', '/portal', 401);
  await act(() => runtime.queryClient.invalidateQueries());

  expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
  expect(services.recordedErrors).toEqual([]);
});

test('shows the cached Portal and the Offline banner after a restart without a network', async () => {
  const { services, restartApp } = await renderApp();
  await waitFor(
    async () => expect(await AsyncStorage.getItem('daymark.cache')).toContain('portal'),
    { timeout: 10_000 },
  );

  await act(async () => services.network.setOnline(false));
  await restartApp();

  expect(await screen.findByText('No shift today')).toBeOnTheScreen();
  expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
});

test('opens Join with the code of an invite link', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(createInviteLink('K7QM4XPD'));

  await renderApp({ shouldSignIn: false });

  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('K7QM4XPD');
});
