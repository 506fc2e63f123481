import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface PeriodStepperProps {
  label: string;
  /** Names the buttons: "Previous week", "Next week". */
  unit: 'day' | 'week' | 'month' | 'year';
  onStep: (offset: -1 | 1) => void;
  isLast?: boolean;
}

/** A period's name between buttons for the previous and the next one. */
export function PeriodStepper({ label, unit, onStep, isLast }: PeriodStepperProps) {
  return (
    <View className="flex-row items-center">
      <IconButton
        icon="chevron-back"
        label={`Previous ${unit}`}
        variant="plain"
        onPress={() => onStep(-1)}
      />
      <Text variant="section" aria-live="polite" className="flex-1 text-center">
        {label}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={`Next ${unit}`}
        variant="plain"
        isDisabled={isLast}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
