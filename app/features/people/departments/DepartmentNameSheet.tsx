import { object } from 'yup';

import type { Department } from '../../../api/schema';
import { Sheet, SubmitButton, TextField } from '../../../components';
import { useApi, useApiForm } from '../../../hooks';
import { createNameSchema } from '../../../utils/validation';

const SCHEMA = object({ name: createNameSchema('Enter a name for the department') });

interface DepartmentNameSheetProps {
  department?: Department;
  isOpen: boolean;
  onClose: () => void;
  onSaved: (department: Department) => void;
}

/** Renames `department`, or creates one. */
export function DepartmentNameSheet({
  department,
  isOpen,
  onClose,
  onSaved,
}: DepartmentNameSheetProps) {
  const api = useApi();
  const form = useApiForm({
    initialValues: { name: department?.name ?? '' },
    schema: SCHEMA,
    submit: (body, id) =>
      department
        ? api.put('/departments/{id}', { path: { id: department.id }, body })
        : api.post('/departments', { body: { ...body, id } }),
    successMessage: department ? 'Department renamed' : 'Department added',
    onSuccess: onSaved,
    shouldConfirmLeave: false,
  });

  return (
    <Sheet
      title={department ? 'Rename department' : 'New department'}
      isOpen={isOpen}
      onClose={onClose}
    >
      <TextField
        {...form.bindField('name')}
        label="Name"
        icon="layers-outline"
        hint={department ? undefined : 'You choose its people next.'}
        onSubmit={form.submit}
      />
      <SubmitButton form={form} label={department ? 'Save name' : 'Add department'} />
    </Sheet>
  );
}
