import { useState } from 'react';
import { View } from 'react-native';

import type { AttendanceDay } from '../../api/schema';
import {
  Avatar,
  Badge,
  Button,
  DateLabel,
  EmptyState,
  isAccessDenied,
  ListCard,
  ListRow,
  PeriodStepper,
  QueryState,
  Screen,
  Text,
} from '../../components';
import { useFormat, useMember } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { ATTENDANCE_STATUSES } from '../../theme';
import { addMonthsToMonth, formatDate } from '../../utils/dates';
import { DaySheet } from './components/DaySheet';
import { MonthCalendar } from './components/MonthCalendar';
import { MonthTotals } from './components/MonthTotals';
import { describeHours, summariseDay } from './describeDay';
import { useAttendanceMonth } from './queries';

function DayList({ days, onSelect }: { days: AttendanceDay[]; onSelect: (date: string) => void }) {
  const format = useFormat();
  const today = format.getToday();
  const listedDays = days.filter((day) => day.status || day.records.length > 0).reverse();
  if (listedDays.length === 0) {
    return (
      <EmptyState
        icon="calendar-outline"
        title="Nothing recorded this month"
        message="Days show here after a clock-in or a finished shift."
      />
    );
  }
  return (
    <ListCard>
      {listedDays.map((day) => (
        <ListRow
          key={day.date}
          title={describeHours(day, format)}
          subtitle={summariseDay(day, format)}
          leading={<DateLabel date={day.date} isToday={day.date === today} />}
          trailing={day.status && <Badge {...ATTENDANCE_STATUSES[day.status]} />}
          onPress={() => onSelect(day.date)}
        />
      ))}
    </ListCard>
  );
}

/** A month of one member's attendance. It defaults to the caller and the current month. */
export function AttendanceScreen({ navigation, route }: ScreenProps<'Attendance'>) {
  const caller = useMember();
  const today = useFormat().getToday();
  const currentMonth = today.slice(0, 7);
  const { memberId = caller.id, memberName } = route.params ?? {};
  const [month, setMonth] = useState(route.params?.month ?? currentMonth);
  const [selectedDate, setSelectedDate] = useState<string>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const query = useAttendanceMonth(memberId, month);
  const days = query.data?.days ?? [];
  const selectedDay = days.find((day) => day.date === selectedDate);
  const canHaveRoute = memberId !== caller.id || caller.is_field;

  function handleSelect(date: string) {
    setSelectedDate(date);
    setIsSheetOpen(true);
  }

  function handleViewRoute() {
    setIsSheetOpen(false);
    navigation.navigate('Route', {
      memberId: route.params?.memberId,
      memberName,
      date: selectedDate,
    });
  }

  return (
    <Screen title="Attendance" onRefresh={query.refetch}>
      {memberName ? (
        <View className="flex-row items-center justify-center gap-2">
          <Avatar name={memberName} size={28} />
          <Text variant="section" className="shrink">
            {memberName}
          </Text>
        </View>
      ) : null}
      {!isAccessDenied(query.error) && (
        <View className="rounded-card bg-surface px-1 pb-2 pt-1">
          <PeriodStepper
            unit="month"
            label={formatDate(month, 'month')}
            isLast={month >= currentMonth}
            onStep={(offset) => setMonth(addMonthsToMonth(month, offset))}
          />
          <MonthCalendar month={month} today={today} days={days} onSelect={handleSelect} />
          <MonthTotals days={days} />
        </View>
      )}
      <QueryState query={query}>{() => <DayList days={days} onSelect={handleSelect} />}</QueryState>
      {selectedDay && (
        <DaySheet
          day={selectedDay}
          memberName={memberName}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        >
          {canHaveRoute && selectedDay.records.length > 0 && (
            <Button
              label="View route"
              icon="map-outline"
              variant="secondary"
              onPress={handleViewRoute}
            />
          )}
        </DaySheet>
      )}
    </Screen>
  );
}
