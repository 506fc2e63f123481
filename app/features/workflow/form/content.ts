import type { FormField, FormTemplate } from '../../../api/schema';
import type { KindContext, RequestContent } from '../kindDefinition';
import { KINDS } from '../kinds';
import { FIELD_TYPES, type ParsedText } from './fieldTypes';

/** The part of a template that decides what its form holds. */
export type FormShape = Pick<FormTemplate, 'kind' | 'fields'>;

/** Whitespace alone is blank; 0 and false are not. */
export function isBlank(value: unknown): boolean {
  if (typeof value === 'string') return value.trim() === '';
  return value === undefined || value === null || (Array.isArray(value) && value.length === 0);
}

function parseValue(field: FormField, value: unknown, context: KindContext): ParsedText {
  if (isBlank(value)) return field.required ? { error: 'This is required' } : {};
  const { parse } = FIELD_TYPES[field.type];
  return parse && typeof value === 'string' ? parse(value.trim(), context) : { value };
}

/** The initial form values for stored or prefilled `content`. */
export function toFormContent(shape: FormShape, content: RequestContent, context: KindContext) {
  const initial = KINDS[shape.kind].getInitialContent?.(content, context) ?? content;
  const data = { ...initial.data };
  for (const { key, type } of shape.fields) {
    const value = content.data[key] ?? '';
    data[key] = typeof value === 'number' ? FIELD_TYPES[type].toInputText?.(value, context) : value;
  }
  return { data, items: initial.items };
}

/** The errors of the form values in `content`, by field key or `items`. */
export function validateContent(shape: FormShape, content: RequestContent, context: KindContext) {
  const errors = { ...KINDS[shape.kind].validate?.(content, context) };
  for (const field of shape.fields) {
    errors[field.key] = parseValue(field, content.data[field.key], context).error;
  }
  return errors;
}

/** The form values in `content` as they are sent. Invalid text stays as typed, so a draft keeps it. */
export function toWireContent(shape: FormShape, content: RequestContent, context: KindContext) {
  const serialised = KINDS[shape.kind].serialise?.(content, context) ?? content;
  const data = { ...serialised.data };
  for (const field of shape.fields) {
    const value = content.data[field.key];
    data[field.key] = parseValue(field, value, context).value ?? value;
  }
  return {
    data: Object.fromEntries(Object.entries(data).filter(([, value]) => !isBlank(value))),
    items: serialised.items,
  };
}
