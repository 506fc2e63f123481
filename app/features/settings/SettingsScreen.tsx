import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';

import {
  Button,
  ListCard,
  ListRow,
  Screen,
  SectionHeader,
  SegmentedControl,
  SwitchField,
  Text,
} from '../../components';
import { useMember, useOrganisation, usePreference } from '../../hooks';
import { MemberCard } from '../organisation/components/MemberCard';
import { SignOutButton } from './components/SignOutButton';

const THEME_OPTIONS = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

/** The Settings tab. */
export function SettingsScreen() {
  const navigation = useNavigation();
  const member = useMember();
  const organisation = useOrganisation();
  const [theme, setTheme] = usePreference('theme');
  const [isSharing, setIsSharing] = usePreference('isLocationSharingEnabled');

  return (
    <Screen title="Settings" hasLargeTitle>
      <MemberCard member={member} subtitle={organisation.name} />
      <ListCard>
        <ListRow
          icon="person-outline"
          title="Profile"
          subtitle={member.email}
          onPress={() => navigation.navigate('Profile')}
        />
        <ListRow
          icon="lock-closed-outline"
          tone="violet"
          title="Change password"
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon="notifications-outline"
          tone="amber"
          title="Notifications"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </ListCard>

      {member.is_field && (
        <>
          <SectionHeader title="Location" />
          <ListCard>
            <SwitchField
              icon="navigate-outline"
              tone="green"
              label="Location sharing"
              hint={
                isSharing
                  ? 'Your route is recorded while you are clocked in. You, your managers and admins can see it.'
                  : 'Your route isn’t recorded. You can still clock in and out.'
              }
              value={isSharing}
              onChange={setIsSharing}
            />
            <ListRow
              icon="eye-outline"
              tone="violet"
              title="Who viewed my route"
              onPress={() => navigation.navigate('RouteViews')}
            />
          </ListCard>
        </>
      )}

      <SectionHeader title="Appearance" />
      <SegmentedControl options={THEME_OPTIONS} value={theme} onChange={setTheme} />

      <SignOutButton />
      <Button
        label="Delete my account"
        variant="text"
        isCompact
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      <Text variant="secondary" className="text-center">
        Daymark {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
