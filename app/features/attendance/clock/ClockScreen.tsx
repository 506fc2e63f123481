import { useState } from 'react';

import { IconButton } from '../../../components';
import { MapScreen } from '../../../components/map/MapScreen';
import { useStableBounds } from '../../../components/map/useStableBounds';
import type { ScreenProps } from '../../../navigation/types';
import type { MapMarker } from '../../../services/map';
import { getBounds } from '../../../utils/geo';
import { usePortal } from '../../portal/queries';
import { useLocationAccess } from '../../tracking/useLocationAccess';
import { ClockHeading } from './components/ClockHeading';
import { ClockPanel } from './components/ClockPanel';
import { PositionRow } from './components/PositionRow';
import { checkGeofence, getGeofenceSites, isGeofenceRequired } from './geofence';
import { useDutyState } from './useDutyState';
import { usePosition } from './usePosition';

const INITIAL_PANEL_HEIGHT = 300;
const MAP_MARGIN_M = 70;

/** Clocks in or out at the member's position. It works offline, from the Portal's cached data. */
export function ClockScreen({ route: { params } }: ScreenProps<'Clock'>) {
  const { data: portal, isPending } = usePortal();
  const duty = useDutyState(portal);
  // Fixed once the duty state is known, so that the button cannot change under the member's thumb.
  const [fixedType, setFixedType] = useState(params?.type);
  const type = fixedType ?? (duty.status === 'on_duty' ? 'out' : 'in');
  if (!fixedType && !isPending) setFixedType(type);
  const [panelHeight, setPanelHeight] = useState(INITIAL_PANEL_HEIGHT);
  const [fitKey, setFitKey] = useState(0);
  const locationAccess = useLocationAccess();
  const position = usePosition(locationAccess.access);
  const { fix } = position;

  const shift = duty.status === 'off_duty' && type === 'out' ? undefined : duty.shift;
  const sites = getGeofenceSites(portal?.sites ?? [], shift);
  const geofence = fix ? checkGeofence(fix, sites) : undefined;
  const isRequired = type === 'in' && portal !== undefined && isGeofenceRequired(portal);

  const site = geofence?.site ?? sites[0];
  const bounds = useStableBounds(
    getBounds([site ?? [], fix ?? []].flat(), (site?.radius_m ?? 0) + MAP_MARGIN_M),
    [fitKey, site?.id, fix !== undefined, geofence?.isInside].join(),
  );
  const circles = site
    ? [{ id: site.id, center: site, radiusM: site.radius_m, label: site.name }]
    : [];
  const markers: MapMarker[] = fix
    ? [
        {
          id: 'member',
          kind: 'position',
          position: fix,
          accuracyM: fix.accuracyM,
          accessibilityLabel: 'Your position',
        },
      ]
    : [];

  return (
    <MapScreen
      map={{
        bounds,
        fitKey,
        circles,
        markers,
        accessibilityLabel: 'Map of your position and the work site',
      }}
      coveredHeight={panelHeight}
      offlineDetail={`You can still clock ${type}`}
      action={
        <IconButton
          icon="locate-outline"
          label="Centre the map"
          variant="floating"
          onPress={() => setFitKey(fitKey + 1)}
        />
      }
    >
      <ClockPanel
        type={type}
        requiredSites={isRequired ? sites : undefined}
        position={position}
        locationAccess={locationAccess}
        onHeightChange={setPanelHeight}
      >
        <ClockHeading type={type} duty={duty} shift={shift} portal={portal} />
        <PositionRow
          position={position}
          locationAccess={locationAccess}
          geofence={geofence}
          isGeofenceRequired={isRequired}
        />
      </ClockPanel>
    </MapScreen>
  );
}
