import { Linking } from 'react-native';

import { Notice } from '../../../components';
import { usePushPermission } from '../queries';

/** Offers to turn notifications on while they are off. `isHiddenWhenBlocked` accepts a refusal. */
export function PushPermissionNotice({ isHiddenWhenBlocked }: { isHiddenWhenBlocked?: boolean }) {
  const { status, requestPermission } = usePushPermission();
  if (status === 'requestable') {
    return (
      <Notice
        icon="notifications-outline"
        message="Hear about approvals and shift changes as they happen."
        action={{ label: 'Turn on notifications', onPress: requestPermission }}
      />
    );
  }
  if (status !== 'blocked' || isHiddenWhenBlocked) return null;
  return (
    <Notice
      tone="amber"
      icon="notifications-off-outline"
      message="Notifications for Daymark are turned off on this phone."
      action={{ label: 'Open phone settings', onPress: () => void Linking.openSettings() }}
    />
  );
}
