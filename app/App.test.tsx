import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createDevServices } from '../dev/services';
import { createMemoryServer, fillForm, getCurrentScreenName, pressButton } from '../tests/support';
import { renderApp } from '../tests/support/renderApp';
import { showToast } from './components';
import { createInviteLink } from './navigation/linking';
import { navigationRef } from './navigation/NavigationRoot';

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

test('discards a toast at sign-out', async () => {
  const { runtime } = await renderApp();
  await act(async () => showToast('Payment to Ana Ortiz recorded'));

  await act(() => runtime.signOut());

  expect(screen.queryByText(/^Payment/)).not.toBeOnTheScreen();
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

test('opens the record of the push that launched the app', async () => {
  const server = createMemoryServer();
  const services = createDevServices('http://memory.test', server.adapter, server.live.openSocket);
  const link = { type: 'request', id: crypto.randomUUID() } as const;
  services.push.tapNotification({ title: 'Leave rejected', body: '', link });

  await renderApp({ server, services });

  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'RequestDetail',
      params: { id: link.id },
    }),
  );
});

test('marks the entries of a tapped push read', async () => {
  const { server, services } = await renderApp();
  const link = { type: 'assets' } as const;

  await act(async () => services.push.tapNotification({ title: 'Issued', body: '', link }));

  await waitFor(() =>
    expect(server.getRequests('post', '/notifications/read')).toMatchObject([{ body: { link } }]),
  );
});

test('marks the entries of a record read when a screen opens it', async () => {
  const server = createMemoryServer();
  const link = { type: 'request', id: crypto.randomUUID() } as const;
  server.database.notifications.push({
    id: crypto.randomUUID(),
    kind: 'approval',
    title: 'Approval needed',
    body: '',
    at: new Date().toISOString(),
    is_read: false,
    link,
  });
  await renderApp({ server });
  await screen.findByLabelText('Inbox, 1 unread');

  await act(async () => navigationRef.navigate('RequestDetail', { id: link.id }));

  await waitFor(() => expect(server.database.notifications).toMatchObject([{ is_read: true }]));
});

test('opens the Inbox for a tapped push that links to no record', async () => {
  const { services } = await renderApp();

  await act(async () => services.push.tapNotification({ title: 'Reminder', body: '' }));

  await waitFor(() => expect(getCurrentScreenName()).toBe('Inbox'));
});
