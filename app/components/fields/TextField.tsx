import { useState } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';

import { IconButton } from '../IconButton';
import { Input, type InputProps } from '../Input';
import { Field, type FieldProps, type LabelProps } from './Field';

export type TextFieldProps = FieldProps<string> &
  LabelProps &
  Omit<InputProps, keyof FieldProps<string>> & {
    /** Makes the return key submit. Without it, the key moves to the next input. */
    onSubmit?: () => void;
  };

/** A labelled text input. */
export function TextField({ label, hint, error, onChange, onSubmit, ...input }: TextFieldProps) {
  const returnKey: InputProps = onSubmit
    ? { returnKeyType: 'go', onSubmitEditing: onSubmit }
    : {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => KeyboardController.setFocusTo('next'),
      };

  return (
    <Field label={label} hint={hint} error={error}>
      <Input
        aria-label={label}
        isInvalid={Boolean(error)}
        onChangeText={onChange}
        {...(input.multiline ? {} : returnKey)}
        {...input}
      />
    </Field>
  );
}

/** A text field with the keyboard and autofill of an email address. */
export function EmailField(props: TextFieldProps) {
  return (
    <TextField
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

/** A masked field. `isNew` lets the password manager suggest a password. */
export function PasswordField({ isNew, ...props }: TextFieldProps & { isNew?: boolean }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      icon="lock-closed-outline"
      hint={isNew ? 'At least 8 characters' : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide characters' : 'Show characters'}
          variant="plain"
          color="muted"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
