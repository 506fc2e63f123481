import type { Contact } from '../../../api/schema';
import {
  Button,
  Card,
  EmailField,
  FieldMessage,
  TextField,
  type FieldProps,
} from '../../../components';
import { toContactDraft, validateContact, type ContactDraft } from '../contactDrafts';

const MAX_CONTACT_COUNT = 50;

interface ContactFieldsProps extends FieldProps<ContactDraft[]> {
  /** The last submission's errors by path, such as `contacts.1.email`. */
  serverErrors: Record<string, string | undefined>;
  shouldShowErrors: boolean;
}

/** A card of inputs for each contact. */
export function ContactFields({
  value: contacts,
  onChange,
  error,
  serverErrors,
  shouldShowErrors,
}: ContactFieldsProps) {
  function renderContact(contact: ContactDraft, index: number) {
    const errors = shouldShowErrors ? validateContact(contact) : {};
    const bindField = (key: keyof Contact) => ({
      value: contact[key],
      error: errors[key] ?? serverErrors[`contacts.${index}.${key}`],
      onChange: (text: string) =>
        onChange(contacts.map((other) => (other === contact ? { ...other, [key]: text } : other))),
    });

    return (
      <Card key={contact.key} className="gap-3">
        <TextField {...bindField('name')} label="Contact name" autoCapitalize="words" />
        <TextField {...bindField('title')} label="Job title (optional)" />
        <TextField {...bindField('phone')} label="Phone (optional)" inputMode="tel" />
        <EmailField {...bindField('email')} label="Email (optional)" autoComplete="off" />
        <Button
          label="Remove contact"
          variant="danger"
          isCompact
          className="self-start"
          onPress={() => onChange(contacts.filter((other) => other !== contact))}
        />
      </Card>
    );
  }

  return (
    <>
      {contacts.map(renderContact)}
      <FieldMessage error={error} />
      {contacts.length < MAX_CONTACT_COUNT && (
        <Button
          label="Add contact"
          icon="add"
          variant="secondary"
          onPress={() => onChange([...contacts, toContactDraft()])}
        />
      )}
    </>
  );
}
