import {
  EmailField,
  PasswordField,
  SectionHeader,
  TextField,
  type FieldProps,
} from '../../../components';
import { createNameSchema, emailSchema, newPasswordSchema } from '../../../utils/validation';

export const EMPTY_ACCOUNT = { name: '', email: '', password: '' };

export const accountSchemas = {
  name: createNameSchema('Enter your name'),
  email: emailSchema,
  password: newPasswordSchema,
};

interface AccountFieldsProps {
  form: { bindField(path: keyof typeof EMPTY_ACCOUNT): FieldProps<string>; submit: () => void };
  /** The organisation has set the name and email, so only the password can be entered. */
  isImported?: boolean;
}

/** The fields of a new account, which end both ways of registering. */
export function AccountFields({ form, isImported }: AccountFieldsProps) {
  return (
    <>
      <SectionHeader title="Your account" />
      {!isImported && (
        <TextField
          label="Full name"
          icon="person-outline"
          autoComplete="name"
          autoCapitalize="words"
          {...form.bindField('name')}
        />
      )}
      <EmailField
        label="Work email"
        readOnly={isImported}
        hint={isImported ? 'Your organisation set this address. You sign in with it.' : undefined}
        {...form.bindField('email')}
      />
      <PasswordField
        label="Password"
        isNew
        onSubmit={form.submit}
        {...form.bindField('password')}
      />
    </>
  );
}
