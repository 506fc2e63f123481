import { useState } from 'react';
import { View } from 'react-native';

import {
  DateLabel,
  Icon,
  ListCard,
  ListRow,
  ListSkeleton,
  PeriodStepper,
  QueryState,
  Screen,
  Text,
} from '../../components';
import { useFormat, useMember } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { addDaysToDate, formatDate, getWeekStart } from '../../utils/dates';
import { formatCount } from '../../utils/format';
import { MemberField } from '../organisation/components/MemberField';
import { useMemberProfile } from '../organisation/queries';
import { AssignShiftSheet, type ShiftSlot } from './components/AssignShiftSheet';
import { useWeekShifts } from './queries';
import { describeShift } from './shiftHours';

const DAYS_PER_WEEK = 7;

/** One member's week. A manager taps a day to assign it; an employee only reads. */
export function ShiftsScreen({ route }: ScreenProps<'Shifts'>) {
  const caller = useMember();
  const format = useFormat();
  const today = format.getToday();
  const canAssign = caller.role !== 'employee';
  const [memberId, setMemberId] = useState(route.params?.memberId ?? caller.id);
  const [weekStart, setWeekStart] = useState(getWeekStart(today));
  const [slot, setSlot] = useState<ShiftSlot>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const memberName = useMemberProfile(memberId).data?.name;
  const query = useWeekShifts(memberId, weekStart);
  const dates = Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    addDaysToDate(weekStart, index),
  );
  const weekEnd = addDaysToDate(weekStart, DAYS_PER_WEEK - 1);

  function renderDay(date: string) {
    const shift = query.data?.find((candidate) => candidate.date === date);
    function handlePress() {
      setSlot({ memberId, memberName, date, shift });
      setIsSheetOpen(true);
    }
    return (
      <ListRow
        key={date}
        title={shift?.name ?? 'No shift'}
        subtitle={shift && describeShift(shift, format)}
        leading={<DateLabel date={date} isToday={date === today} />}
        trailing={
          canAssign && !shift ? (
            <Icon name="add-circle-outline" size={22} color="blue" />
          ) : undefined
        }
        onPress={canAssign ? handlePress : undefined}
      />
    );
  }

  return (
    <Screen title={canAssign ? 'Shifts' : 'My shifts'} onRefresh={query.refetch}>
      {canAssign && (
        <MemberField
          label="Member"
          value={memberId}
          valueLabel={memberName}
          filter={{ team_only: true }}
          onChange={(id) => setMemberId(id ?? caller.id)}
        />
      )}
      <PeriodStepper
        unit="week"
        label={`${formatDate(weekStart, 'short')} – ${formatDate(weekEnd, 'short')}`}
        onStep={(offset) => setWeekStart(addDaysToDate(weekStart, offset * DAYS_PER_WEEK))}
      />
      <QueryState query={query} skeleton={<ListSkeleton rowCount={DAYS_PER_WEEK} />}>
        {(shifts) => (
          <View className="gap-3">
            <ListCard>{dates.map(renderDay)}</ListCard>
            <Text variant="secondary" className="text-center">
              {`${formatCount(shifts.length, 'shift')} this week`}
            </Text>
          </View>
        )}
      </QueryState>
      {slot && (
        <AssignShiftSheet slot={slot} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  );
}
