import { useNavigation } from '@react-navigation/native';
import { object } from 'yup';

import type { Department } from '../../api/schema';
import { ListItemScreen, RemoveButton, Screen, SubmitButton, TextField } from '../../components';
import { useApi, useApiForm } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { createNameSchema } from '../../utils/validation';
import { useDepartments } from './queries';

const SCHEMA = object({ name: createNameSchema('Enter a name for the department') });

function DepartmentForm({ department }: { department?: Department }) {
  const api = useApi();
  const navigation = useNavigation();
  const form = useApiForm({
    initialValues: { name: department?.name ?? '' },
    schema: SCHEMA,
    submit: (body, id) =>
      department
        ? api.put('/departments/{id}', { path: { id: department.id }, body })
        : api.post('/departments', { body: { ...body, id } }),
    successMessage: 'Department saved',
    onSuccess: () => navigation.goBack(),
  });

  return (
    <Screen
      title={department ? 'Edit department' : 'New department'}
      footer={<SubmitButton form={form} label="Save department" />}
    >
      <TextField
        {...form.bindField('name')}
        label="Name"
        placeholder="Field service"
        onSubmit={form.submit}
      />
      {department && (
        <RemoveButton
          verb="Archive"
          noun="department"
          form={form}
          message="The people in it will have no department."
          request={() => api.delete('/departments/{id}', { path: { id: department.id } })}
        />
      )}
    </Screen>
  );
}

/** Edits the department with `id`, or creates one. */
export function DepartmentFormScreen({ route }: ScreenProps<'DepartmentForm'>) {
  const query = useDepartments();
  if (!route.params) return <DepartmentForm />;
  return (
    <ListItemScreen title="Edit department" query={query} id={route.params.id}>
      {(department) => <DepartmentForm department={department} />}
    </ListItemScreen>
  );
}
