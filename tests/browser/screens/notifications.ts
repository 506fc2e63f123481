import type { ScreenDefinition } from '../support/screenDefinition';

export const screens: ScreenDefinition[] = [
  { name: 'inbox', login: 'manager', route: 'Inbox', text: 'Mark all as read' },
  {
    name: 'inbox-empty',
    login: 'employee',
    route: 'Inbox',
    async arrange(page) {
      await page.route('**/notifications', (route) =>
        route.fulfill({ json: { items: [], next_cursor: null } }),
      );
      await page.route('**/portal', async (route) => {
        const portal = await (await route.fetch()).json();
        await route.fulfill({ json: { ...portal, unread_notification_count: 0 } });
      });
    },
    text: 'No notifications yet',
  },
  {
    name: 'notification-settings',
    login: 'employee',
    route: 'NotificationSettings',
    arrange: (page) => page.evaluate(() => daymarkDev.services.push.setPermission('requestable')),
    text: 'Schedule changes',
    isIsolated: true,
  },
];
