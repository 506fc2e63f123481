import { View } from 'react-native';

import type { AttendanceDay, AttendanceStatus } from '../../../api/schema';
import { Badge, Text } from '../../../components';
import { ATTENDANCE_STATUSES } from '../../../theme';
import { formatCount, formatDuration } from '../../../utils/format';
import { STATUS_ICONS } from '../statusIcons';

const STATUSES: AttendanceStatus[] = ['normal', 'late', 'early', 'absent', 'leave'];

/** The number of days with each status, which is also the calendar's legend, and the time worked. */
export function MonthTotals({ days }: { days: AttendanceDay[] }) {
  const totals = STATUSES.map((status) => ({
    status,
    dayCount: days.filter((day) => day.status === status).length,
  })).filter(({ dayCount }) => dayCount > 0);
  if (totals.length === 0) return null;
  const workedDays = days.filter((day) => day.worked_min > 0);
  const workedMin = workedDays.reduce((sum, day) => sum + day.worked_min, 0);

  return (
    <View className="gap-2 px-1 pb-2 pt-3">
      <View className="flex-row flex-wrap justify-center gap-1">
        {totals.map(({ status, dayCount }) => {
          const { label, tone } = ATTENDANCE_STATUSES[status];
          return (
            <Badge
              key={status}
              label={`${label} ${dayCount}`}
              tone={tone}
              icon={STATUS_ICONS[status]}
            />
          );
        })}
      </View>
      {workedMin > 0 && (
        <Text variant="secondary" className="text-center">
          {`${formatDuration(workedMin)} worked on ${formatCount(workedDays.length, 'day')}`}
        </Text>
      )}
    </View>
  );
}
