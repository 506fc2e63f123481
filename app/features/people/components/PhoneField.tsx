import { TextField, type FieldProps } from '../../../components';

const MAX_PHONE_LENGTH = 40;

/** A member's phone number. */
export function PhoneField(props: FieldProps<string> & { autoComplete: 'tel' | 'off' }) {
  return (
    <TextField
      label="Phone (optional)"
      hint="Colleagues see it in the directory."
      icon="call-outline"
      inputMode="tel"
      maxLength={MAX_PHONE_LENGTH}
      {...props}
    />
  );
}
