import { object } from 'yup';

import type { Thread } from '../../../api/schema';
import { Sheet, SubmitButton, TextField } from '../../../components';
import { useApi, useApiForm } from '../../../hooks';
import { groupTitleSchema } from '../groupTitle';

const SCHEMA = object({ title: groupTitleSchema });

interface RenameSheetProps {
  thread: Thread;
  isOpen: boolean;
  onClose: () => void;
}

/** Renames a group. */
export function RenameSheet({ thread, isOpen, onClose }: RenameSheetProps) {
  const api = useApi();
  const form = useApiForm({
    initialValues: { title: thread.title ?? '' },
    schema: SCHEMA,
    submit: (body) => api.patch('/threads/{id}', { path: { id: thread.id }, body }),
    successMessage: 'Group renamed',
    onSuccess: onClose,
    shouldConfirmLeave: false,
  });
  return (
    <Sheet title="Rename group" isOpen={isOpen} onClose={onClose}>
      <TextField {...form.bindField('title')} label="Group name" onSubmit={form.submit} />
      <SubmitButton form={form} label="Save name" />
    </Sheet>
  );
}
