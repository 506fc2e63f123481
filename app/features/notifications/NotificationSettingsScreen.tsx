import { ListCard, ListSkeleton, QueryState, Screen, SwitchField, Text } from '../../components';
import { useIsOffline } from '../../hooks';
import { PushPermissionNotice } from './components/PushPermissionNotice';
import { NOTIFICATION_KINDS } from './kinds';
import { useNotificationSettings } from './queries';

/** One switch for each kind of push. */
export function NotificationSettingsScreen() {
  const { query, saveSettings } = useNotificationSettings();
  const isOffline = useIsOffline();

  return (
    <Screen title="Notifications" offlineDetail="Reconnect to change these">
      <PushPermissionNotice />
      <QueryState query={query} skeleton={<ListSkeleton rowCount={NOTIFICATION_KINDS.length} />}>
        {({ muted_kinds }) => (
          <>
            <ListCard>
              {NOTIFICATION_KINDS.map(({ kind, ...row }) => (
                <SwitchField
                  key={kind}
                  {...row}
                  value={!muted_kinds.includes(kind)}
                  isDisabled={isOffline}
                  onChange={(isEnabled) => {
                    const otherKinds = muted_kinds.filter((other) => other !== kind);
                    saveSettings({ muted_kinds: isEnabled ? otherKinds : [...otherKinds, kind] });
                  }}
                />
              ))}
            </ListCard>
            <Text variant="secondary" className="px-1">
              Anything that you turn off still shows in the app.
            </Text>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
