import { View } from 'react-native';

import type { AttendanceDay } from '../../../api/schema';
import { Badge, Button, DateLabel, EmptyState, ListCard, ListRow } from '../../../components';
import { useFormat } from '../../../hooks';
import { getDayBadge } from '../dayMarks';
import { describeHours, hasMissingRecord, summariseDay } from '../describeDay';

interface DayListProps {
  days: AttendanceDay[];
  onSelect: (date: string) => void;
  /** Offered on a day with a missing record. Omit it for somebody else's days. */
  onCorrect?: (day: AttendanceDay) => void;
}

function renderBadge(day: AttendanceDay) {
  const badge = getDayBadge(day);
  return badge && <Badge {...badge} />;
}

/** The days of a month that have something to show, latest first. */
export function DayList({ days, onSelect, onCorrect }: DayListProps) {
  const format = useFormat();
  const today = format.getToday();
  const listedDays = days
    .filter((day) => day.status || day.records.length > 0 || day.leave?.length || day.overtime_min)
    .reverse();
  if (listedDays.length === 0) {
    return (
      <EmptyState
        icon="calendar-outline"
        title="Nothing recorded this month"
        message="A day shows here after its clock-in."
      />
    );
  }
  return (
    <ListCard>
      {listedDays.map((day) => (
        <View key={day.date}>
          <ListRow
            title={describeHours(day, format)}
            subtitle={summariseDay(day, format)}
            leading={<DateLabel date={day.date} isToday={day.date === today} />}
            trailing={renderBadge(day)}
            onPress={() => onSelect(day.date)}
          />
          {onCorrect && hasMissingRecord(day) && (
            <Button
              label="Request a correction"
              variant="text"
              isCompact
              className="-mt-5 ml-12 self-start"
              onPress={() => onCorrect(day)}
            />
          )}
        </View>
      ))}
    </ListCard>
  );
}
