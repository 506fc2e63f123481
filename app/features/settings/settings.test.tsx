import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import {
  createMemoryServer,
  enterText,
  fillForm,
  getCurrentScreenName,
  pressButton,
  pressRadio,
  renderTab,
  setSwitch,
} from '../../../tests/support';
import type { Member } from '../../api/schema';
import { settingsScreens } from './routes';
import { SettingsScreen } from './SettingsScreen';

const PASSWORDS = { 'Current password': 'old password', 'New password': 'new password' };

const renderSettings = (member?: Partial<Member>) =>
  renderTab(SettingsScreen, settingsScreens, { server: createMemoryServer(member) });

async function deleteAccount() {
  await pressButton(/Delete account/);
  await enterText('Your password', 'old password');
  await pressButton('Delete my account');
}

test('shows the saved name after leaving the profile', async () => {
  await renderSettings();

  await pressButton(/Profile/);
  await enterText('Full name', 'Ana Ruiz');
  await pressButton('Save profile');

  await waitFor(() => expect(getCurrentScreenName()).toBe('Tabs'));
  expect(await screen.findByText('Ana Ruiz')).toBeOnTheScreen();
});

test('signs out after deleting the account', async () => {
  const { server } = await renderSettings();
  server.handle('post', '/me/delete', () => undefined);

  await deleteAccount();

  expect(await screen.findByText('Signed out')).toBeOnTheScreen();
  expect(server.getRequests('post', '/me/delete')).toMatchObject([
    { body: { password: 'old password' } },
  ]);
});

test('deleting the account erases the clock records on this phone', async () => {
  const { server, runtime } = await renderSettings();
  server.handle('post', '/me/delete', () => undefined);
  await act(() => runtime.duty.submitClockRecord({ type: 'in', fix: null, note: '' }));
  const readKeys = async () => (await AsyncStorage.getAllKeys()).join();
  expect(await readKeys()).toContain('daymark.queue');

  await deleteAccount();

  await waitFor(async () => expect(await readKeys()).not.toContain('daymark.queue'));
});

test('deleting the account erases only that member’s chat drafts', async () => {
  const { server, runtime } = await renderSettings();
  server.handle('post', '/me/delete', () => undefined);
  const { draftStore } = runtime.outbox;
  const ownKey = `${runtime.sessionStore.getState().member?.id}/thread`;
  draftStore.setState({ [ownKey]: { text: 'Mine' }, 'colleague/thread': { text: 'Theirs' } });

  await deleteAccount();

  await waitFor(() => expect(Object.keys(draftStore.getState())).toEqual(['colleague/thread']));
});

test('changes the password', async () => {
  const { server } = await renderSettings();

  await pressButton(/Change password/);
  await fillForm(PASSWORDS);
  await pressButton('Save password');

  expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  expect(server.getRequests('put', '/auth/password')).toMatchObject([
    { body: { current_password: 'old password', new_password: 'new password' } },
  ]);
});

test('keeps the input after a timeout, and saves on the retry', async () => {
  const { server } = await renderSettings();
  const restoreRoute = server.timeOut('put', '/auth/password');
  await pressButton(/Change password/);
  await fillForm(PASSWORDS);
  await pressButton('Save password');
  expect(await screen.findByText(/This is taking too long/)).toBeOnTheScreen();

  restoreRoute();
  await pressButton('Save password');

  expect(await screen.findByText('Password changed')).toBeOnTheScreen();
});

test('disables saving while offline and says why', async () => {
  const { services } = await renderSettings();
  await pressButton(/Profile/);

  await act(async () => services.network.setOnline(false));

  expect(screen.getByRole('button', { name: 'Save profile' })).toBeDisabled();
  expect(screen.getByText(/Reconnect to continue/)).toBeOnTheScreen();
});

test('turns location sharing off for a field member', async () => {
  const { runtime } = await renderSettings({ is_field: true });

  await setSwitch('Location sharing', false);

  expect(runtime.preferencesStore.getState().isLocationSharingEnabled).toBe(false);
});

test('offers the missing tracking set-up to a field member who shares', async () => {
  await renderSettings({ is_field: true });

  await pressButton('Turn on tracking');

  expect(await screen.findByText('Before you share your route')).toBeOnTheScreen();
});

test('offers no location sharing to a member who is not field staff', async () => {
  await renderSettings();

  expect(screen.queryByText('Location sharing')).not.toBeOnTheScreen();
});

test('applies the chosen theme', async () => {
  await renderSettings();

  await pressRadio('Dark');

  expect(screen.getByText('Settings')).toHaveStyle({ color: '#F9FAFB' });
});

test('revokes the token at sign-out', async () => {
  const { server } = await renderSettings();

  await pressButton('Sign out');
  await pressButton('Sign out');

  expect(await screen.findByText('Signed out')).toBeOnTheScreen();
  expect(server.getRequests('post', '/auth/logout')).toHaveLength(1);
});

test('warns about unsent records, and signs out while offline', async () => {
  const { runtime, services } = await renderSettings();
  await act(async () => {
    services.network.setOnline(false);
    await runtime.duty.submitClockRecord({ type: 'in', fix: null, note: '' });
  });

  await pressButton('Sign out');
  expect(screen.getByText(/1 unsent record\./)).toBeOnTheScreen();
  await pressButton('Sign out');

  expect(await screen.findByText('Signed out')).toBeOnTheScreen();
});
