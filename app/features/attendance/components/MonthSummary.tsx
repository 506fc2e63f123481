import { View } from 'react-native';

import type { AttendanceDay } from '../../../api/schema';
import { Badge } from '../../../components';
import { formatCount, formatDuration } from '../../../utils/format';
import { listLegendMarks } from '../dayMarks';
import { FigureRow } from './FigureRow';

/** The calendar's legend with its counts, and the time worked. */
export function MonthSummary({ days }: { days: AttendanceDay[] }) {
  const marks = listLegendMarks(days);
  if (marks.length === 0) return null;
  const workedDays = days.filter((day) => day.worked_min > 0);
  const workedMin = workedDays.reduce((sum, day) => sum + day.worked_min, 0);

  return (
    <View className="-mx-1 gap-3 pt-2">
      <View className="flex-row flex-wrap justify-center gap-1">
        {marks.map((mark) => (
          <Badge key={mark.label} {...mark} />
        ))}
      </View>
      {workedMin > 0 && (
        <FigureRow
          figures={[
            {
              label: `Worked on ${formatCount(workedDays.length, 'day')}`,
              value: formatDuration(workedMin),
            },
            { label: 'Daily average', value: formatDuration(workedMin / workedDays.length) },
          ]}
        />
      )}
    </View>
  );
}
