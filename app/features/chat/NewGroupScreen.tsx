import { View } from 'react-native';
import { array, object } from 'yup';

import { FieldMessage, Screen, SubmitButton, TextField } from '../../components';
import { useApi, useApiForm, useStableCallback } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { formatCount } from '../../utils/format';
import { MemberChecklist } from './components/MemberChecklist';
import { groupTitleSchema } from './groupTitle';

const INITIAL_VALUES: { title: string; member_ids: string[] } = { title: '', member_ids: [] };

const SCHEMA = object({
  title: groupTitleSchema,
  member_ids: array().min(1, 'Choose at least one person'),
});

/** Creates a group and opens it. */
export function NewGroupScreen({ navigation }: ScreenProps<'NewGroup'>) {
  const api = useApi();
  const form = useApiForm({
    initialValues: INITIAL_VALUES,
    schema: SCHEMA,
    submit: (values, id) => api.post('/threads', { body: { ...values, id } }),
    onSuccess: ({ id }) => navigation.replace('Thread', { id }),
  });
  const people = form.bindField('member_ids');
  // With a stable handler, typing the name renders no row.
  const handlePeopleChange = useStableCallback(people.onChange);
  const hint =
    people.value.length > 0
      ? `You and ${formatCount(people.value.length, 'other person', 'other people')} can read it.`
      : 'Choose who can read it, besides you.';

  return (
    <Screen
      title="New group"
      isScrollable={false}
      footer={<SubmitButton form={form} label="Create group" />}
    >
      <View className="gap-3 px-4 pb-2">
        <TextField
          {...form.bindField('title')}
          label="Group name"
          placeholder="Weekend crew"
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
        />
        <FieldMessage error={people.error} hint={hint} />
      </View>
      <MemberChecklist value={people.value} onChange={handlePeopleChange} />
    </Screen>
  );
}
