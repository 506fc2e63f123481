import { useStore } from 'zustand';

import { Field, ListRow } from '../../app/components';
import type { FakeNotification, FakePush } from '../services/push';

const MAX_ROW_COUNT = 3;

interface ReceivedPushesProps {
  push: FakePush;
  onTap: (notification: FakeNotification) => void;
}

/** The latest pushes to this device, in place of the phone's notification tray. */
export function ReceivedPushes({ push, onTap }: ReceivedPushesProps) {
  const notifications = useStore(push.store).notifications.slice(-MAX_ROW_COUNT).reverse();
  return (
    <Field label="Pushes" hint={notifications.length === 0 ? 'None received yet.' : undefined}>
      {notifications.map((notification) => (
        <ListRow
          key={notification.id}
          icon="notifications-outline"
          title={notification.title}
          subtitle={notification.body}
          onPress={() => onTap(notification)}
        />
      ))}
    </Field>
  );
}
