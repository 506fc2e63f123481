import { Badge, ListCard, ListRow, QueryState, Screen, SectionHeader } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { formatWeekday } from './days';
import { describeAllowance } from './describeLeave';
import { useLeaveTypes, useWorkingDays } from './queries';

/** The leave types, and links to the working days and the holidays. */
export function LeaveSettingsScreen({ navigation }: ScreenProps<'LeaveSettings'>) {
  const types = useLeaveTypes();
  const workingDays = useWorkingDays();

  return (
    <Screen
      title="Leave settings"
      onRefresh={() => Promise.all([types.refetch(), workingDays.refetch()])}
    >
      <SectionHeader
        title="Leave types"
        action={{ label: 'Add type', onPress: () => navigation.navigate('LeaveTypeForm') }}
      />
      <QueryState query={types}>
        {(leaveTypes) => (
          <ListCard>
            {leaveTypes.map((leaveType) => (
              <ListRow
                key={leaveType.id}
                icon="sunny-outline"
                tone="violet"
                title={leaveType.name}
                subtitle={describeAllowance(leaveType)}
                trailing={leaveType.is_default ? <Badge label="Default" tone="blue" /> : undefined}
                onPress={() => navigation.navigate('LeaveTypeForm', { leaveTypeId: leaveType.id })}
              />
            ))}
          </ListCard>
        )}
      </QueryState>
      <SectionHeader title="Days that count" />
      <ListCard>
        <ListRow
          icon="calendar-outline"
          title="Working days"
          subtitle={workingDays.data?.weekdays
            .map((weekday) => formatWeekday(weekday, 'weekday'))
            .join(', ')}
          onPress={() => navigation.navigate('WorkingDays')}
        />
        <ListRow
          icon="flag-outline"
          title="Holidays"
          subtitle="Days off for everyone"
          onPress={() => navigation.navigate('Holidays')}
        />
      </ListCard>
    </Screen>
  );
}
