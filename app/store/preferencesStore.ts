import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type ThemePreference = 'system' | 'light' | 'dark';

/** Settings of this phone. They survive sign-out. Change them with `setState`. */
export interface Preferences {
  theme: ThemePreference;
  isLocationSharingEnabled: boolean;
  hasAcknowledgedBatteryWarning: boolean;
}

/** Creates the preferences store. `persist.rehydrate()` loads the stored values. */
export function createPreferencesStore() {
  return createStore<Preferences>()(
    persist(
      (): Preferences => ({
        theme: 'system',
        isLocationSharingEnabled: true,
        hasAcknowledgedBatteryWarning: false,
      }),
      { name: 'daymark.preferences', storage: createJSONStorage(() => AsyncStorage) },
    ),
  );
}

export type PreferencesStore = ReturnType<typeof createPreferencesStore>;
