import { clsx } from 'clsx';
import type { PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { getBoxClasses } from '../Input';
import { Text } from '../Text';

/** What `form.bindField` returns and every field accepts. */
export interface FieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  onBlur?: () => void;
  error?: string;
}

export interface LabelProps {
  label: string;
  /** Shown under the field while it has no error. */
  hint?: string;
  error?: string;
}

/** A field's error, or else its hint. */
export function FieldMessage({ hint, error }: Omit<LabelProps, 'label'>) {
  if (error)
    return (
      <Text variant="secondary" color="red" role="alert" aria-live="polite">
        {error}
      </Text>
    );
  return hint ? <Text variant="secondary">{hint}</Text> : null;
}

/** A control with its label above and its message below. */
export function Field({ label, hint, error, children }: PropsWithChildren<LabelProps>) {
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      {children}
      <FieldMessage hint={hint} error={error} />
    </View>
  );
}

interface PickerFieldProps extends LabelProps {
  valueLabel?: string;
  placeholder?: string;
  icon: IconName;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A field that shows its value and opens a picker. */
export function PickerField({
  valueLabel,
  placeholder = 'Choose',
  icon,
  isDisabled,
  onPress,
  ...field
}: PickerFieldProps) {
  return (
    <Field {...field}>
      <Pressable
        role="button"
        aria-label={`${field.label}, ${valueLabel || placeholder}`}
        disabled={isDisabled}
        onPress={onPress}
        className={clsx(
          getBoxClasses(Boolean(field.error)),
          'py-2 pr-3.5 active:opacity-70',
          isDisabled ? 'opacity-50' : 'opacity-100',
        )}
      >
        <Text
          variant="section"
          weight="regular"
          color={valueLabel ? 'foreground' : 'muted'}
          numberOfLines={2}
          className="flex-1"
        >
          {valueLabel || placeholder}
        </Text>
        <Icon name={icon} size={18} color="muted" />
      </Pressable>
    </Field>
  );
}
