import { View } from 'react-native';

import { Field, Input, Text, type FieldProps } from '../../../components';
import { useFormat } from '../../../hooks';
import { formatDate, getWeekStart } from '../../../utils/dates';
import { listWeekDates } from '../week';

const MAX_DIGIT_COUNT = 4;

/** The number of people that a shift needs on each weekday, Monday first. */
export function HeadcountField({ value, onChange, error }: FieldProps<number[]>) {
  const dates = listWeekDates(getWeekStart(useFormat().getToday()));

  function handleChange(dayIndex: number, text: string) {
    if (!/^\d*$/.test(text)) return;
    onChange(value.map((count, index) => (index === dayIndex ? Number(text) : count)));
  }

  return (
    <Field
      label="People needed"
      hint="Auto-fill fills exactly these numbers. Leave them all empty to rotate everyone instead."
      error={error}
    >
      <View className="-m-1 flex-row flex-wrap">
        {dates.map((date, index) => (
          <View key={date} className="w-1/4 gap-1 p-1">
            <Text variant="secondary">{formatDate(date, 'weekday')}</Text>
            <Input
              aria-label={`People needed on ${formatDate(date, 'weekday')}`}
              value={value[index] ? String(value[index]) : ''}
              placeholder="0"
              inputMode="numeric"
              maxLength={MAX_DIGIT_COUNT}
              selectTextOnFocus
              isInvalid={Boolean(error)}
              onChangeText={(text) => handleChange(index, text)}
            />
          </View>
        ))}
      </View>
    </Field>
  );
}
