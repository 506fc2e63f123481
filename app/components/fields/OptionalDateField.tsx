import { Button } from '../Button';
import { DateField } from './DateTimeFields';
import type { FieldProps, LabelProps } from './Field';

/** A `YYYY-MM-DD` date that can be removed again, which makes it null. */
export function OptionalDateField({
  label,
  value,
  ...field
}: FieldProps<string | null> & LabelProps) {
  return (
    <>
      <DateField {...field} value={value ?? ''} label={`${label} (optional)`} />
      {value !== null && (
        <Button
          label={`Remove ${label.toLowerCase()}`}
          variant="text"
          isCompact
          className="-my-2 -ml-1 self-start"
          onPress={() => field.onChange(null)}
        />
      )}
    </>
  );
}
