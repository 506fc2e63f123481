import { object, string } from 'yup';

import { EmailField, Notice, PasswordField, Screen, SubmitButton } from '../../components';
import { useApiForm, useRuntime } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { emailSchema, newPasswordSchema } from '../../utils/validation';
import { CodeField } from './components/CodeField';

const SCHEMA = object({
  email: emailSchema,
  code: string().trim().required('Enter your reset code'),
  password: newPasswordSchema,
});

/** Sets a password with a reset code and signs in. */
export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const { api, sessionStore } = useRuntime();
  const { email, isCodeMailed } = route.params;
  const form = useApiForm({
    initialValues: { email, code: '', password: '' },
    schema: SCHEMA,
    submit: (body) => api.post('/auth/password-reset/confirm', { body }),
    successMessage: 'Password changed',
    onSuccess: sessionStore.getState().signIn,
  });

  return (
    <Screen
      title="Set a new password"
      footer={<SubmitButton form={form} label="Save and sign in" />}
    >
      {isCodeMailed && (
        <Notice
          icon="mail-outline"
          message={`If ${email.trim()} has an account, a code is on its way.`}
        />
      )}
      <EmailField label="Work email" {...form.bindField('email')} />
      <CodeField label="Reset code" {...form.bindField('code')} />
      <PasswordField
        label="New password"
        isNew
        onSubmit={form.submit}
        {...form.bindField('password')}
      />
    </Screen>
  );
}
