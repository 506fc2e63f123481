import { View } from 'react-native';
import { object } from 'yup';

import { Avatar, ListCard, ListRow, Screen, SubmitButton, Text, TextField } from '../../components';
import { useApiForm, useMember, useOrganisation, useRuntime } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { ROLES } from '../../theme';
import { createNameSchema } from '../../utils/validation';

const schema = object({ name: createNameSchema('Enter your name') });

/** Edits the member's name and shows what their admin has set. */
export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { api, sessionStore } = useRuntime();
  const member = useMember();
  const organisation = useOrganisation();
  const form = useApiForm({
    initialValues: { name: member.name },
    schema,
    submit: (body) => api.patch('/me', { body }),
    successMessage: 'Profile saved',
    onSuccess: async (savedMember) => {
      await sessionStore.getState().updateIdentity({ member: savedMember, organisation });
      navigation.goBack();
    },
  });
  const roleLabel = ROLES[member.role].label;

  return (
    <Screen title="Profile" footer={<SubmitButton form={form} label="Save" />}>
      <View className="items-center py-2">
        <Avatar name={member.name} size={80} />
      </View>
      <TextField
        label="Full name"
        autoComplete="name"
        autoCapitalize="words"
        onSubmit={form.submit}
        {...form.bindField('name')}
      />
      <ListCard>
        <ListRow icon="mail-outline" title={member.email} subtitle="Work email" />
        <ListRow
          icon="briefcase-outline"
          tone="violet"
          title={member.is_field ? `${roleLabel} · Field staff` : roleLabel}
          subtitle={organisation.name}
        />
        <ListRow
          icon="people-outline"
          tone="green"
          title={member.manager_name ?? 'No manager'}
          subtitle="Reports to"
        />
      </ListCard>
      <Text variant="secondary" className="px-1">
        An admin sets your role and your manager.
      </Text>
    </Screen>
  );
}
