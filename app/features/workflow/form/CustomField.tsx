import { memo } from 'react';

import type { FormField } from '../../../api/schema';
import { Button } from '../../../components';
import { isBlank } from './content';
import { FIELD_TYPES } from './fieldTypes';

interface CustomFieldProps {
  field: FormField;
  value: unknown;
  /** The name of `value`, if that is a stored id. */
  valueLabel?: string;
  error?: string;
  onChange: (key: string, value: unknown) => void;
  onBlur: (key: string) => void;
}

/** The input of one custom field. It is memoised, so typing in another field does not render it. */
export const CustomField = memo(function CustomField({
  field: { key, label, type, required, options = [] },
  onChange,
  onBlur,
  ...state
}: CustomFieldProps) {
  const { Input, needsRemoveButton } = FIELD_TYPES[type];
  return (
    <>
      <Input
        {...state}
        label={required ? label : `${label} (optional)`}
        isRequired={required}
        options={options}
        onChange={(value) => onChange(key, value)}
        onBlur={() => onBlur(key)}
      />
      {needsRemoveButton && !required && !isBlank(state.value) && (
        <Button
          label={`Remove ${label.toLowerCase()}`}
          variant="text"
          isCompact
          className="-my-2 -ml-1 self-start"
          onPress={() => onChange(key, '')}
        />
      )}
    </>
  );
});
