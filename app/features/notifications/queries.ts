import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { NotificationSettings } from '../../api/schema';
import { showErrorToast } from '../../components';
import { useApi, usePagedQuery, useServices } from '../../hooks';

const SETTINGS_KEY = ['notification-settings'];

/** The member's inbox, newest first, page by page. */
export function useNotifications() {
  const api = useApi();
  return usePagedQuery(['notifications'], (page) => api.get('/notifications', { query: page }));
}

/** The muted kinds. A change shows at once, and is reverted if the server does not store it. */
export function useNotificationSettings() {
  const api = useApi();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: SETTINGS_KEY,
    queryFn: () => api.get('/notification-settings'),
  });
  const update = useMutation({
    // Changes in one scope are sent in order.
    scope: { id: 'notification-settings' },
    mutationFn: (body: NotificationSettings) => api.put('/notification-settings', { body }),
    onSuccess: (settings) => queryClient.setQueryData(SETTINGS_KEY, settings),
    onError: (error) => showErrorToast(error.message),
  });
  return {
    query: { ...query, data: update.isPending ? update.variables : query.data },
    saveSettings: update.mutate,
  };
}

/** The phone's notification permission. It is read again when the app returns to the foreground. */
export function usePushPermission() {
  const { push } = useServices();
  const { data: status, refetch } = useQuery({
    queryKey: ['push-permission'],
    queryFn: () => push.getPermission(),
  });

  async function requestPermission() {
    await push
      .requestPermission()
      .catch(() => showErrorToast('Notifications couldn’t be turned on. Try again.'));
    await refetch();
  }

  return { status, requestPermission };
}
