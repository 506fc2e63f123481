import { useState } from 'react';
import { View } from 'react-native';

import type { AttendanceDay } from '../../api/schema';
import {
  Avatar,
  Card,
  IconButton,
  isAccessDenied,
  MonthGrid,
  PeriodStepper,
  QueryState,
  Screen,
  Text,
} from '../../components';
import { useFormat, useMember } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { addMonthsToMonth, formatDate } from '../../utils/dates';
import { useMemberProfile } from '../organisation/queries';
import { getMonthPeriod } from '../timesheets/period';
import { DayList } from './components/DayList';
import { MonthDaySheet } from './components/MonthDaySheet';
import { MonthSummary } from './components/MonthSummary';
import { getDayMark } from './dayMarks';
import { useAttendanceMonth } from './queries';
import { getCorrectionData } from './requests/prefill';

/** Names the member. Its query also serves the day sheet, which then opens without a request. */
function MemberHeading({ memberId, memberName }: { memberId: string; memberName?: string }) {
  const name = useMemberProfile(memberId).data?.name ?? memberName;
  if (!name) return null;
  return (
    <View className="flex-row items-center justify-center gap-2">
      <Avatar name={name} size={28} />
      <Text variant="section" className="shrink">
        {name}
      </Text>
    </View>
  );
}

/** A month of one member's attendance. It defaults to the caller and the current month. */
export function AttendanceScreen({ navigation, route }: ScreenProps<'Attendance'>) {
  const caller = useMember();
  const today = useFormat().getToday();
  const { memberId = caller.id, memberName, date: initialDate } = route.params ?? {};
  const [month, setMonth] = useState(route.params?.month ?? (initialDate ?? today).slice(0, 7));
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const [isSheetOpen, setIsSheetOpen] = useState(initialDate !== undefined);
  const query = useAttendanceMonth(memberId, month);
  const isDenied = isAccessDenied(query.error);
  const days = isDenied ? [] : (query.data?.days ?? []);
  const findDay = (date?: string) => days.find((day) => day.date === date);
  const selectedDay = findDay(selectedDate);
  const isOwn = memberId === caller.id;

  function handleSelect(date: string) {
    setSelectedDate(date);
    setIsSheetOpen(true);
  }

  function openCorrection(day: AttendanceDay) {
    setIsSheetOpen(false);
    navigation.navigate('RequestForm', {
      kind: 'correction',
      initialData: { ...getCorrectionData(day, Date.now()), member_id: isOwn ? '' : memberId },
    });
  }

  function openTimesheet() {
    navigation.navigate('Timesheet', { memberId, period: getMonthPeriod(month) });
  }

  return (
    <Screen
      title="Attendance"
      onRefresh={query.refetch}
      action={
        !isDenied && (
          <IconButton icon="document-text-outline" label="Timesheet" onPress={openTimesheet} />
        )
      }
    >
      {!isOwn && <MemberHeading memberId={memberId} memberName={memberName} />}
      {!isDenied && (
        <Card className="pb-3 pt-1">
          <PeriodStepper
            unit="month"
            label={formatDate(month, 'month')}
            isLast={month >= today.slice(0, 7)}
            onStep={(offset) => setMonth(addMonthsToMonth(month, offset))}
          />
          <MonthGrid
            month={month}
            today={today}
            getMark={(date) => getDayMark(findDay(date))}
            isSelectable={(date) => findDay(date) !== undefined}
            onSelect={handleSelect}
          />
          <MonthSummary days={days} />
        </Card>
      )}
      <QueryState query={query}>
        {() => (
          <DayList
            days={days}
            onSelect={handleSelect}
            onCorrect={isOwn ? openCorrection : undefined}
          />
        )}
      </QueryState>
      {selectedDay && (
        <MonthDaySheet
          day={selectedDay}
          memberId={memberId}
          memberName={memberName}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
          onCorrect={openCorrection}
        />
      )}
    </Screen>
  );
}
