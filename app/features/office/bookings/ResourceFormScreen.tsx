import { object } from 'yup';

import type { ResourceType } from '../../../api/schema';
import {
  RemoveButton,
  Screen,
  SegmentedControl,
  showToast,
  SubmitButton,
  TextField,
} from '../../../components';
import { useApi, useApiForm } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/types';
import { createNameSchema } from '../../../utils/validation';
import { RESOURCE_TYPES } from './resourceTypes';

const SCHEMA = object({ name: createNameSchema('Enter a name') });
const TYPES: ResourceType[] = ['room', 'vehicle'];
const TYPE_OPTIONS = TYPES.map((value) => ({ value, label: RESOURCE_TYPES[value].label }));

/** Adds, edits or archives a room or vehicle. */
export function ResourceFormScreen({ navigation, route }: ScreenProps<'ResourceForm'>) {
  const resource = route.params?.resource;
  const api = useApi();
  const form = useApiForm({
    initialValues: {
      type: resource?.type ?? 'room',
      name: resource?.name ?? '',
      description: resource?.description ?? '',
    },
    schema: SCHEMA,
    submit: (body, id) =>
      resource
        ? api.put('/resources/{id}', { path: { id: resource.id }, body })
        : api.post('/resources', { body: { ...body, id } }),
    onSuccess: (_, { type }) => {
      showToast(`${RESOURCE_TYPES[type].label} saved`);
      navigation.goBack();
    },
  });
  const typeName = RESOURCE_TYPES[form.values.type].label.toLowerCase();

  return (
    <Screen
      title={`${resource ? 'Edit' : 'New'} ${typeName}`}
      footer={<SubmitButton form={form} label={`Save ${typeName}`} />}
    >
      <SegmentedControl {...form.bindField('type')} options={TYPE_OPTIONS} />
      <TextField
        {...form.bindField('name')}
        label="Name"
        placeholder={form.values.type === 'room' ? 'Boardroom' : 'Van 1'}
        autoCapitalize="words"
      />
      <TextField
        {...form.bindField('description')}
        label="Description (optional)"
        hint="Seats, equipment or the number plate."
        maxLength={200}
        onSubmit={form.submit}
      />
      {resource && (
        <RemoveButton
          verb="Archive"
          noun={typeName}
          form={form}
          message="Its future bookings are cancelled, and the people who made them are told."
          request={() => api.delete('/resources/{id}', { path: { id: resource.id } })}
        />
      )}
    </Screen>
  );
}
