import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { CommonActions, type NavigationContainerRef } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Link, Portal } from '../api/schema';
import { useApi, useRuntime } from '../hooks';
import { createLinkAction, findRecordLink, parseLink } from './notificationLinks';
import type { RootParams } from './types';

interface HandlerProps {
  navigationRef: NavigationContainerRef<RootParams>;
}

/** Opens the record of a tapped push, or else the Inbox. Mount it once the navigator is ready. */
export function PushTapHandler({ navigationRef }: HandlerProps) {
  const { tapStore } = useRuntime().push;
  const message = useStore(tapStore, (state) => state.message);
  const { dismissAll } = useBottomSheetModal();
  const api = useApi();
  // If this fails, the entry stays unread in the Inbox.
  const { mutate: markRead } = useMutation({
    mutationFn: (link: Link) => api.post('/notifications/read', { body: { link } }),
  });

  useEffect(() => {
    if (!message) return;
    tapStore.setState({ message: null });
    dismissAll();
    navigationRef.dispatch(createLinkAction(message.data) ?? CommonActions.navigate('Inbox'));
    const link = parseLink(message.data);
    if (link) markRead(link);
  }, [navigationRef, message, tapStore, dismissAll, markRead]);

  return null;
}

/** Marks the Inbox entries of a record read when it is opened from any screen. */
export function RecordReadHandler({ navigationRef }: HandlerProps) {
  const { api, queryClient } = useRuntime();

  useEffect(
    () =>
      navigationRef.addListener('state', () => {
        const link = findRecordLink(navigationRef.getCurrentRoute());
        const unreadCount = queryClient.getQueryData<Portal>(['portal'])?.unread_notification_count;
        if (!link || !unreadCount) return;
        // A mutation would refetch the record. The server's live event updates the count instead.
        api.post('/notifications/read', { body: { link } }).catch(() => undefined);
      }),
    [navigationRef, api, queryClient],
  );

  return null;
}
