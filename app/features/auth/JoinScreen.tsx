import { useEffect, useEffectEvent } from 'react';
import { object, string } from 'yup';

import { Screen, SubmitButton, Text } from '../../components';
import { useApiForm, useRuntime } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { AccountFields, accountSchemas, EMPTY_ACCOUNT } from './components/AccountFields';
import { CodeField } from './components/CodeField';

const schema = object({
  ...accountSchemas,
  code: string().trim().required('Enter your invite code'),
});

/** Registers with an invite code, typed or taken from an invite link. */
export function JoinScreen({ route }: ScreenProps<'Join'>) {
  const { api, sessionStore } = useRuntime();
  const linkCode = route.params?.code;
  const form = useApiForm({
    initialValues: { ...EMPTY_ACCOUNT, code: linkCode ?? '' },
    schema,
    submit: (body) => api.post('/invites/accept', { body }),
    onSuccess: sessionStore.getState().signIn,
  });

  // A link can arrive while this screen is open.
  const setCode = useEffectEvent((code: string) => form.bindField('code').onChange(code));
  useEffect(() => {
    if (linkCode) setCode(linkCode);
  }, [linkCode]);

  return (
    <Screen title="Join your team" footer={<SubmitButton form={form} label="Join" />}>
      <Text color="muted">Enter the code that your admin sent you.</Text>
      <CodeField
        label="Invite code"
        hint="8 letters and digits. It works once, for 7 days."
        {...form.bindField('code')}
      />
      <AccountFields form={form} />
    </Screen>
  );
}
