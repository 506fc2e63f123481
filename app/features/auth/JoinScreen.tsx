import { useEffect, useEffectEvent, useState } from 'react';
import { object, string } from 'yup';

import type { InviteLookup } from '../../api/schema';
import { ListCard, ListRow, Screen, SubmitButton, Text } from '../../components';
import { useApiForm, useRuntime } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { ROLES } from '../../theme';
import { AccountFields, accountSchemas, EMPTY_ACCOUNT } from './components/AccountFields';
import { CodeField } from './components/CodeField';
import { useInviteLookup } from './queries';

const SCHEMA = object({
  ...accountSchemas,
  code: string().trim().required('Enter your invite code'),
});

function InviteCard({ organisation_name, role, name }: InviteLookup) {
  const roleName = ROLES[role].label.toLowerCase();
  return (
    <ListCard>
      <ListRow
        icon="checkmark"
        tone="green"
        title={organisation_name}
        subtitle={`Invites ${name ?? 'you'} to join as ${role === 'manager' ? 'a' : 'an'} ${roleName}`}
      />
    </ListCard>
  );
}

/** Registers with an invite code, typed or taken from an invite link. */
export function JoinScreen({ route }: ScreenProps<'Join'>) {
  const { api, sessionStore } = useRuntime();
  const linkCode = route.params?.code;
  const [hasTyped, setHasTyped] = useState(false);
  const form = useApiForm({
    initialValues: { ...EMPTY_ACCOUNT, code: linkCode ?? '' },
    schema: SCHEMA,
    submit: (body) => api.post('/invites/accept', { body }),
    onSuccess: sessionStore.getState().signIn,
    // Values from a link or an invite are not unsaved input.
    shouldConfirmLeave: hasTyped,
  });

  function bindTypedField(path: keyof typeof form.values) {
    const field = form.bindField(path);
    function onChange(text: string) {
      setHasTyped(true);
      field.onChange(text);
    }
    return { ...field, onChange };
  }

  const codeField = bindTypedField('code');
  const { data: invite, error: lookupError } = useInviteLookup(codeField.value);
  const setValue = useEffectEvent((path: 'code' | 'name' | 'email', value?: string) => {
    if (value) form.bindField(path).onChange(value);
  });

  // A link can arrive while this screen is open.
  useEffect(() => setValue('code', linkCode), [linkCode]);

  // The invite of an imported member has their name and email.
  useEffect(() => {
    setValue('name', invite?.name);
    setValue('email', invite?.email);
  }, [invite]);

  return (
    <Screen title="Join your team" footer={<SubmitButton form={form} label="Join" />}>
      <Text color="muted">Enter the code that your organisation sent you.</Text>
      <CodeField
        {...codeField}
        label="Invite code"
        hint={invite ? undefined : '8 letters and digits. It works once, for 7 days.'}
        error={codeField.error ?? lookupError?.fields.code}
      />
      {invite && <InviteCard {...invite} />}
      <AccountFields
        form={{ bindField: bindTypedField, submit: form.submit }}
        isImported={Boolean(invite?.name && invite.email)}
      />
    </Screen>
  );
}
