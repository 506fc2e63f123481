import { ActivityIndicator } from 'react-native';

import { Button, ListRow, type ListRowProps } from '../../../../components';
import { useServices } from '../../../../hooks';
import type { LocationFix } from '../../../../services/location';
import { useTheme } from '../../../../theme';
import { formatDistance } from '../../../../utils/format';
import type { LocationAccessState } from '../../../tracking/useLocationAccess';
import type { GeofenceCheck } from '../geofence';
import type { PositionState } from '../usePosition';

interface PositionRowProps {
  position: PositionState;
  locationAccess: LocationAccessState;
  geofence: GeofenceCheck | undefined;
  isGeofenceRequired: boolean;
}

function describeFix(
  fix: LocationFix,
  { geofence, isGeofenceRequired }: PositionRowProps,
): ListRowProps {
  const accuracyText = `Accurate to ${formatDistance(fix.accuracyM)}`;
  if (!geofence) return { icon: 'locate-outline', title: 'Location found', subtitle: accuracyText };

  const { site, distanceM, isInside } = geofence;
  if (isInside) {
    return {
      icon: 'checkmark-circle-outline',
      tone: 'green',
      title: `Inside ${site.name}`,
      subtitle: accuracyText,
    };
  }
  return {
    icon: 'alert-circle-outline',
    tone: isGeofenceRequired ? 'red' : 'amber',
    title: `${formatDistance(distanceM)} from ${site.name}`,
    subtitle: isGeofenceRequired
      ? 'Go to the site to clock in'
      : 'Your record will be marked “Outside site”',
  };
}

/** Where the member is in relation to the site or, without a position, how to get one. */
export function PositionRow(props: PositionRowProps) {
  const { position, locationAccess, isGeofenceRequired } = props;
  const { location } = useServices();
  const { colors } = useTheme();

  if (position.fix) {
    const isApproximate = locationAccess.access?.isPrecise === false;
    const settingsButton = (
      <Button label="Use precise" variant="text" isCompact onPress={location.openSettings} />
    );
    return (
      <ListRow
        {...describeFix(position.fix, props)}
        trailing={isApproximate ? settingsButton : undefined}
      />
    );
  }
  if (position.status === 'locating') {
    return (
      <ListRow
        icon="locate-outline"
        title="Finding your location"
        subtitle="This can take a few seconds"
        trailing={<ActivityIndicator aria-hidden color={colors.muted} />}
      />
    );
  }

  const openSettings = { label: 'Settings', onPress: location.openSettings };
  const requestPermission = {
    label: 'Allow',
    onPress: () => locationAccess.requestPermission('foreground'),
  };
  const canPrompt = locationAccess.access?.foreground === 'requestable';
  const { title, action } = {
    services_off: { title: 'Location is switched off', action: openSettings },
    denied: { title: 'No location access', action: canPrompt ? requestPermission : openSettings },
    no_fix: {
      title: 'Location not found',
      action: { label: 'Try again', onPress: position.retry },
    },
  }[position.status === 'found' ? 'no_fix' : position.status];

  return (
    <ListRow
      icon="location-outline"
      tone={isGeofenceRequired ? 'red' : 'amber'}
      title={title}
      subtitle={
        isGeofenceRequired
          ? 'Needed to clock in at your site'
          : 'Your record will be marked “No location”'
      }
      trailing={<Button {...action} variant="text" isCompact />}
    />
  );
}
