import { act, screen, waitFor } from '@testing-library/react-native';

import {
  buildNotification,
  createMemoryServer,
  getCurrentScreenName,
  pressButton,
  renderScreen,
  setSwitch,
} from '../../../tests/support';
import type { Notification } from '../../api/schema';
import { notificationsScreens } from './routes';

function renderInbox(...notifications: Notification[]) {
  const server = createMemoryServer();
  server.database.notifications.push(...notifications);
  return renderScreen({ ...notificationsScreens, RequestDetail: () => null }, 'Inbox', { server });
}

test('an entry opens its record and is marked read', async () => {
  const notification = buildNotification({ link: { type: 'request', id: crypto.randomUUID() } });
  const { server } = await renderInbox(notification, buildNotification({ title: 'Other' }));

  await pressButton(/^Unread, Your request was approved/);

  expect(getCurrentScreenName()).toBe('RequestDetail');
  expect(server.database.notifications.map(({ is_read }) => is_read)).toEqual([true, false]);
});

test('marks every entry read', async () => {
  await renderInbox(buildNotification(), buildNotification());
  await screen.findByText('2 unread');

  await pressButton('Mark all as read');

  await waitFor(() => expect(screen.queryAllByRole('button', { name: /^Unread/ })).toEqual([]));
});

test('asks for the permission when the member turns notifications on', async () => {
  const { services, runtime } = await renderInbox();
  services.push.setPermission('requestable');
  await act(() => runtime.queryClient.invalidateQueries());

  await pressButton('Turn on notifications');

  expect(await services.push.getPermission()).toBe('granted');
});

test('mutes two kinds in a row', async () => {
  const { server } = await renderScreen(notificationsScreens, 'NotificationSettings');

  await setSwitch('Reminders', false);
  await waitFor(() => expect(screen.getByLabelText('Reminders')).toHaveProp('value', false));
  await setSwitch('Approvals', false);

  await waitFor(() =>
    expect(server.getRequests('put', '/notification-settings').at(-1)?.body).toEqual({
      muted_kinds: ['reminder', 'approval'],
    }),
  );
});

test('reverts a switch whose change was not saved', async () => {
  const { server } = await renderScreen(notificationsScreens, 'NotificationSettings');
  server.fail('put', '/notification-settings', 500);

  await setSwitch('Reminders', false);

  await screen.findByText(/Something went wrong/);
  await waitFor(() => expect(screen.getByLabelText('Reminders')).toHaveProp('value', true));
});
