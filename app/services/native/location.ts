import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Linking } from 'react-native';

import type { LocationFix, LocationService, LocationTaskHandler } from '../location';
import { toPermissionStatus } from './permissionStatus';

const TASK_NAME = 'daymark-route-tracking';

// Android combines the time and distance intervals with AND and iOS ignores the time interval,
// so the task oversamples and `selectTrackPoints` applies the rule.
const TASK_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 5_000,
  distanceInterval: 0,
  deferredUpdatesInterval: 30_000,
  deferredUpdatesDistance: 0,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Sharing your work route',
    notificationBody: 'Daymark stops recording when you clock out.',
    killServiceOnDestroy: false,
  },
};

function toFix({ coords, timestamp, mocked }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    timestamp: Math.round(timestamp),
    accuracyM: coords.accuracy ?? -1,
    speed: coords.speed !== null && coords.speed >= 0 ? coords.speed : null,
    isMock: mocked ?? false,
  };
}

export const nativeLocation: LocationService = {
  async getAccess() {
    const [isServiceEnabled, foreground, background] = await Promise.all([
      Location.hasServicesEnabledAsync(),
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
    ]);
    return {
      isServiceEnabled,
      foreground: toPermissionStatus(foreground),
      background: toPermissionStatus(background),
      isPrecise:
        foreground.android?.accuracy !== 'coarse' && foreground.ios?.accuracy !== 'reduced',
    };
  },
  async requestForegroundPermission() {
    await Location.requestForegroundPermissionsAsync();
  },
  async requestBackgroundPermission() {
    await Location.requestBackgroundPermissionsAsync();
  },
  openSettings: () => Linking.openSettings(),
  async getCurrentFix() {
    return toFix(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }));
  },
  async getLastKnownFix(maxAgeMs) {
    const position = await Location.getLastKnownPositionAsync({
      maxAge: maxAgeMs,
      requiredAccuracy: 200,
    });
    return position && toFix(position);
  },
  async watchFixes(listener) {
    const subscription = await Location.watchPositionAsync(
      { accuracy: Location.Accuracy.High, timeInterval: 2_000, distanceInterval: 0 },
      (position) => listener(toFix(position)),
    );
    return () => subscription.remove();
  },
  startTracking: () => Location.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS),
  async stopTracking() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
};

/**
 * Routes the background task's events to `handler`. Call it at module scope of the entry file:
 * an event for an undefined task unregisters the task.
 */
export function defineLocationTask(handler: LocationTaskHandler): void {
  TaskManager.defineTask<{ locations: Location.LocationObject[] } | null>(
    TASK_NAME,
    ({ data, error }) =>
      error || !data
        ? handler.handleLocationError()
        : handler.handleFixes(data.locations.map(toFix)),
  );
}
