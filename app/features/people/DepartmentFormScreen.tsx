import { useNavigation } from '@react-navigation/native';
import { object } from 'yup';

import type { Department } from '../../api/schema';
import { Button, ListItemScreen, Screen, SubmitButton, TextField } from '../../components';
import { useApi, useApiAction, useApiForm, useIsOffline } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { createNameSchema } from '../../utils/validation';
import { useDepartments } from './queries';

const SCHEMA = object({ name: createNameSchema('Enter a name for the department') });

function DepartmentForm({ department }: { department?: Department }) {
  const api = useApi();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const archive = useApiAction({
    request: (id: string) => api.delete('/departments/{id}', { path: { id } }),
    confirmation: {
      title: 'Archive this department?',
      message: 'The people in it will have no department.',
      confirmLabel: 'Archive',
      isDestructive: true,
    },
    successMessage: 'Department archived',
    onSuccess: () => navigation.goBack(),
  });
  const form = useApiForm({
    initialValues: { name: department?.name ?? '' },
    schema: SCHEMA,
    submit: (body, id) =>
      department
        ? api.put('/departments/{id}', { path: { id: department.id }, body })
        : api.post('/departments', { body: { ...body, id } }),
    successMessage: 'Department saved',
    onSuccess: () => navigation.goBack(),
    shouldConfirmLeave: !archive.isPending,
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
        <Button
          label="Archive department"
          variant="danger"
          isLoading={archive.isPending}
          isDisabled={isOffline}
          onPress={() => archive.run(department.id)}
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
