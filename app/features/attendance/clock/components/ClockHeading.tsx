import { View } from 'react-native';

import type { ClockType, Shift } from '../../../../api/schema';
import { Badge, Text } from '../../../../components';
import { useFormat, useTimeValue } from '../../../../hooks';
import { ATTENDANCE_STATUSES } from '../../../../theme';
import { formatDuration } from '../../../../utils/format';
import { formatShiftName, getPunctuality } from '../shiftRules';

function PunctualityBadge({ type, shift }: { type: ClockType; shift: Shift }) {
  const { status, minutes } = useTimeValue((now) => getPunctuality(type, shift, now));
  const label = status === 'normal' ? 'On time' : `${formatDuration(minutes)} ${status}`;
  return <Badge label={label} tone={ATTENDANCE_STATUSES[status].tone} />;
}

interface ClockHeadingProps {
  type: ClockType;
  shift: Shift | undefined;
  /** Only the first clock-in of a shift can be late. */
  isReturningFromBreak: boolean;
}

/** The time in the organisation's timezone, the shift, and whether a record made now is on time. */
export function ClockHeading({ type, shift, isReturningFromBreak }: ClockHeadingProps) {
  const format = useFormat();
  const time = useTimeValue(format.formatTime);
  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="hero" role="heading" isTabular>
          {time}
        </Text>
        {shift && !isReturningFromBreak && <PunctualityBadge type={type} shift={shift} />}
      </View>
      <Text variant="secondary">
        {shift
          ? `${formatShiftName(shift)} · ${format.formatTimeRange(shift.starts_at, shift.ends_at)}`
          : 'No shift scheduled'}
      </Text>
    </View>
  );
}
