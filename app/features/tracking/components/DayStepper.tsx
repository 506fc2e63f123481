import { IconButton, Text } from '../../../components';
import { addDaysToDate, formatDate } from '../../../utils/dates';

interface DayStepperProps {
  date: string;
  /** The latest date. */
  today: string;
  onChange: (date: string) => void;
}

/** A date between buttons for the previous and the next day, for the title of a `MapScreen`. */
export function DayStepper({ date, today, onChange }: DayStepperProps) {
  return (
    <>
      <IconButton
        icon="chevron-back"
        label="Previous day"
        variant="plain"
        onPress={() => onChange(addDaysToDate(date, -1))}
      />
      <Text
        weight="semibold"
        numberOfLines={1}
        adjustsFontSizeToFit
        aria-live="polite"
        className="-mx-1.5 shrink"
      >
        {date === today ? `Today, ${formatDate(date, 'short')}` : formatDate(date)}
      </Text>
      <IconButton
        icon="chevron-forward"
        label="Next day"
        variant="plain"
        isDisabled={date >= today}
        onPress={() => onChange(addDaysToDate(date, 1))}
      />
    </>
  );
}
