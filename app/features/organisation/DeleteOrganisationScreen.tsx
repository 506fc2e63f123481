import { object, string } from 'yup';

import { Notice, PasswordField, Screen, SubmitButton, Text, TextField } from '../../components';
import { useApiForm, useOrganisation, useRuntime } from '../../hooks';

/** Deletes the organisation once the admin has typed its name and their password. */
export function DeleteOrganisationScreen() {
  const { api, eraseSession } = useRuntime();
  const { name } = useOrganisation();
  const form = useApiForm({
    initialValues: { name: '', password: '' },
    schema: object({
      name: string()
        .trim()
        .required('Enter the organisation’s name')
        .oneOf([name], 'Enter the name exactly as shown'),
      password: string().required('Enter your password'),
    }),
    submit: ({ password }) => api.post('/organisation/delete', { body: { name, password } }),
    successMessage: 'Organisation deleted',
    onSuccess: eraseSession,
    shouldConfirmLeave: false,
  });

  return (
    <Screen
      title="Delete organisation"
      footer={<SubmitButton form={form} label="Delete for everyone" variant="danger" />}
    >
      <Notice tone="red" message="This can’t be undone." />
      <Text>
        Everyone is signed out. All attendance, timesheets, claims, routes, chats and uploads are
        deleted. Export your data first if you need it for payroll.
      </Text>
      <TextField
        {...form.bindField('name')}
        label="Organisation name"
        hint={`Type “${name}” to confirm.`}
        autoCorrect={false}
      />
      <PasswordField
        {...form.bindField('password')}
        label="Your password"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
    </Screen>
  );
}
