import type { Screens } from '../../navigation/types';

export type NotificationsParams = Record<never, never>;

export const notificationsScreens: Screens<NotificationsParams> = {};
