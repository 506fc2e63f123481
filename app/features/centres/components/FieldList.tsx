import { useState } from 'react';

import type { FieldType, RequestKind } from '../../../api/schema';
import {
  IconCircle,
  SelectField,
  SelectSheet,
  SwitchField,
  TextField,
  type FieldProps,
} from '../../../components';
import { joinParts } from '../../../utils/text';
import { FIELD_TYPES } from '../../workflow/form/fieldTypes';
import {
  createFieldDraft,
  createFieldKey,
  getFieldErrors,
  isFieldInvalid,
  MAX_FIELD_COUNT,
  type FieldDraft,
} from '../fieldDrafts';
import { OrderedList } from './OrderedList';

const isFieldType = (name: string): name is FieldType => name in FIELD_TYPES;

const TYPE_OPTIONS = Object.keys(FIELD_TYPES)
  .filter(isFieldType)
  .map((type) => ({
    value: type,
    label: FIELD_TYPES[type].label,
    leading: <IconCircle icon={FIELD_TYPES[type].icon} />,
  }));

/** The server counts the days between the date fields that have these keys. */
const DATE_ROLES = [
  { value: 'start_date', label: 'The first day' },
  { value: 'end_date', label: 'The last day' },
];

interface DateRoleFieldProps extends FieldProps<string> {
  usedKeys: string[];
}

function DateRoleField({ value: key, onChange, usedKeys }: DateRoleFieldProps) {
  const roles = DATE_ROLES.filter(({ value }) => value === key || !usedKeys.includes(value));
  return (
    <SelectField
      label="Counts as"
      hint="With a first and a last day, approval steps can depend on the number of days."
      options={[{ value: '', label: 'Just a date' }, ...roles]}
      value={roles.some(({ value }) => value === key) ? key : ''}
      onChange={(role) => onChange(role || createFieldKey())}
    />
  );
}

interface FieldListProps extends FieldProps<FieldDraft[]> {
  kind: RequestKind;
  shouldShowErrors: boolean;
}

/** Adds, edits, reorders and removes the custom fields of a form. */
export function FieldList({
  value: fields,
  onChange,
  error,
  kind,
  shouldShowErrors,
}: FieldListProps) {
  const [isChoosingType, setIsChoosingType] = useState(false);

  function renderEditor(field: FieldDraft, update: (changes: Partial<FieldDraft>) => void) {
    const errors = shouldShowErrors ? getFieldErrors(field) : undefined;
    return (
      <>
        <TextField
          label="Label"
          value={field.label}
          error={errors?.label}
          autoFocus={field.label === ''}
          onChange={(label) => update({ label })}
        />
        {FIELD_TYPES[field.type].hasOptions && (
          <TextField
            label="Options"
            hint="One on each line"
            multiline
            value={field.optionsText}
            error={errors?.options}
            onChange={(optionsText) => update({ optionsText })}
          />
        )}
        {field.type === 'date' && kind === 'general' && (
          <DateRoleField
            value={field.key}
            usedKeys={fields.map(({ key }) => key)}
            onChange={(key) => update({ key })}
          />
        )}
        <SwitchField
          label="Required"
          value={field.required}
          onChange={(required) => update({ required })}
        />
      </>
    );
  }

  return (
    <>
      <OrderedList
        value={fields}
        onChange={onChange}
        error={error}
        noun="field"
        maxCount={MAX_FIELD_COUNT}
        describeItem={(field) => ({
          title: field.label.trim() || 'New field',
          subtitle: joinParts(FIELD_TYPES[field.type].label, field.required && 'required'),
          icon: FIELD_TYPES[field.type].icon,
          isInvalid: shouldShowErrors && isFieldInvalid(field),
        })}
        renderEditor={renderEditor}
        onAdd={() => setIsChoosingType(true)}
      />
      <SelectSheet
        title="Type of field"
        isOpen={isChoosingType}
        onClose={() => setIsChoosingType(false)}
        options={TYPE_OPTIONS}
        onSelect={({ value }) => onChange([...fields, createFieldDraft(value)])}
      />
    </>
  );
}
