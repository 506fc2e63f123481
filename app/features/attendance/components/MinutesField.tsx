import { Text, TextField, type TextFieldProps } from '../../../components';

/** A number of minutes, held as text. */
export function MinutesField(props: TextFieldProps) {
  return (
    <TextField
      {...props}
      inputMode="numeric"
      selectTextOnFocus
      trailing={
        <Text color="muted" className="pr-3.5">
          minutes
        </Text>
      }
    />
  );
}
