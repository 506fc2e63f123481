import { useQueryClient } from '@tanstack/react-query';
import { object } from 'yup';

import { FieldMessage, ListCard, Screen, SubmitButton, TextField } from '../../../components';
import { useApi, useApiForm, useFormat } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/types';
import { createNameSchema } from '../../../utils/validation';
import { useResources } from '../queries';
import { Availability } from './Availability';
import { BookingTimeFields } from './BookingTimeFields';
import { toBookingTimes, toSpan } from './bookingTimes';
import { ResourcePicker } from './ResourcePicker';

const SCHEMA = object({ title: createNameSchema('Say what it is for') });

/** Books a room or vehicle, in the organisation's timezone. */
export function BookingFormScreen({ navigation, route }: ScreenProps<'BookingForm'>) {
  const { resource: initialResource, span } = route.params;
  const api = useApi();
  const queryClient = useQueryClient();
  const format = useFormat();
  const { data: resources = [] } = useResources();
  const form = useApiForm({
    initialValues: { title: '', resource_id: initialResource.id, ...toBookingTimes(span, format) },
    schema: SCHEMA,
    submit: async ({ title, resource_id, ...times }, id) => {
      const starts_at = format.toInstant(times.start_date, times.starts_at);
      const ends_at = format.toInstant(times.end_date, times.ends_at);
      try {
        return await api.post('/bookings', {
          body: { id, title, resource_id, starts_at, ends_at },
        });
      } catch (error) {
        // Loads the booking that took the slot, for `Availability`.
        void queryClient.invalidateQueries({ queryKey: ['bookings'] });
        throw error;
      }
    },
    successMessage: 'Booked',
    onSuccess: (_, { start_date, resource_id }) =>
      navigation.popTo('Bookings', { date: start_date, resourceId: resource_id }),
  });
  const resourceField = form.bindField('resource_id');
  const resource = resources.find(({ id }) => id === resourceField.value) ?? initialResource;

  return (
    <Screen
      title="New booking"
      footer={
        <>
          <Availability resourceId={resourceField.value} span={toSpan(form.values, format)} />
          <SubmitButton form={form} label="Book" />
        </>
      }
    >
      <ListCard>
        <ResourcePicker
          resources={resources}
          resource={resource}
          onChange={resourceField.onChange}
        />
      </ListCard>
      <FieldMessage error={resourceField.error} />
      <TextField
        {...form.bindField('title')}
        label="What is it for?"
        placeholder={resource.type === 'room' ? 'Team meeting' : 'Site visit'}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <BookingTimeFields form={form} />
    </Screen>
  );
}
