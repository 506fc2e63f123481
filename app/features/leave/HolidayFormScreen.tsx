import { object, string } from 'yup';

import { DateField, Screen, SubmitButton, TextField } from '../../components';
import { useApi, useApiForm } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { createNameSchema } from '../../utils/validation';

const SCHEMA = object({
  name: createNameSchema('Enter a name for the holiday'),
  date: string().required('Choose a date'),
});

/** Adds one holiday. */
export function HolidayFormScreen({ navigation }: ScreenProps<'HolidayForm'>) {
  const api = useApi();
  const form = useApiForm({
    initialValues: { name: '', date: '' },
    schema: SCHEMA,
    submit: (body, id) => api.post('/holidays', { body: { ...body, id } }),
    successMessage: 'Holiday added',
    onSuccess: () => navigation.goBack(),
  });

  return (
    <Screen title="New holiday" footer={<SubmitButton form={form} label="Save holiday" />}>
      <TextField
        {...form.bindField('name')}
        label="Name"
        autoCapitalize="words"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <DateField
        {...form.bindField('date')}
        label="Date"
        hint="Anyone with leave on that date gets the day back, unless they have a shift."
      />
    </Screen>
  );
}
