import { ListCard, ListRow, Screen, SubmitButton, TextField } from '../../../components';
import { useApi, useApiForm } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/types';

/** Ends an asset's loan, with a note on its condition. */
export function AssetReturnScreen({ navigation, route }: ScreenProps<'AssetReturn'>) {
  const { id, name, holder } = route.params.asset;
  const api = useApi();
  const form = useApiForm({
    initialValues: { comment: '' },
    submit: (body) => api.post('/assets/{id}/return', { path: { id }, body }),
    successMessage: 'Asset returned',
    onSuccess: () => navigation.goBack(),
  });

  return (
    <Screen title="Record a return" footer={<SubmitButton form={form} label="Mark as returned" />}>
      <ListCard>
        <ListRow icon="cube-outline" title={name} subtitle={holder && `From ${holder.name}`} />
      </ListCard>
      <TextField
        {...form.bindField('comment')}
        label="Condition (optional)"
        hint="It stays in the asset’s history."
        multiline
        maxLength={4000}
      />
    </Screen>
  );
}
