import { useNavigation } from '@react-navigation/native';
import { object } from 'yup';

import type { Member } from '../../api/schema';
import { OptionalDateField, QueryScreen, Screen, SubmitButton, TextField } from '../../components';
import { useApiForm, useOrganisation, useRuntime } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { createNameSchema } from '../../utils/validation';
import { useMemberProfile } from '../organisation/queries';
import { PhoneField } from './components/PhoneField';
import { DepartmentField } from './departments/DepartmentField';

const SCHEMA = object({ name: createNameSchema('Enter their name') });
const MAX_TITLE_LENGTH = 200;
const MAX_EMPLOYEE_NUMBER_LENGTH = 64;

function PersonForm({ member }: { member: Member }) {
  const navigation = useNavigation();
  const { api, sessionStore } = useRuntime();
  const organisation = useOrganisation();
  const { id, name, title, department_id, employee_number, phone } = member;
  const form = useApiForm({
    initialValues: {
      name,
      title,
      department_id,
      employee_number,
      phone,
      hire_date: member.hire_date ?? null,
    },
    schema: SCHEMA,
    submit: (body) => api.patch('/members/{id}', { path: { id }, body }),
    successMessage: 'Details saved',
    onSuccess: async (savedMember) => {
      await sessionStore.getState().updateIdentity({ member: savedMember, organisation });
      navigation.goBack();
    },
  });

  return (
    <Screen title="Edit details" footer={<SubmitButton form={form} label="Save details" />}>
      <TextField {...form.bindField('name')} label="Full name" autoCapitalize="words" />
      <TextField
        {...form.bindField('title')}
        label="Job title (optional)"
        maxLength={MAX_TITLE_LENGTH}
      />
      <DepartmentField
        {...form.bindField('department_id')}
        noneLabel="No department"
        valueLabel={member.department_name}
      />
      <TextField
        {...form.bindField('employee_number')}
        label="Employee number (optional)"
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_EMPLOYEE_NUMBER_LENGTH}
      />
      <PhoneField {...form.bindField('phone')} autoComplete="off" />
      <OptionalDateField {...form.bindField('hire_date')} label="Hire date" />
    </Screen>
  );
}

/** Edits the details that HR keeps for a member. */
export function PersonFormScreen({ route }: ScreenProps<'PersonForm'>) {
  return (
    <QueryScreen title="Edit details" query={useMemberProfile(route.params.id)}>
      {(member) => <PersonForm member={member} />}
    </QueryScreen>
  );
}
