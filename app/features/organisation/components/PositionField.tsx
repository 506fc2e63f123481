import { useState } from 'react';
import { View } from 'react-native';

import { Button, Field, Notice, type FieldProps } from '../../../components';
import { useServices } from '../../../hooks';
import { acquireFix } from '../../../services/acquireFix';
import type { LocationFix, LocationService } from '../../../services/location';
import { formatDistance } from '../../../utils/format';
import { getBounds, type Coordinates } from '../../../utils/geo';

interface PositionFieldProps extends FieldProps<Coordinates | null> {
  /** What the pin marks, for screen readers. Defaults to "Site". */
  label?: string;
  radiusM: number;
  /** The map opens on these until there is a pin. */
  landmarks: Coordinates[];
}

const LANDMARK_MARGIN_M = 1000;
/** Keeps the scale constant for small radii, so that the circle visibly grows. */
const MIN_PIN_MARGIN_M = 250;

const FAILURE_MESSAGES = {
  disabled: 'Location is off on this phone. Turn it on, or tap the map instead.',
  denied: 'Daymark isn’t allowed to use your location. Allow it, or tap the map instead.',
  unavailable: 'We couldn’t find your position. Try again outdoors, or tap the map instead.',
};

type LocateResult = LocationFix | keyof typeof FAILURE_MESSAGES;

async function locatePhone(location: LocationService): Promise<LocateResult> {
  const { isServiceEnabled, foreground } = await location.getAccess();
  if (!isServiceEnabled) return 'disabled';
  if (foreground === 'requestable') await location.requestForegroundPermission();
  if ((await location.getAccess()).foreground !== 'granted') return 'denied';
  return (await acquireFix(location)) ?? 'unavailable';
}

/** A pin with its geofence, placed by a tap, a drag or the phone's position. */
export function PositionField({
  label = 'Site',
  value,
  onChange,
  error,
  radiusM,
  landmarks,
}: PositionFieldProps) {
  const { MapView, location } = useServices();
  const [isLocating, setIsLocating] = useState(false);
  const [result, setResult] = useState<LocateResult>();

  function handleMove({ lat, lng }: Coordinates) {
    setResult(undefined);
    onChange({ lat, lng });
  }

  async function handleLocate() {
    setIsLocating(true);
    const nextResult = await locatePhone(location).catch(() => 'unavailable' as const);
    if (typeof nextResult !== 'string') handleMove(nextResult);
    setResult(nextResult);
    setIsLocating(false);
  }

  return (
    <>
      <Field
        label="Position"
        error={error}
        hint={value ? 'Drag the pin or tap the map to move it.' : 'Tap the map to place the pin.'}
      >
        <View className="h-64 overflow-hidden rounded-card border border-border">
          <MapView
            accessibilityLabel={`Map of the ${label.toLowerCase()}`}
            bounds={
              value
                ? getBounds([value], Math.max(radiusM, MIN_PIN_MARGIN_M))
                : getBounds(landmarks, LANDMARK_MARGIN_M)
            }
            circles={value ? [{ id: 'geofence', center: value, radiusM }] : []}
            markers={
              value
                ? [
                    {
                      id: 'pin',
                      kind: 'pin',
                      position: value,
                      accessibilityLabel: `${label} pin`,
                      onDragEnd: handleMove,
                    },
                  ]
                : []
            }
            onPress={handleMove}
          />
        </View>
      </Field>
      {typeof result === 'string' && (
        <Notice
          tone="amber"
          message={FAILURE_MESSAGES[result]}
          action={
            result === 'denied'
              ? { label: 'Open phone settings', onPress: () => void location.openSettings() }
              : undefined
          }
        />
      )}
      {typeof result === 'object' && result.accuracyM > radiusM && (
        <Notice
          tone="amber"
          message={`Your position is only accurate to ${formatDistance(result.accuracyM)}. Check the pin before you save.`}
        />
      )}
      <Button
        label="Use my position"
        icon="locate-outline"
        variant="secondary"
        isLoading={isLocating}
        onPress={handleLocate}
      />
    </>
  );
}
