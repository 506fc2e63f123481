import { screen } from '@testing-library/react-native';

import { enterText, pressButton, renderTab } from '../../../tests/support';
import { useApi, useApiForm } from '../../hooks';
import {
  DateField,
  Screen,
  SelectField,
  StepperField,
  SubmitButton,
  TimeField,
  TimezoneField,
} from '..';

const SITE_OPTIONS = [
  { value: null, label: 'Any site' },
  { value: 'harbour', label: 'Harbour Mall' },
];

const INITIAL_VALUES: {
  name: string;
  date: string;
  start: string;
  end: string;
  grace: number;
  site_id: string | null;
} = { name: 'Day', date: '', start: '09:00', end: '18:00', grace: 5, site_id: null };

function TemplateForm() {
  const api = useApi();
  const form = useApiForm({
    initialValues: INITIAL_VALUES,
    submit: (values, id) => api.post('/shift-templates', { body: { ...values, id } }),
  });
  return (
    <Screen footer={<SubmitButton form={form} label="Save" />}>
      <DateField label="Date" {...form.bindField('date')} />
      <TimeField label="Start" {...form.bindField('start')} />
      <StepperField
        label="Grace"
        min={0}
        max={8}
        step={5}
        unit="min"
        {...form.bindField('grace')}
      />
      <SelectField label="Site" options={SITE_OPTIONS} {...form.bindField('site_id')} />
    </Screen>
  );
}

const renderForm = () => renderTab(TemplateForm, {});

test.each([
  ['Date', '2027-01-21', /21 Jan 2027/],
  ['Start', '22:30', /22:30/],
])('shows the picked %s', async (label, value, expectedText) => {
  await renderForm();

  await pressButton(new RegExp(`^${label}`));
  await enterText('Picker value', value);
  await pressButton('Done');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('stops a stepper at its maximum', async () => {
  await renderForm();

  await pressButton('Increase Grace');

  expect(screen.getByText('8 min')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Increase Grace' })).toBeDisabled();
});

test('submits the selected option', async () => {
  const { server } = await renderForm();

  await pressButton('Site, Any site');
  await pressButton('Harbour Mall');
  await pressButton('Save');

  expect(server.database.shiftTemplates).toMatchObject([{ site_id: 'harbour' }]);
});

test('mounts at most 60 options of every timezone', async () => {
  await renderTab(() => <TimezoneField value="Europe/London" onChange={jest.fn()} />, {});

  await pressButton(/^Timezone/);

  expect((await screen.findAllByText(/ · UTC/)).length).toBeLessThanOrEqual(60);
});

test('repeats the client id on a retry, and takes a new one after a success', async () => {
  const { server } = await renderForm();
  const restoreRoute = server.timeOut('post', '/shift-templates');

  await pressButton('Save');
  restoreRoute();
  await pressButton('Save');
  await pressButton('Save');

  const ids = server.getRequests('post', '/shift-templates').map(({ body }) => body.id);
  expect(ids).toHaveLength(3);
  expect(ids[1]).toBe(ids[0]);
  expect(ids[2]).not.toBe(ids[0]);
});

test('shows a 422 for a value without an input above the button', async () => {
  const { server } = await renderForm();
  const fields = { name: 'That name is taken.' };
  server.fail('post', '/shift-templates', 422, { code: 'invalid', message: 'Invalid.', fields });

  await pressButton('Save');

  expect(await screen.findByText('That name is taken.')).toBeOnTheScreen();
});

test('opens the date picker inside its limits', async () => {
  const onChange = jest.fn();
  await renderTab(
    () => <DateField label="Until" value="" minimumDate="2099-03-01" onChange={onChange} />,
    {},
  );

  await pressButton(/^Until/);
  await pressButton('Done');

  expect(onChange).toHaveBeenCalledWith('2099-03-01');
});
