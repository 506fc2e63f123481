import { View } from 'react-native';

import type { Submittable } from '../hooks/useApiForm';
import { useIsOffline } from '../hooks/useIsOffline';
import { Button, type ButtonProps } from './Button';
import { Notice } from './Notice';
import { Text } from './Text';

interface SubmitButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  form: Submittable;
}

/** Submits a `useApiForm` form and shows its form-level error. It is disabled while offline. */
export function SubmitButton({ form, label, variant }: SubmitButtonProps) {
  const isOffline = useIsOffline();
  return (
    <View className="gap-2">
      {form.error ? <Notice tone="red" message={form.error} /> : null}
      {/* The field itself can be scrolled out of view. */}
      {form.hasFieldErrors && (
        <Text variant="secondary" color="red" className="text-center">
          Check the marked fields above.
        </Text>
      )}
      <Button
        label={label}
        variant={variant}
        onPress={form.submit}
        isLoading={form.isSubmitting}
        isDisabled={isOffline}
      />
      {isOffline && (
        <Text variant="secondary" className="text-center">
          Reconnect to continue. What you entered stays here.
        </Text>
      )}
    </View>
  );
}
