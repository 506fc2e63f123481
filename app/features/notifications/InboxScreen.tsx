import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';

import type { Notification } from '../../api/schema';
import { IconButton, PagedList, Screen, SectionHeader } from '../../components';
import { useApi, useApiAction, useIsOffline, useTimeValue } from '../../hooks';
import { createLinkAction } from '../../navigation/notificationLinks';
import type { ScreenProps } from '../../navigation/types';
import { formatNumber } from '../../utils/format';
import { usePortal } from '../portal/queries';
import { NotificationRow } from './components/NotificationRow';
import { PushPermissionNotice } from './components/PushPermissionNotice';
import { useNotifications } from './queries';

const MINUTE_MS = 60_000;

/** Every notification of the member. An entry opens its record. */
export function InboxScreen({ navigation }: ScreenProps<'Inbox'>) {
  const api = useApi();
  const isOffline = useIsOffline();
  const notifications = useNotifications();
  const unreadCount = usePortal().data?.unread_notification_count ?? 0;
  const now = useTimeValue((time) => time - (time % MINUTE_MS), MINUTE_MS);
  // A failure is not reported: the entry stays unread, and its record still opens.
  const markRead = useMutation({
    mutationFn: (id: string) => api.post('/notifications/read', { body: { ids: [id] } }),
  });
  const markAllRead = useApiAction({
    request: () => api.post('/notifications/read', { body: {} }),
    successMessage: 'All marked as read',
  });

  function openNotification({ id, is_read, link }: Notification) {
    // The second tap of a double tap would push the record again.
    if (!navigation.isFocused()) return;
    if (!is_read) markRead.mutate(id);
    const action = createLinkAction(link);
    if (action) navigation.dispatch(action);
  }

  return (
    <Screen
      title="Inbox"
      isScrollable={false}
      action={
        <IconButton
          icon="options-outline"
          label="Notification settings"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    >
      <PagedList
        query={notifications}
        header={
          <View className="gap-3">
            <PushPermissionNotice isHiddenWhenBlocked />
            {unreadCount > 0 && (
              <SectionHeader
                title={`${formatNumber(unreadCount)} unread`}
                action={
                  isOffline
                    ? undefined
                    : { label: 'Mark all as read', onPress: () => markAllRead.run() }
                }
              />
            )}
          </View>
        }
        getKey={({ id }) => id}
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            now={now}
            onPress={() => openNotification(notification)}
          />
        )}
        empty={{
          icon: 'notifications-outline',
          title: 'No notifications yet',
          message: 'Approvals and shift changes show here.',
        }}
      />
    </Screen>
  );
}
