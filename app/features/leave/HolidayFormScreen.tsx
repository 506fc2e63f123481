import { object, string } from 'yup';

import {
  DateField,
  ListCard,
  ListRow,
  Screen,
  SectionHeader,
  SubmitButton,
  TextField,
} from '../../components';
import { useApi, useApiForm, useFormat } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { formatDate } from '../../utils/dates';
import { createNameSchema } from '../../utils/validation';
import { getYear } from './days';
import { useYearHolidays } from './queries';

const SCHEMA = object({
  name: createNameSchema('Enter a name for the holiday'),
  date: string().required('Choose a date'),
});

function ExistingHolidays({ year }: { year: number }) {
  const holidays = useYearHolidays(year).data;
  if (!holidays?.length) return null;
  return (
    <>
      <SectionHeader title={`Already added for ${year}`} />
      <ListCard>
        {holidays.map(({ id, name, date }) => (
          <ListRow key={id} icon="flag-outline" title={name} subtitle={formatDate(date, 'long')} />
        ))}
      </ListCard>
    </>
  );
}

/** Adds one holiday, above the others of its year. */
export function HolidayFormScreen({ navigation }: ScreenProps<'HolidayForm'>) {
  const api = useApi();
  const { getToday } = useFormat();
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
        placeholder="New Year’s Day"
        autoCapitalize="words"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <DateField
        {...form.bindField('date')}
        label="Date"
        hint="Anyone with leave on that date gets the day back, unless they have a shift."
      />
      <ExistingHolidays year={getYear(form.values.date || getToday())} />
    </Screen>
  );
}
