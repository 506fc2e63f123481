import { useCallback, useEffect, useRef, useState } from 'react';

import { useServices } from '../../../hooks';
import { acquireFix, isCurrentFix } from '../../../services/acquireFix';
import type { LocationAccess, LocationFix } from '../../../services/location';

export type PositionStatus = 'services_off' | 'denied' | 'locating' | 'no_fix' | 'found';

export type PositionState = ReturnType<typeof usePosition>;

function getStatus(
  access: LocationAccess | undefined,
  fix: LocationFix | null | undefined,
): PositionStatus {
  if (!access) return 'locating';
  if (!access.isServiceEnabled) return 'services_off';
  if (access.foreground !== 'granted') return 'denied';
  if (fix === undefined) return 'locating';
  return fix ? 'found' : 'no_fix';
}

/** Follows the phone's position while `access` allows it. */
export function usePosition(access: LocationAccess | undefined) {
  const { location } = useServices();
  /** Undefined until the first attempt has ended. */
  const [fix, setFix] = useState<LocationFix | null>();
  const pendingFix = useRef<Promise<LocationFix | null>>(undefined);
  const canLocate = access?.isServiceEnabled && access.foreground === 'granted';

  const requestFix = useCallback(() => {
    pendingFix.current ??= acquireFix(location).then((acquiredFix) => {
      pendingFix.current = undefined;
      // The watcher may have reported a fix while this request timed out.
      setFix((known) => acquiredFix ?? (known && isCurrentFix(known, Date.now()) ? known : null));
      return acquiredFix;
    });
    return pendingFix.current;
  }, [location]);

  useEffect(() => {
    if (!canLocate) return;
    void requestFix();
    const subscription = location
      .watchFixes((watchedFix) => isCurrentFix(watchedFix, Date.now()) && setFix(watchedFix))
      // `requestFix` reports the same failure as no fix.
      .catch(() => undefined);
    return () => void subscription.then((unsubscribe) => unsubscribe?.());
  }, [canLocate, location, requestFix]);

  const status = getStatus(access, fix);
  return {
    status,
    fix: status === 'found' ? fix : undefined,
    /** The known fix if it is recent, or else a new one. */
    getCurrentFix: async () => (fix && isCurrentFix(fix, Date.now()) ? fix : requestFix()),
    retry() {
      setFix(undefined);
      void requestFix();
    },
  };
}
