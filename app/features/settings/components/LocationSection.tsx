import { useNavigation } from '@react-navigation/native';

import { ListCard, ListRow, SectionHeader, SwitchField } from '../../../components';
import { usePreference } from '../../../hooks';
import { TrackingOffNotice } from '../../tracking/components/TrackingOffNotice';

/** A field member's sharing switch, any missing set-up step, and who opened their routes. */
export function LocationSection() {
  const navigation = useNavigation();
  const [isSharing, setIsSharing] = usePreference('isLocationSharingEnabled');
  return (
    <>
      <SectionHeader title="Location" />
      <ListCard>
        <SwitchField
          icon="navigate-outline"
          tone="green"
          label="Location sharing"
          hint={
            isSharing
              ? 'Records your route on duty, for your managers and admins to see'
              : 'No route is recorded. You can still clock in and out'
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
      {isSharing && <TrackingOffNotice message="This phone isn’t set up to record your route." />}
    </>
  );
}
