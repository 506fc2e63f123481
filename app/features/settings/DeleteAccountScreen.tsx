import { object, string } from 'yup';

import { ListCard, ListRow, Notice, PasswordField, Screen, SubmitButton } from '../../components';
import { useApiForm, useMember, useRuntime } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { formatCount } from '../../utils/format';
import { useWaitingCount } from '../tracking/useMemberQueue';

const SCHEMA = object({ password: string().required('Enter your password') });

/** Deletes the member's account once they have entered their password. */
export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const isAdmin = useMember().role === 'admin';
  const { api, eraseSession } = useRuntime();
  const waitingCount = useWaitingCount();
  const form = useApiForm({
    initialValues: { password: '' },
    schema: SCHEMA,
    submit: (body) => api.post('/me/delete', { body }),
    successMessage: 'Account deleted',
    onSuccess: eraseSession,
    shouldConfirmLeave: false,
  });

  return (
    <Screen
      title="Delete account"
      footer={<SubmitButton form={form} label="Delete my account" variant="danger" />}
    >
      <Notice tone="red" message="This can’t be undone." />
      <ListCard>
        <ListRow
          icon="trash-outline"
          tone="red"
          title="What is deleted"
          subtitle="Your login, your profile and your recorded routes."
        />
        <ListRow
          icon="archive-outline"
          tone="grey"
          title="What stays"
          subtitle="Records that payroll needs, such as hours, leave and claims, under a neutral name."
        />
        {isAdmin && (
          <ListRow
            icon="business-outline"
            tone="grey"
            title="Are you the only admin?"
            subtitle="Make someone else an admin first, or delete the whole organisation."
            onPress={() => navigation.navigate('OrganisationData')}
          />
        )}
      </ListCard>
      {waitingCount > 0 && (
        <Notice
          tone="amber"
          message={`This phone has ${formatCount(waitingCount, 'unsent record')}. Anything unsent is lost when you delete your account.`}
        />
      )}
      <PasswordField
        {...form.bindField('password')}
        label="Your password"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
    </Screen>
  );
}
