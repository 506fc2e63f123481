import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import type { ClockType, Site } from '../../../../api/schema';
import { Button, Input, Notice, useBottomInset } from '../../../../components';
import { FLOATING_SHADOW } from '../../../../theme';
import { TrackingSetupSheet } from '../../../tracking/components/TrackingSetupSheet';
import type { LocationAccessState } from '../../../tracking/useLocationAccess';
import { useSetupStep } from '../../../tracking/useSetupStep';
import { CLOCK_TYPES } from '../../clockTypes';
import { useClockForm } from '../useClockForm';
import type { PositionState } from '../usePosition';

const MAX_NOTE_LENGTH = 4_000;

interface ClockPanelProps {
  type: ClockType;
  requiredSites: Site[] | undefined;
  position: PositionState;
  locationAccess: LocationAccessState;
  /** Shown above the note. */
  children: ReactNode;
  onHeightChange: (height: number) => void;
}

/** The note and the clock button, with the tracking set-up that comes before a field clock-in. */
export function ClockPanel({
  type,
  requiredSites,
  position,
  locationAccess,
  children,
  onHeightChange,
}: ClockPanelProps) {
  const { access, requestPermission } = locationAccess;
  const bottomInset = useBottomInset();
  const { height: windowHeight } = useWindowDimensions();
  const memberStep = useSetupStep(access);
  const step = type === 'in' ? memberStep : undefined;
  /** Undefined until access is known. The set-up opens by itself only for the battery warning. */
  const [isSetupOpen, setIsSetupOpen] = useState<boolean>();
  if (access && isSetupOpen === undefined) setIsSetupOpen(step === 'battery');

  // The warning must come before any system prompt. Without it, the map explains the prompt.
  const isAccessKnown = access !== undefined;
  const promptOnOpen = useEffectEvent(() => {
    if (step !== 'battery' && access?.foreground === 'requestable')
      void requestPermission('foreground');
  });
  useEffect(() => promptOnOpen(), [isAccessKnown]);

  const hasNoPosition = position.status !== 'found' && position.status !== 'locating';
  const isPromptDeferred = step === 'battery' && access?.foreground === 'requestable';
  const isWithoutLocation = hasNoPosition && !requiredSites && !isPromptDeferred;
  const form = useClockForm({
    type,
    requiredSites,
    isWithoutLocation,
    async getFix() {
      if (access?.foreground === 'requestable') await requestPermission('foreground');
      return position.getCurrentFix();
    },
  });
  const note = form.bindField('note');
  const { actionLabel, icon } = CLOCK_TYPES[type];

  function clockInWithoutTracking() {
    setIsSetupOpen(false);
    void form.submit();
  }

  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <View
        className="gap-3 rounded-t-sheet bg-surface px-4 pt-5"
        style={[FLOATING_SHADOW, { paddingBottom: bottomInset + 16 }]}
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      >
        <ScrollView
          style={{ maxHeight: windowHeight / 2 }}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
        >
          {children}
          <View className="gap-3">
            {step && (
              <Notice
                tone="amber"
                icon="navigate-outline"
                message="Your route won’t be recorded."
                action={{ label: 'Turn on tracking', onPress: () => setIsSetupOpen(true) }}
              />
            )}
            <Input
              icon="create-outline"
              aria-label="Note"
              placeholder="Add a note (optional)"
              maxLength={MAX_NOTE_LENGTH}
              returnKeyType="done"
              value={note.value}
              onChangeText={note.onChange}
            />
          </View>
        </ScrollView>
        {form.error && <Notice tone="red" message={form.error} />}
        <Button
          label={isWithoutLocation ? `${actionLabel} without location` : actionLabel}
          icon={icon}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      </View>
      <TrackingSetupSheet
        isOpen={isSetupOpen ?? false}
        step={step}
        locationAccess={locationAccess}
        skipAction={{ label: 'Clock in without tracking', onPress: clockInWithoutTracking }}
        onClose={() => setIsSetupOpen(false)}
      />
    </KeyboardStickyView>
  );
}
