import { object } from 'yup';

import { Screen, SubmitButton, TextField } from '../../../components';
import { useApi, useApiForm } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/types';
import { createNameSchema } from '../../../utils/validation';

const SCHEMA = object({ name: createNameSchema('Enter a name for the asset') });

/** Adds an asset to the register, or edits one. */
export function AssetFormScreen({ navigation, route }: ScreenProps<'AssetForm'>) {
  const asset = route.params?.asset;
  const api = useApi();
  const form = useApiForm({
    initialValues: { name: asset?.name ?? '', tag: asset?.tag ?? '', note: asset?.note ?? '' },
    schema: SCHEMA,
    submit: (body, id) =>
      asset
        ? api.put('/assets/{id}', { path: { id: asset.id }, body })
        : api.post('/assets', { body: { ...body, id } }),
    successMessage: 'Asset saved',
    onSuccess: ({ id }) => (asset ? navigation.goBack() : navigation.replace('Asset', { id })),
  });

  return (
    <Screen
      title={asset ? 'Edit asset' : 'New asset'}
      footer={<SubmitButton form={form} label="Save asset" />}
    >
      <TextField {...form.bindField('name')} label="Name" placeholder="Laptop, 14 inch" />
      <TextField
        {...form.bindField('tag')}
        label="Tag (optional)"
        hint="Its label or serial number."
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={64}
      />
      <TextField {...form.bindField('note')} label="Note (optional)" multiline maxLength={4000} />
    </Screen>
  );
}
