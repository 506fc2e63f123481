import { useState } from 'react';
import { View } from 'react-native';

import {
  Badge,
  Card,
  ListCard,
  ListRow,
  MonthGrid,
  PagedList,
  PeriodStepper,
  SectionHeader,
  type DayMark,
} from '../../../components';
import { useFormat } from '../../../hooks';
import { addMonthsToMonth, formatDate } from '../../../utils/dates';
import { getMonthPeriod } from '../../timesheets/period';
import { useAbsences, useHolidays } from '../queries';
import { AbsenceRow, getAbsenceKey } from './AbsenceRow';

const MARKS = {
  away: { label: 'Away', tone: 'violet', icon: 'person' },
  pending: { label: 'Pending', tone: 'amber', icon: 'time' },
  holiday: { label: 'Holiday', tone: 'blue', icon: 'flag' },
} satisfies Record<string, DayMark>;

interface TeamCalendarProps {
  selectedDate?: string;
  onSelectDate: (date?: string) => void;
}

/** A month of absences and holidays, above who is away in that month or on a selected date. */
export function TeamCalendar({ selectedDate, onSelectDate }: TeamCalendarProps) {
  const today = useFormat().getToday();
  const [month, setMonth] = useState((selectedDate ?? today).slice(0, 7));
  const range = getMonthPeriod(month);
  const absences = useAbsences(range);
  const holidays = useHolidays(range);

  const listAbsences = (date: string) =>
    absences.data?.filter(({ start_date, end_date }) => start_date <= date && date <= end_date);
  const listedHolidays = (holidays.data ?? []).filter(
    ({ date }) => date === (selectedDate ?? date),
  );

  function getMark(date: string) {
    if (holidays.data?.some((holiday) => holiday.date === date)) return MARKS.holiday;
    const dayAbsences = listAbsences(date) ?? [];
    if (dayAbsences.length === 0) return undefined;
    return dayAbsences.every((absence) => absence.is_pending) ? MARKS.pending : MARKS.away;
  }

  function handleStep(offset: number) {
    setMonth(addMonthsToMonth(month, offset));
    onSelectDate(undefined);
  }

  return (
    <PagedList
      query={{
        data: holidays.data && (selectedDate ? listAbsences(selectedDate) : absences.data),
        error: absences.error ?? holidays.error,
        refetch: () => Promise.all([absences.refetch(), holidays.refetch()]),
      }}
      getKey={getAbsenceKey}
      renderItem={(absence) => <AbsenceRow absence={absence} canOpen />}
      empty={{
        icon: 'people-outline',
        tone: 'violet',
        title: 'Nobody is away',
        message: 'Your team’s leave shows here.',
      }}
      header={
        <>
          <Card className="pt-1">
            <PeriodStepper label={formatDate(month, 'month')} unit="month" onStep={handleStep} />
            <MonthGrid
              month={month}
              today={today}
              selectedDate={selectedDate}
              getMark={getMark}
              onSelect={onSelectDate}
            />
            <View className="flex-row flex-wrap justify-center gap-1 pt-2">
              {Object.values(MARKS).map((mark) => (
                <Badge key={mark.label} {...mark} />
              ))}
            </View>
          </Card>
          <SectionHeader
            title={selectedDate ? formatDate(selectedDate, 'long') : 'Days off this month'}
            action={
              selectedDate
                ? { label: 'Whole month', onPress: () => onSelectDate(undefined) }
                : undefined
            }
          />
          {listedHolidays.length > 0 && (
            <ListCard>
              {listedHolidays.map(({ id, date, name }) => (
                <ListRow
                  key={id}
                  icon="flag-outline"
                  title={name}
                  subtitle={formatDate(date, 'long')}
                />
              ))}
            </ListCard>
          )}
        </>
      }
    />
  );
}
