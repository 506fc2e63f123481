import { object, string } from 'yup';

import { Notice, PasswordField, Screen, SubmitButton } from '../../components';
import { useApi, useApiForm } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { newPasswordSchema } from '../../utils/validation';

const SCHEMA = object({
  current_password: string().required('Enter your current password'),
  new_password: newPasswordSchema,
});

/** Changes the member's password. */
export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const api = useApi();
  const form = useApiForm({
    initialValues: { current_password: '', new_password: '' },
    schema: SCHEMA,
    submit: (body) => api.put('/auth/password', { body }),
    successMessage: 'Password changed',
    onSuccess: () => navigation.goBack(),
  });

  return (
    <Screen title="Change password" footer={<SubmitButton form={form} label="Save password" />}>
      <PasswordField label="Current password" {...form.bindField('current_password')} />
      <PasswordField
        label="New password"
        isNew
        onSubmit={form.submit}
        {...form.bindField('new_password')}
      />
      <Notice message="This signs you out on your other devices." />
    </Screen>
  );
}
