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

  function moveStart(start_date: string, starts_at: string) {
    const nextStart = toSpan({ ...values, start_date, starts_at }, format).start;
    // Setting both also clears a 422 on `starts_at` when only the date changes.
    bindField('start_date').onChange(start_date);
    bindField('starts_at').onChange(starts_at);
    setEnd(nextStart + (end > start ? end - start : HOUR_MS));
  }

  const endField = bindField('ends_at');
  // Not a form rule: Formik validates each change of `moveStart` without the others.
  const endError = end > start ? endField.error : 'End after the start';
  const hasEndDate = values.end_date !== values.start_date;
  return (
    <>
      <DateField
        {...bindField('start_date')}
        label={hasEndDate ? 'First day' : 'Date'}
        minimumDate={format.getToday()}
        onChange={(date) => moveStart(date, values.starts_at)}
      />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <TimeField
            {...bindField('starts_at')}
            label="Starts"
            onChange={(time) => moveStart(values.start_date, time)}
          />
        </View>
        <View className="flex-1">
          <TimeField {...endField} label="Ends" error={endError} />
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
