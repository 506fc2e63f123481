import { useState } from 'react';
import { object } from 'yup';

import { Button, FieldMessage, Screen, Sheet, SubmitButton, TextField } from '../../components';
import { useApi, useApiForm, useStableCallback } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { formatCount } from '../../utils/format';
import { MemberChecklist } from './components/MemberChecklist';
import { groupTitleSchema } from './groupTitle';

const INITIAL_VALUES: { title: string; member_ids: string[] } = { title: '', member_ids: [] };

const SCHEMA = object({ title: groupTitleSchema });

/** Chooses a group's people, asks for its name in a sheet, and opens it. */
export function NewGroupScreen({ navigation }: ScreenProps<'NewGroup'>) {
  const api = useApi();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const form = useApiForm({
    initialValues: INITIAL_VALUES,
    schema: SCHEMA,
    submit: (values, id) => api.post('/threads', { body: { ...values, id } }),
    onSuccess: ({ id }) => navigation.replace('Thread', { id }),
  });
  const people = form.bindField('member_ids');
  // With a stable handler, typing the name renders no row.
  const handlePeopleChange = useStableCallback(people.onChange);
  const memberCount = people.value.length;

  return (
    <Screen
      title="New group"
      isScrollable={false}
      footer={
        <Button
          label={
            memberCount > 0
              ? `Continue with ${formatCount(memberCount, 'person', 'people')}`
              : 'Choose people'
          }
          isDisabled={memberCount === 0}
          onPress={() => setIsSheetOpen(true)}
        />
      }
    >
      <MemberChecklist value={people.value} onChange={handlePeopleChange} />
      <Sheet title="Name the group" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <TextField
          {...form.bindField('title')}
          label="Group name"
          placeholder="Weekend crew"
          hint={`You and ${formatCount(memberCount, 'other person', 'other people')} can read it.`}
          onSubmit={form.submit}
        />
        <FieldMessage error={people.error} />
        <SubmitButton form={form} label="Create group" />
      </Sheet>
    </Screen>
  );
}
