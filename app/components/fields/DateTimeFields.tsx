import { useState } from 'react';

import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useRuntime';
import type { DateTimePickerProps } from '../../services/dateTimePicker';
import { formatDate, formatTimeOfDay } from '../../utils/dates';
import { PickerField, type FieldProps, type LabelProps } from './Field';

type TimeFieldProps = FieldProps<string> & LabelProps;
type DateFieldProps = TimeFieldProps & Pick<DateTimePickerProps, 'minimumDate' | 'maximumDate'>;

interface DateTimeFieldProps extends DateFieldProps {
  mode: DateTimePickerProps['mode'];
  valueLabel: string;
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

  function handleConfirm(nextValue: string) {
    setIsOpen(false);
    onChange(nextValue);
  }

  return (
    <>
      <PickerField
        {...field}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={field.label}
          value={value}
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
export function DateField({ value, ...props }: DateFieldProps) {
  const { getToday } = useFormat();
  return (
    <DateTimeField
      {...props}
      mode="date"
      value={value || getToday()}
      valueLabel={value && formatDate(value, 'full')}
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
