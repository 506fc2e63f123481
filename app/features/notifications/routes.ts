import type { Screens } from '../../navigation/types';
import { InboxScreen } from './InboxScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

export type NotificationsParams = {
  Inbox: undefined;
  NotificationSettings: undefined;
};

export const notificationsScreens: Screens<NotificationsParams> = {
  Inbox: InboxScreen,
  NotificationSettings: NotificationSettingsScreen,
};
