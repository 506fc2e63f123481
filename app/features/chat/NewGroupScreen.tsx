import { array, object } from 'yup';

import { Screen, SubmitButton, TextField } from '../../components';
import { useApi, useApiForm, useMember } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { MultiMemberField } from '../organisation/components/MemberField';
import { groupTitleSchema } from './groupTitle';

const INITIAL_VALUES: { title: string; member_ids: string[] } = { title: '', member_ids: [] };

const SCHEMA = object({
  title: groupTitleSchema,
  member_ids: array().min(1, 'Choose at least one person'),
});

/** Creates a group and opens it. */
export function NewGroupScreen({ navigation }: ScreenProps<'NewGroup'>) {
  const api = useApi();
  const member = useMember();
  const form = useApiForm({
    initialValues: INITIAL_VALUES,
    schema: SCHEMA,
    submit: (values, id) => api.post('/threads', { body: { ...values, id } }),
    onSuccess: ({ id }) => navigation.replace('Thread', { id }),
  });

  return (
    <Screen title="New group" footer={<SubmitButton form={form} label="Create group" />}>
      <TextField
        {...form.bindField('title')}
        label="Group name"
        placeholder="Weekend crew"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <MultiMemberField
        {...form.bindField('member_ids')}
        label="People"
        hint="Only you and these people can read the group."
        excludedIds={[member.id]}
      />
    </Screen>
  );
}
