import { useState } from 'react';

import { Notice } from '../../../components';
import { useLocationAccess } from '../useLocationAccess';
import { useSetupStep } from '../useSetupStep';
import { TrackingSetupSheet } from './TrackingSetupSheet';

/** Shows `message` while a field member cannot be tracked, and opens the missing set-up steps. */
export function TrackingOffNotice({ message }: { message: string }) {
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
          message={message}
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
