import { useState } from 'react';

import { Notice } from '../../../components';
import { useLocationAccess } from '../useLocationAccess';
import { useSetupStep } from '../useSetupStep';
import { TrackingSetupSheet } from './TrackingSetupSheet';

/** Tells a field member on duty that their route isn’t being recorded, and helps to fix it. */
export function TrackingOffNotice() {
  const locationAccess = useLocationAccess();
  const step = useSetupStep(locationAccess.access);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  if (isOpen && !step) closeSheet();

  return (
    <>
      {step && (
        <Notice
          tone="amber"
          icon="navigate-outline"
          message="Your route isn’t being recorded."
          action={{ label: 'Turn on tracking', onPress: () => setIsOpen(true) }}
        />
      )}
      <TrackingSetupSheet
        isOpen={isOpen}
        step={step}
        locationAccess={locationAccess}
        skipAction={{ label: 'Not now', onPress: closeSheet }}
        onClose={closeSheet}
      />
    </>
  );
}
