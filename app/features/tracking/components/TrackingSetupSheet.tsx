import { useState } from 'react';
import { Platform, View } from 'react-native';

import {
  Button,
  Divider,
  IconCircle,
  ListRow,
  Sheet,
  Text,
  type IconName,
} from '../../../components';
import { useRuntime } from '../../../hooks';
import type { SetupStep } from '../setupSteps';
import type { LocationAccessState } from '../useLocationAccess';

const ALWAYS_OPTION = Platform.select({ ios: 'Always', default: 'Allow all the time' });

const STEP_CONTENT: Record<SetupStep, { icon: IconName; title: string; message: string }> = {
  battery: {
    icon: 'battery-half-outline',
    title: 'Before you share your route',
    message:
      'Daymark collects location data to record your work route while you are clocked in, even when the app is closed or not in use.',
  },
  sharing: {
    icon: 'navigate-outline',
    title: 'Location sharing is off',
    message:
      'Turn it on to record your route while you are clocked in. You can turn it off again in Settings.',
  },
  services: {
    icon: 'location-outline',
    title: 'Turn on location',
    message:
      'Location is switched off on this phone. Switch it on in your phone’s settings, then come back.',
  },
  foreground: {
    icon: 'location-outline',
    title: 'Allow location access',
    message: 'Daymark needs your location to confirm where you clock in and to record your route.',
  },
  precise: {
    icon: 'locate-outline',
    title: 'Use precise location',
    message:
      'An approximate position is too rough for a route. Turn on precise location for Daymark in your phone’s settings.',
  },
  background: {
    icon: 'navigate-outline',
    title: 'Allow location all the time',
    message: `Choose “${ALWAYS_OPTION}” so that your route continues with the phone in your pocket. Nothing is recorded off duty.`,
  },
};

function TrackingFacts() {
  return (
    <View>
      <ListRow
        icon="battery-charging-outline"
        tone="amber"
        title="It uses more battery"
        subtitle="Continuous GPS can shorten battery life"
      />
      <Divider />
      <ListRow
        icon="eye-outline"
        tone="blue"
        title="It is linked to your name"
        subtitle="Seen by you, your managers and admins"
      />
      <Divider />
      <ListRow
        icon="stop-circle-outline"
        tone="green"
        title="It stops when you clock out"
        subtitle="Or after 14 hours. Routes are kept 90 days"
      />
    </View>
  );
}

interface TrackingSetupSheetProps {
  isOpen: boolean;
  /** The sheet closes when no step remains. */
  step: SetupStep | undefined;
  locationAccess: LocationAccessState;
  skipAction: { label: string; onPress: () => void };
  onClose: () => void;
}

/** The battery warning and the permission prompts, each explained before the system asks. */
export function TrackingSetupSheet({
  isOpen,
  step,
  locationAccess,
  skipAction,
  onClose,
}: TrackingSetupSheetProps) {
  const { services, preferencesStore, duty } = useRuntime();
  const { access, requestPermission } = locationAccess;
  const [promptedScope, setPromptedScope] = useState<SetupStep>();
  // The last step stays on screen while the sheet slides away.
  const [shownStep, setShownStep] = useState<SetupStep>(step ?? 'battery');
  if (step && step !== shownStep) setShownStep(step);

  async function promptForPermission(scope: 'foreground' | 'background') {
    await requestPermission(scope);
    setPromptedScope(scope);
    void duty.synchronise();
  }

  function acknowledgeWarning() {
    preferencesStore.setState({ hasAcknowledgedBatteryWarning: true });
    if (access?.foreground === 'requestable') void promptForPermission('foreground');
  }

  function getPrimaryAction() {
    if (shownStep === 'battery')
      return { label: 'I understand, continue', onPress: acknowledgeWarning };
    if (shownStep === 'sharing') {
      return {
        label: 'Turn on sharing',
        onPress: () => void preferencesStore.setState({ isLocationSharingEnabled: true }),
      };
    }
    const isPermission = shownStep === 'foreground' || shownStep === 'background';
    // After "Allow Once", iOS still reports the background prompt as available and never shows it.
    if (isPermission && access?.[shownStep] === 'requestable' && promptedScope !== shownStep) {
      return { label: 'Continue', onPress: () => void promptForPermission(shownStep) };
    }
    return { label: 'Open phone settings', onPress: () => void services.location.openSettings() };
  }

  const { icon, title, message } = STEP_CONTENT[shownStep];
  return (
    <Sheet isOpen={isOpen && step !== undefined} onClose={onClose}>
      <IconCircle icon={icon} tone={shownStep === 'battery' ? 'amber' : 'blue'} size={56} />
      <View className="gap-1">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text color="muted">{message}</Text>
      </View>
      {shownStep === 'battery' && <TrackingFacts />}
      <View className="mt-1">
        <Button {...getPrimaryAction()} />
        <Button {...skipAction} variant="text" />
      </View>
    </Sheet>
  );
}
