import type { LocationAccess } from '../../services/location';
import type { Preferences } from '../../store/preferencesStore';

export type SetupStep =
  'battery' | 'sharing' | 'services' | 'foreground' | 'precise' | 'background';

/**
 * The first thing that keeps a field member from being tracked, or undefined when nothing does.
 * The location task starts without the access conditions, and then delivers nothing usable.
 */
export function getSetupStep(
  preferences: Pick<Preferences, 'hasAcknowledgedBatteryWarning' | 'isLocationSharingEnabled'>,
  access: LocationAccess,
): SetupStep | undefined {
  if (!preferences.isLocationSharingEnabled) return 'sharing';
  if (!preferences.hasAcknowledgedBatteryWarning) return 'battery';
  if (!access.isServiceEnabled) return 'services';
  if (access.foreground !== 'granted') return 'foreground';
  if (!access.isPrecise) return 'precise';
  if (access.background !== 'granted') return 'background';
  return undefined;
}
