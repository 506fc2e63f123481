import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useRuntime';
import type { DateTimePickerProps } from '../../services/dateTimePicker';
import { formatDate, formatTimeOfDay, type DateStyle } from '../../utils/dates';
import { PickerField, type FieldProps, type LabelProps } from './Field';

type TimeFieldProps = FieldProps<string> & LabelProps;
type DateFieldProps = TimeFieldProps & Pick<DateTimePickerProps, 'minimumDate' | 'maximumDate'>;

interface DateTimeFieldProps extends DateFieldProps {
  mode: DateTimePickerProps['mode'];
  valueLabel: string;
}

/** The iOS picker shows the nearest limit for a `value` outside its limits, and reports no change. */
function clampDate(value: string, minimumDate?: string, maximumDate?: string): string {
  if (minimumDate && value < minimumDate) return minimumDate;
  return maximumDate && value > maximumDate ? maximumDate : value;
}

function DateTimeField({
  mode,
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...field
}: DateTimeFieldProps) {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleConfirm(nextValue: string) {
    setIsOpen(false);
    onChange(nextValue);
  }

  return (
    <>
      <PickerField
        {...field}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        onPress={openPicker}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={field.label}
          value={clampDate(value, minimumDate, maximumDate)}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** A `YYYY-MM-DD` date. An empty value opens the picker on today. */
export function DateField({
  value,
  dateStyle = 'full',
  ...props
}: DateFieldProps & { dateStyle?: DateStyle }) {
  const { getToday } = useFormat();
  return (
    <DateTimeField
      {...props}
      mode="date"
      value={value || getToday()}
      valueLabel={value && formatDate(value, dateStyle)}
    />
  );
}

/** An `HH:MM` time of day. An empty value opens the picker on 09:00. */
export function TimeField({ value, ...props }: TimeFieldProps) {
  return (
    <DateTimeField
      {...props}
      mode="time"
      value={value || '09:00'}
      valueLabel={value && formatTimeOfDay(value)}
    />
  );
}
