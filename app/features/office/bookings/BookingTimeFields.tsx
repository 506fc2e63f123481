import { View } from 'react-native';

import {
  ChipRow,
  DateField,
  ListCard,
  SwitchField,
  TimeField,
  type FieldProps,
} from '../../../components';
import { useFormat } from '../../../hooks';
import { addDaysToDate } from '../../../utils/dates';
import { formatDuration } from '../../../utils/format';
import { toSpan, type BookingTimes } from './bookingTimes';
import { HOUR_MS, MINUTE_MS } from './slots';

const DURATION_OPTIONS = [30, 60, 120, 240].map((minutes) => ({
  value: String(minutes * MINUTE_MS),
  label: formatDuration(minutes),
}));

interface BookingTimeFieldsProps {
  form: { values: BookingTimes; bindField(path: keyof BookingTimes): FieldProps<string> };
}

/** The start and end of a booking. Moving the start keeps the duration. */
export function BookingTimeFields({ form }: BookingTimeFieldsProps) {
  const format = useFormat();
  const { values, bindField } = form;
  const { start, end } = toSpan(values, format);

  function setEnd(instant: number) {
    bindField('end_date').onChange(format.toDate(instant));
    bindField('ends_at').onChange(format.toTimeOfDay(instant));
  }

  function moveStart(path: 'start_date' | 'starts_at', value: string) {
    const nextStart = toSpan({ ...values, [path]: value }, format).start;
    bindField(path).onChange(value);
    setEnd(nextStart + (end > start ? end - start : HOUR_MS));
  }

  const hasEndDate = values.end_date !== values.start_date;
  return (
    <>
      <DateField
        {...bindField('start_date')}
        label={hasEndDate ? 'First day' : 'Date'}
        minimumDate={format.getToday()}
        onChange={(date) => moveStart('start_date', date)}
      />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <TimeField
            {...bindField('starts_at')}
            label="Starts"
            onChange={(time) => moveStart('starts_at', time)}
          />
        </View>
        <View className="flex-1">
          <TimeField {...bindField('ends_at')} label="Ends" />
        </View>
      </View>
      <ChipRow
        options={DURATION_OPTIONS}
        value={String(end - start)}
        onChange={(durationMs) => setEnd(start + Number(durationMs))}
      />
      <ListCard>
        <SwitchField
          label="Ends on a later day"
          value={hasEndDate}
          onChange={(isOn) =>
            bindField('end_date').onChange(addDaysToDate(values.start_date, isOn ? 1 : 0))
          }
        />
      </ListCard>
      {hasEndDate && (
        <DateField {...bindField('end_date')} label="Last day" minimumDate={values.start_date} />
      )}
    </>
  );
}
