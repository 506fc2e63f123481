import type { Contact } from '../../api/schema';
import { createId } from '../../utils/createId';
import { optionalEmailSchema } from '../../utils/validation';

/** A contact in the form. `key` identifies its inputs while other contacts are removed. */
export type ContactDraft = Required<Contact> & { key: string };

/** The form values of `contact`, or of a blank contact. */
export function toContactDraft(contact?: Contact): ContactDraft {
  return { key: createId(), name: '', title: '', phone: '', email: '', ...contact };
}

/** `draft` as it is sent, without its blank values. */
export function toContact({ name, title, phone, email }: ContactDraft): Contact {
  return {
    name,
    title: title.trim() || undefined,
    phone: phone.trim() || undefined,
    email: email.trim() || undefined,
  };
}

/** Messages by the field of `draft`. */
export function validateContact({ name, email }: ContactDraft): Partial<Contact> {
  return {
    name: name.trim() ? undefined : 'Enter the contact’s name',
    email: optionalEmailSchema.isValidSync(email) ? undefined : 'Enter a valid email address',
  };
}

/** Whether any field of `draft` has an error. */
export function isContactInvalid(draft: ContactDraft): boolean {
  return Object.values(validateContact(draft)).some(Boolean);
}
