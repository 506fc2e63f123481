import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../hooks';
import type { LocationAccess } from '../../services/location';

export type LocationAccessState = ReturnType<typeof useLocationAccess>;

const NO_ACCESS: LocationAccess = {
  isServiceEnabled: false,
  foreground: 'blocked',
  background: 'blocked',
  isPrecise: false,
};

/** The phone's location access, read again after each prompt and each return from Settings. */
export function useLocationAccess() {
  const { location } = useServices();
  const [access, setAccess] = useState<LocationAccess>();

  const refreshAccess = useCallback(
    () => location.getAccess().then(setAccess, () => setAccess(NO_ACCESS)),
    [location],
  );

  useEffect(() => {
    void refreshAccess();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshAccess();
    });
    return () => subscription.remove();
  }, [refreshAccess]);

  const requestPermission = useCallback(
    async (scope: 'foreground' | 'background') => {
      const request =
        scope === 'foreground'
          ? location.requestForegroundPermission()
          : location.requestBackgroundPermission();
      // The answer is read back either way, so a rejected prompt shows as a refusal.
      await request.then(refreshAccess, refreshAccess);
    },
    [location, refreshAccess],
  );

  return { access, requestPermission };
}
