import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';

import { ListCard, ListRow, Screen, SectionHeader, SegmentedControl, Text } from '../../components';
import { useMember, useOrganisation, usePreference } from '../../hooks';
import { MemberCard } from '../organisation/components/MemberCard';
import { LocationSection } from './components/LocationSection';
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
          icon="notifications-outline"
          tone="amber"
          title="Notifications"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow
          icon="star-outline"
          tone="green"
          title="Portal shortcuts"
          onPress={() => navigation.navigate('Shortcuts')}
        />
      </ListCard>

      {member.is_field && <LocationSection />}

      <SectionHeader title="Appearance" />
      <SegmentedControl options={THEME_OPTIONS} value={theme} onChange={setTheme} />

      <SectionHeader title="Account" />
      <ListCard>
        <ListRow
          icon="lock-closed-outline"
          tone="violet"
          title="Change password"
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon="trash-outline"
          tone="red"
          title="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>

      <SignOutButton />
      <Text variant="secondary" className="text-center">
        Daymark {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
