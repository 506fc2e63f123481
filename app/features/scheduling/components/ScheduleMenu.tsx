import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { Divider, IconButton, ListRow, Sheet } from '../../../components';
import { useFormat, useMember } from '../../../hooks';
import { getWeekStart } from '../../../utils/dates';
import { GridLegend } from '../grid/GridLegend';
import type { Schedule } from '../queries';

interface ScheduleMenuProps {
  weekStart: string;
  schedule?: Schedule;
  onShowDate: (date: string) => void;
}

/** The Schedule's secondary actions, with the legend, which a long grid keeps out of view. */
export function ScheduleMenu({ weekStart, schedule, onShowDate }: ScheduleMenuProps) {
  const navigation = useNavigation();
  const { role } = useMember();
  const today = useFormat().getToday();
  const [isOpen, setIsOpen] = useState(false);

  const closeBefore = (action: () => void) => () => {
    setIsOpen(false);
    action();
  };

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More" onPress={() => setIsOpen(true)} />
      <Sheet title="Schedule" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <View>
          {weekStart !== getWeekStart(today) && (
            <ListRow
              icon="today-outline"
              title="Go to this week"
              onPress={closeBefore(() => onShowDate(today))}
            />
          )}
          {role !== 'employee' && (
            <ListRow
              icon="copy-outline"
              tone="green"
              title="Copy last week"
              subtitle="Into empty days, after a preview"
              onPress={closeBefore(() =>
                navigation.navigate('SchedulePreview', { source: 'copy', weekStart }),
              )}
            />
          )}
          <ListRow
            icon="person-outline"
            tone="violet"
            title="My upcoming shifts"
            onPress={closeBefore(() => navigation.navigate('UpcomingShifts'))}
          />
          {role === 'admin' && (
            <>
              <ListRow
                icon="time-outline"
                tone="amber"
                title="Shift templates"
                subtitle="Hours and people needed"
                onPress={closeBefore(() => navigation.navigate('ShiftTemplates'))}
              />
              <ListRow
                icon="bed-outline"
                tone="grey"
                title="Minimum rest"
                subtitle="Hours off between shifts"
                onPress={closeBefore(() => navigation.navigate('ScheduleSettings'))}
              />
            </>
          )}
        </View>
        {schedule && (
          <>
            <Divider />
            <GridLegend schedule={schedule} />
          </>
        )}
      </Sheet>
    </>
  );
}
