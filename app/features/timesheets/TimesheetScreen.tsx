import { useState } from 'react';
import { View } from 'react-native';

import type { TimesheetDay } from '../../api/schema';
import {
  Badge,
  DateLabel,
  DetailSkeleton,
  isAccessDenied,
  ListRow,
  Notice,
  PagedList,
  Screen,
} from '../../components';
import { useFormat, useMember } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { ATTENDANCE_STATUSES } from '../../theme';
import { formatDate } from '../../utils/dates';
import { formatDuration } from '../../utils/format';
import { joinParts } from '../../utils/text';
import { FLAG_TEXTS } from '../attendance/describeDay';
import { FigureSummary } from './components/FigureSummary';
import { PeriodPicker } from './components/PeriodPicker';
import { describeDeviations, describeWorkedTime, listFigures } from './figures';
import { useTimesheet } from './queries';

function hasContent({ status, figures }: TimesheetDay): boolean {
  return status !== null || listFigures(figures).some(({ amount }) => amount > 0);
}

function describeDay({ date, figures, flags }: TimesheetDay, hasSeveralMonths: boolean): string {
  return joinParts(
    hasSeveralMonths && formatDate(date, 'month'),
    describeDeviations(figures),
    ...flags
      .filter((flag) => flag !== 'holiday' || figures.holiday_min === 0)
      .map((flag) => FLAG_TEXTS[flag].label),
  );
}

/** One member's totals and days for a period. Each day opens its records. */
export function TimesheetScreen({ navigation, route }: ScreenProps<'Timesheet'>) {
  const { memberId } = route.params;
  const today = useFormat().getToday();
  const isOwn = useMember().id === memberId;
  const [period, setPeriod] = useState(route.params.period);
  const query = useTimesheet(memberId, period);
  const detail = isAccessDenied(query.error) ? undefined : query.data;
  const hasSeveralMonths = period.from.slice(0, 7) !== period.to.slice(0, 7);

  function openDay(date: string) {
    navigation.navigate('Attendance', {
      memberId,
      memberName: isOwn ? undefined : detail?.timesheet.name,
      date,
    });
  }

  return (
    <Screen title="Timesheet" isScrollable={false}>
      <View className="px-4 pb-3">
        <PeriodPicker period={period} onChange={setPeriod} />
      </View>
      <PagedList
        query={{ ...query, data: detail?.days.filter(hasContent) }}
        header={
          detail && (
            <>
              <FigureSummary timesheet={detail.timesheet} />
              {detail.days.some((day) => day.is_locked) && (
                <Notice
                  icon="lock-closed-outline"
                  message="Locked days show the figures that went to payroll. Later changes reach HR as adjustments."
                />
              )}
            </>
          )
        }
        skeleton={<DetailSkeleton />}
        getKey={(day) => day.date}
        renderItem={(day) => (
          <ListRow
            title={
              day.date > today
                ? `${formatDuration(day.figures.scheduled_min)} scheduled`
                : describeWorkedTime(day.figures)
            }
            subtitle={describeDay(day, hasSeveralMonths)}
            leading={<DateLabel date={day.date} isToday={day.date === today} />}
            trailing={
              day.status && (
                <Badge
                  {...ATTENDANCE_STATUSES[day.status]}
                  icon={day.is_locked ? 'lock-closed' : undefined}
                />
              )
            }
            onPress={() => openDay(day.date)}
          />
        )}
        empty={{
          icon: 'calendar-outline',
          title: 'No hours in this period',
          message: 'Days show here once they have a shift, a clock record or leave.',
        }}
      />
    </Screen>
  );
}
