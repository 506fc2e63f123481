import { useState } from 'react';
import { View } from 'react-native';

import { IconButton, PeriodStepper } from '../../../components';
import { useFormat, useServices } from '../../../hooks';
import { addDaysToDate, formatDate } from '../../../utils/dates';

/** Steps through days, or opens the date picker. */
export function DayPicker({ date, onChange }: { date: string; onChange: (date: string) => void }) {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const isToday = date === useFormat().getToday();

  function handleConfirm(nextDate: string) {
    setIsOpen(false);
    onChange(nextDate);
  }

  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 rounded-full bg-surface">
        <PeriodStepper
          unit="day"
          label={isToday ? `Today, ${formatDate(date, 'short')}` : formatDate(date)}
          onStep={(offset) => onChange(addDaysToDate(date, offset))}
        />
      </View>
      <IconButton icon="calendar-outline" label="Choose a date" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DateTimePicker
          mode="date"
          title="Choose a date"
          value={date}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
