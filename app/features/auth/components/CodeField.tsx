import { TextField, type TextFieldProps } from '../../../components';

/** A field for an invite code or a reset code. */
export function CodeField(props: TextFieldProps) {
  return (
    <TextField
      icon="key-outline"
      autoCapitalize="characters"
      autoComplete="one-time-code"
      autoCorrect={false}
      {...props}
    />
  );
}
