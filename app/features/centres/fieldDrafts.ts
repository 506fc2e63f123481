import type { FieldType, FormField } from '../../api/schema';
import { createId } from '../../utils/createId';
import { FIELD_TYPES, MAX_TEXT_LENGTH } from '../workflow/form/fieldTypes';

export const MAX_FIELD_COUNT = 50;
const MAX_OPTION_COUNT = 50;

/** A custom field while it is edited. `id` identifies its row, since `key` can change. */
export interface FieldDraft extends Omit<FormField, 'options'> {
  id: string;
  /** One option a line. */
  optionsText: string;
}

/** A key that no built-in field or other custom field has. */
export function createFieldKey(): string {
  return `field_${createId()}`;
}

/** An unnamed, optional field of `type`. */
export function createFieldDraft(type: FieldType): FieldDraft {
  return toFieldDraft({ key: createFieldKey(), label: '', type, required: false });
}

/** `field` in its editable form. */
export function toFieldDraft({ options = [], ...field }: FormField): FieldDraft {
  return { ...field, id: field.key, optionsText: options.join('\n') };
}

/** `draft` as it is sent, without blank or repeated options. */
export function toFormField({ key, label, type, required, optionsText }: FieldDraft): FormField {
  const lines = optionsText.split('\n').map((line) => line.trim());
  const options = FIELD_TYPES[type].hasOptions ? [...new Set(lines)].filter(Boolean) : undefined;
  return { key, label: label.trim(), type, required, options };
}

function getLengthError(texts: string[]): string | undefined {
  const isTooLong = texts.some((text) => [...text].length > MAX_TEXT_LENGTH);
  return isTooLong ? `Use at most ${MAX_TEXT_LENGTH} characters` : undefined;
}

function getOptionsError(options: string[]): string | undefined {
  if (options.length === 0) return 'Add at least one option';
  if (options.length > MAX_OPTION_COUNT) return `Use at most ${MAX_OPTION_COUNT} options`;
  return getLengthError(options);
}

/** The errors of the inputs of `draft`. */
export function getFieldErrors(draft: FieldDraft) {
  const { label, options } = toFormField(draft);
  return {
    label: label === '' ? 'Enter a label' : getLengthError([label]),
    options: options && getOptionsError(options),
  };
}

/** Whether `draft` cannot be saved. */
export function isFieldInvalid(draft: FieldDraft): boolean {
  return Object.values(getFieldErrors(draft)).some(Boolean);
}
