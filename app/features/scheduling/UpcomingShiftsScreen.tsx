import { Badge, Button, DateLabel, ListRow, PagedList, Screen } from '../../components';
import { useFormat } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { formatDate } from '../../utils/dates';
import { useUpcomingShifts } from './queries';
import { describeShift, isUpcoming } from './shiftHours';

/** The caller's shifts from today on. One that has not started can be offered for a swap. */
export function UpcomingShiftsScreen({ navigation }: ScreenProps<'UpcomingShifts'>) {
  const format = useFormat();
  const today = format.getToday();
  const query = useUpcomingShifts();

  function openSwap(shiftId: string) {
    navigation.navigate('RequestForm', { kind: 'swap', initialData: { shift_id: shiftId } });
  }

  return (
    <Screen title="My upcoming shifts" isScrollable={false}>
      <PagedList
        query={query}
        getKey={(shift) => shift.id}
        renderItem={(shift) => (
          <ListRow
            title={`${shift.name} · ${formatDate(shift.date, 'short')}`}
            subtitle={describeShift(shift, format, '\n')}
            leading={<DateLabel date={shift.date} isToday={shift.date === today} />}
            trailing={
              isUpcoming(shift) ? (
                <Button
                  label="Swap"
                  variant="secondary"
                  isCompact
                  onPress={() => openSwap(shift.id)}
                />
              ) : (
                <Badge label="Today" tone="blue" />
              )
            }
          />
        )}
        empty={{
          icon: 'calendar-outline',
          title: 'No upcoming shifts',
          message: 'You get a notification when your manager schedules you.',
        }}
      />
    </Screen>
  );
}
