import { object, string } from 'yup';

import {
  CurrencyField,
  Screen,
  SubmitButton,
  Text,
  TextField,
  TimezoneField,
} from '../../components';
import { useApiForm, useRuntime } from '../../hooks';
import { getPhoneCurrency } from '../../utils/currencies';
import { getPhoneTimezone } from '../../utils/timezones';
import { createNameSchema } from '../../utils/validation';
import { AccountFields, accountSchemas, EMPTY_ACCOUNT } from './components/AccountFields';

const SCHEMA = object({
  ...accountSchemas,
  organisation: object({
    name: createNameSchema('Enter your organisation’s name'),
    timezone: string().required('Choose a timezone'),
    currency: string().required('Choose a currency'),
  }),
});

/** Registers an organisation and its first admin. */
export function CreateOrganisationScreen() {
  const { api, sessionStore } = useRuntime();
  const form = useApiForm({
    initialValues: {
      ...EMPTY_ACCOUNT,
      organisation: { name: '', timezone: getPhoneTimezone(), currency: getPhoneCurrency() },
    },
    schema: SCHEMA,
    submit: (body) => api.post('/auth/register', { body }),
    onSuccess: sessionStore.getState().signIn,
  });

  return (
    <Screen
      title="New organisation"
      footer={<SubmitButton form={form} label="Create organisation" />}
    >
      <Text color="muted">You’ll be its admin, and can invite your team next.</Text>
      <TextField
        label="Organisation name"
        icon="business-outline"
        autoCapitalize="words"
        {...form.bindField('organisation.name')}
      />
      <TimezoneField
        hint="Shifts and attendance follow this clock."
        {...form.bindField('organisation.timezone')}
      />
      <CurrencyField {...form.bindField('organisation.currency')} />
      <AccountFields form={form} />
    </Screen>
  );
}
