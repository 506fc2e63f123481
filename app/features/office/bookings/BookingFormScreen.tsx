import { useQueryClient } from '@tanstack/react-query';
import { View } from 'react-native';
import { object } from 'yup';

import {
  DateField,
  Notice,
  Screen,
  SelectField,
  SubmitButton,
  TextField,
  TimeField,
} from '../../../components';
import { useApi, useApiForm, useFormat } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/types';
import type { ZonedFormat } from '../../../utils/dates';
import { createNameSchema } from '../../../utils/validation';
import { useBookings, useResources } from '../queries';
import { formatBookingTimes } from './slots';

const SCHEMA = object({ title: createNameSchema('Say what it is for') });

/** The times of day have the names of the request's instants, so that a 422 finds its field. */
type Times = Record<'start_date' | 'starts_at' | 'end_date' | 'ends_at', string>;

function toInstants(times: Times, { toInstant }: ZonedFormat) {
  return {
    starts_at: toInstant(times.start_date, times.starts_at),
    ends_at: toInstant(times.end_date, times.ends_at),
  };
}

/** Names the bookings on the first day that overlap `times`. */
function ConflictNotices({ resourceId, times }: { resourceId: string; times: Times }) {
  const format = useFormat();
  const { starts_at, ends_at } = toInstants(times, format);
  const conflicts = useBookings(times.start_date).data?.filter(
    (booking) =>
      booking.resource_id === resourceId &&
      Date.parse(booking.starts_at) < Date.parse(ends_at) &&
      Date.parse(booking.ends_at) > Date.parse(starts_at),
  );
  return conflicts?.map((booking) => (
    <Notice
      key={booking.id}
      tone="amber"
      icon="time-outline"
      message={`${booking.member.name} has it for ${booking.title}, ${formatBookingTimes(booking, format)}.`}
    />
  ));
}

/** Books a room or vehicle, in the organisation's timezone. */
export function BookingFormScreen({ navigation, route }: ScreenProps<'BookingForm'>) {
  const { resourceId, start, end } = route.params;
  const api = useApi();
  const queryClient = useQueryClient();
  const format = useFormat();
  const resources = useResources();
  const form = useApiForm({
    initialValues: {
      title: '',
      resource_id: resourceId,
      start_date: format.toDate(start),
      starts_at: format.toTimeOfDay(start),
      end_date: format.toDate(end),
      ends_at: format.toTimeOfDay(end),
    },
    schema: SCHEMA,
    validate: (values): Record<string, string> => {
      const { starts_at, ends_at } = toInstants(values, format);
      return ends_at > starts_at ? {} : { ends_at: 'End after the start' };
    },
    submit: async ({ title, resource_id, ...times }, id) => {
      try {
        return await api.post('/bookings', {
          body: { id, title, resource_id, ...toInstants(times, format) },
        });
      } catch (error) {
        // Loads the booking that took the slot, for `ConflictNotices`.
        void queryClient.invalidateQueries({ queryKey: ['bookings'] });
        throw error;
      }
    },
    successMessage: 'Booked',
    onSuccess: (_, { start_date, resource_id }) =>
      navigation.popTo('Bookings', { date: start_date, resourceId: resource_id }),
  });
  const startDate = form.bindField('start_date');
  const endDate = form.bindField('end_date');

  function handleStartDateChange(date: string) {
    if (endDate.value === startDate.value || endDate.value < date) endDate.onChange(date);
    startDate.onChange(date);
  }

  return (
    <Screen title="New booking" footer={<SubmitButton form={form} label="Book" />}>
      <TextField
        {...form.bindField('title')}
        label="What is it for?"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <SelectField
        {...form.bindField('resource_id')}
        label="Room or vehicle"
        query={resources}
        options={(resources.data ?? []).map(({ id, name, description }) => ({
          value: id,
          label: name,
          description,
        }))}
      />
      <View className="flex-row gap-3">
        <View className="flex-[3]">
          <DateField
            {...startDate}
            label="From"
            minimumDate={format.getToday()}
            onChange={handleStartDateChange}
          />
        </View>
        <View className="flex-[2]">
          <TimeField {...form.bindField('starts_at')} label="Start time" />
        </View>
      </View>
      <View className="flex-row gap-3">
        <View className="flex-[3]">
          <DateField {...endDate} label="Until" minimumDate={startDate.value} />
        </View>
        <View className="flex-[2]">
          <TimeField {...form.bindField('ends_at')} label="End time" />
        </View>
      </View>
      <ConflictNotices resourceId={form.values.resource_id} times={form.values} />
    </Screen>
  );
}
