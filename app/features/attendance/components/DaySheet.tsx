import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { AttendanceDay } from '../../../api/schema';
import { Badge, Sheet, Text } from '../../../components';
import { formatDate } from '../../../utils/dates';
import { getDayBadge } from '../dayMarks';
import { DayDetails } from './DayDetails';

export interface DaySheetProps extends PropsWithChildren {
  day: AttendanceDay;
  /** Shown when the day is somebody else's. */
  memberName?: string;
  isOpen: boolean;
  onClose: () => void;
}

/** A day's status and details. `children` are its actions. */
export function DaySheet({ day, memberName, isOpen, onClose, children }: DaySheetProps) {
  const badge = getDayBadge(day);
  return (
    <Sheet title={formatDate(day.date, 'long')} isOpen={isOpen} onClose={onClose}>
      {(badge || memberName) && (
        <View className="flex-row items-center gap-2">
          {memberName ? (
            <Text variant="section" className="shrink">
              {memberName}
            </Text>
          ) : null}
          {badge && <Badge {...badge} />}
        </View>
      )}
      <DayDetails day={day} />
      <View className="gap-2 pt-1">{children}</View>
    </Sheet>
  );
}
