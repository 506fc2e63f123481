import { object } from 'yup';

import { CurrencyField, Screen, SubmitButton, TextField, TimezoneField } from '../../components';
import { useApiForm, useMember, useOrganisation, useRuntime } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { createNameSchema } from '../../utils/validation';

const SCHEMA = object({ name: createNameSchema('Enter your organisation’s name') });

/** Edits the organisation's name, timezone and currency. */
export function OrganisationScreen({ navigation }: ScreenProps<'Organisation'>) {
  const { api, sessionStore } = useRuntime();
  const member = useMember();
  const { name, timezone, currency } = useOrganisation();
  const form = useApiForm({
    initialValues: { name, timezone, currency },
    schema: SCHEMA,
    submit: (body) => api.patch('/organisation', { body }),
    successMessage: 'Organisation saved',
    onSuccess: async (organisation) => {
      await sessionStore.getState().updateIdentity({ member, organisation });
      navigation.goBack();
    },
  });

  return (
    <Screen title="Organisation" footer={<SubmitButton form={form} label="Save organisation" />}>
      <TextField
        {...form.bindField('name')}
        label="Name"
        icon="business-outline"
        autoCapitalize="words"
        onSubmit={form.submit}
      />
      <TimezoneField
        {...form.bindField('timezone')}
        hint="Shifts and attendance follow this clock. It can’t change after the first shift or clock-in."
      />
      <CurrencyField {...form.bindField('currency')} />
    </Screen>
  );
}
