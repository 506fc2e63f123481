import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { object } from 'yup';

import type { Invite } from '../../api/schema';
import {
  Button,
  Card,
  EmailField,
  IconCircle,
  ListCard,
  ListRow,
  Screen,
  SubmitButton,
  Text,
} from '../../components';
import { useApi, useApiForm } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { optionalEmailSchema } from '../../utils/validation';
import { AccessFields, type AccessValues } from './components/AccessFields';
import { InviteCode } from './components/InviteCode';
import { describeMember } from './describeMember';
import { useServerInfo } from './queries';

const INITIAL_VALUES: AccessValues & { email: string } = {
  role: 'employee',
  manager_id: null,
  is_field: false,
  email: '',
};

const SCHEMA = object({ email: optionalEmailSchema });

function InviteForm({ onCreated }: { onCreated: (invite: Invite) => void }) {
  const api = useApi();
  const navigation = useNavigation();
  const serverInfo = useServerInfo();
  const form = useApiForm({
    initialValues: INITIAL_VALUES,
    schema: SCHEMA,
    submit: ({ email, manager_id, ...access }, id) =>
      api.post('/invites', {
        body: {
          ...access,
          id,
          email: email.trim() || undefined,
          manager_id: manager_id ?? undefined,
        },
      }),
    onSuccess: onCreated,
  });

  return (
    <Screen title="Invite someone" footer={<SubmitButton form={form} label="Create invite" />}>
      <AccessFields
        role={form.bindField('role')}
        manager={form.bindField('manager_id')}
        isField={form.bindField('is_field')}
      />
      {serverInfo.data?.email_enabled && (
        <EmailField
          {...form.bindField('email')}
          label="Email (optional)"
          hint="We send the code to this address."
          autoComplete="off"
          onSubmit={form.submit}
        />
      )}
      <ListCard>
        <ListRow
          icon="swap-vertical-outline"
          tone="green"
          title="Adding many people?"
          subtitle="Import them from a spreadsheet"
          onPress={() => navigation.navigate('MemberImport')}
        />
      </ListCard>
    </Screen>
  );
}

/** Creates an invite, then shows its code. */
export function InviteFormScreen({ navigation }: ScreenProps<'InviteForm'>) {
  const [invite, setInvite] = useState<Invite>();
  if (!invite) return <InviteForm onCreated={setInvite} />;

  return (
    <Screen
      title="Invite someone"
      footer={<Button label="Done" variant="secondary" onPress={() => navigation.goBack()} />}
    >
      <Card className="items-center gap-1 pt-6">
        <IconCircle icon="checkmark" tone="green" size={64} />
        <Text variant="heading" role="heading" className="mt-2 text-center">
          Invite ready
        </Text>
        <Text weight="medium" className="text-center">
          {describeMember(invite)}
        </Text>
        <Text color="muted" className="mb-3 text-center">
          {invite.email
            ? `We’re emailing this code to ${invite.email}.`
            : 'Send this code to the person who is joining.'}
        </Text>
        <InviteCode invite={invite} />
      </Card>
      <Button label="Invite someone else" variant="text" onPress={() => setInvite(undefined)} />
    </Screen>
  );
}
