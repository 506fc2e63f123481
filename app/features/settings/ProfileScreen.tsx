import { View } from 'react-native';
import { object } from 'yup';

import {
  Card,
  DetailRow,
  Screen,
  SectionHeader,
  SubmitButton,
  Text,
  TextField,
} from '../../components';
import { useApiForm, useMember, useOrganisation, useRuntime } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { createNameSchema } from '../../utils/validation';
import { PhotoField } from '../files';
import { describeMember } from '../organisation/describeMember';
import { MemberAvatar } from '../people/components/MemberAvatar';
import { PhoneField } from '../people/components/PhoneField';

const SCHEMA = object({ name: createNameSchema('Enter your name') });

/** Edits the member's name, photo and phone, and shows what HR and admins have set. */
export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { api, sessionStore } = useRuntime();
  const member = useMember();
  const organisation = useOrganisation();
  const form = useApiForm({
    initialValues: { name: member.name, phone: member.phone, photo_file_id: member.photo_file_id },
    schema: SCHEMA,
    submit: (body) => api.patch('/me', { body }),
    successMessage: 'Profile saved',
    onSuccess: async (savedMember) => {
      await sessionStore.getState().updateIdentity({ member: savedMember, organisation });
      navigation.goBack();
    },
  });

  return (
    <Screen title="Profile" footer={<SubmitButton form={form} label="Save profile" />}>
      <View className="items-center py-2">
        <MemberAvatar
          member={{ name: member.name, photo_file_id: form.values.photo_file_id }}
          size={80}
        />
      </View>
      <PhotoField label="Photo" {...form.bindField('photo_file_id')} />
      <TextField
        label="Full name"
        autoComplete="name"
        autoCapitalize="words"
        {...form.bindField('name')}
      />
      <PhoneField autoComplete="tel" {...form.bindField('phone')} />
      <SectionHeader title="Work details" />
      <Card className="gap-3">
        <DetailRow label="Email" value={member.email} />
        <DetailRow label="Role" value={describeMember(member)} />
        {member.title ? <DetailRow label="Job title" value={member.title} /> : null}
        {member.department_name ? (
          <DetailRow label="Department" value={member.department_name} />
        ) : null}
        <DetailRow label="Reports to" value={member.manager_name ?? 'No manager'} />
      </Card>
      <Text variant="secondary" className="px-1">
        HR sets your title and department. An admin sets your role and your manager.
      </Text>
    </Screen>
  );
}
