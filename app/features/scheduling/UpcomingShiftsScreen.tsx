import { useNavigation } from '@react-navigation/native';

import type { Shift } from '../../api/schema';
import { Badge, Button, DateLabel, ListRow, PagedList, Screen, Text } from '../../components';
import { useFormat } from '../../hooks';
import { getWeekStart } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { useUpcomingShifts } from './queries';
import { formatShiftHours, isUpcoming } from './shiftHours';
import { formatWeek } from './week';

function ShiftRow({ shift, isFirstOfWeek }: { shift: Shift; isFirstOfWeek: boolean }) {
  const navigation = useNavigation();
  const format = useFormat();
  const openSwap = () =>
    navigation.navigate('RequestForm', { kind: 'swap', initialData: { shift_id: shift.id } });

  return (
    <>
      {isFirstOfWeek && (
        <Text variant="secondary" weight="semibold" role="heading" className="pt-3">
          {formatWeek(getWeekStart(shift.date))}
        </Text>
      )}
      <ListRow
        title={formatShiftHours(shift, format)}
        subtitle={joinParts(shift.name, shift.site_name)}
        maxSubtitleLines={2}
        leading={<DateLabel date={shift.date} isToday={shift.date === format.getToday()} />}
        trailing={
          isUpcoming(shift) ? (
            <Button label="Swap" variant="text" isCompact onPress={openSwap} />
          ) : (
            <Badge label="Today" tone="blue" />
          )
        }
      />
    </>
  );
}

/** The caller's shifts from today on. One that has not started can be offered for a swap. */
export function UpcomingShiftsScreen() {
  const query = useUpcomingShifts();
  const rows = query.data?.map((shift, index, shifts) => {
    const previous = shifts[index - 1];
    return { shift, isFirstOfWeek: !previous || previous.date < getWeekStart(shift.date) };
  });

  return (
    <Screen title="My upcoming shifts" isScrollable={false}>
      <PagedList
        query={{ ...query, data: rows }}
        getKey={({ shift }) => shift.id}
        renderItem={(row) => <ShiftRow {...row} />}
        empty={{
          icon: 'calendar-outline',
          title: 'No upcoming shifts',
          message: 'You get a notification when your manager schedules you.',
        }}
      />
    </Screen>
  );
}
