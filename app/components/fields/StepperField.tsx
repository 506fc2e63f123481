import { View } from 'react-native';

import { formatNumber } from '../../utils/format';
import { IconButton } from '../IconButton';
import { getBoxClasses } from '../Input';
import { Text } from '../Text';
import { Field, type FieldProps, type LabelProps } from './Field';

interface StepperFieldProps extends FieldProps<number>, LabelProps {
  min: number;
  max: number;
  step?: number;
  /** Follows the number, for example "min". */
  unit: string;
}

/** A number that changes in steps, within `min` and `max`. */
export function StepperField({
  label,
  hint,
  error,
  value,
  onChange,
  min,
  max,
  step = 1,
  unit,
}: StepperFieldProps) {
  return (
    <Field label={label} hint={hint} error={error}>
      <View className={`${getBoxClasses(Boolean(error))} pr-1`}>
        <Text variant="section" weight="regular" isTabular aria-live="polite" className="flex-1">
          {`${formatNumber(value)} ${unit}`}
        </Text>
        <IconButton
          icon="remove"
          label={`Decrease ${label}`}
          variant="plain"
          color="blue"
          isDisabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <View className="h-6 w-px bg-border" />
        <IconButton
          icon="add"
          label={`Increase ${label}`}
          variant="plain"
          color="blue"
          isDisabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </View>
    </Field>
  );
}
