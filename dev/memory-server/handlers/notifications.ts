import type { NotificationSettings } from '../../../app/api/schema';
import type { Database } from '../database';
import { buildPage } from '../fixtures';
import type { Router } from '../router';

/** The inbox, the muted kinds and the push token. */
export function addNotificationHandlers({ handle }: Router, database: Database) {
  let settings: NotificationSettings = { muted_kinds: [] };

  handle('get', '/notifications', () => buildPage(database.notifications));
  handle('post', '/notifications/read', ({ body }) => {
    for (const notification of database.notifications) {
      const { link } = notification;
      if (body.link && (body.link.type !== link?.type || body.link.id !== link.id)) continue;
      notification.is_read ||= body.ids?.includes(notification.id) ?? true;
    }
  });
  handle('get', '/notification-settings', () => settings);
  handle('put', '/notification-settings', ({ body }) => (settings = body));
  handle('put', '/device', () => {});
}
