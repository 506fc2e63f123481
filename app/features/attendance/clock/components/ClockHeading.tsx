import { View } from 'react-native';

import type { ClockType, Shift } from '../../../../api/schema';
import { Badge, Text } from '../../../../components';
import { useFormat, useTimeValue } from '../../../../hooks';
import { ATTENDANCE_STATUSES } from '../../../../theme';
import { formatDate } from '../../../../utils/dates';
import { formatDuration } from '../../../../utils/format';
import { joinParts } from '../../../../utils/text';
import type { KnownClockRecord } from '../../../tracking/latestRecord';
import type { DutyState } from '../dutyState';
import { formatShiftName, getPunctuality } from '../shiftRules';
import { useElapsedTime } from '../useDutyState';

function PunctualityBadge({ type, shift }: { type: ClockType; shift: Shift }) {
  const { status, minutes } = useTimeValue((now) => getPunctuality(type, shift, now));
  const label = status === 'normal' ? 'On time' : `${formatDuration(minutes)} ${status}`;
  return <Badge label={label} tone={ATTENDANCE_STATUSES[status].tone} />;
}

function ElapsedText({ clockIn }: { clockIn: KnownClockRecord }) {
  const { formatTime } = useFormat();
  const elapsedTime = useElapsedTime(clockIn);
  return (
    <Text variant="secondary">{`On duty for ${elapsedTime}, since ${formatTime(clockIn.at)}`}</Text>
  );
}

interface ClockHeadingProps {
  type: ClockType;
  duty: DutyState;
  shift: Shift | undefined;
  /** False until the Portal has loaded. */
  isScheduleKnown: boolean;
}

/** The time in the organisation's timezone, the shift, and whether a record made now is on time. */
export function ClockHeading({ type, duty, shift, isScheduleKnown }: ClockHeadingProps) {
  const format = useFormat();
  const time = useTimeValue(format.formatTime);
  // Only the first clock-in of a shift can be late.
  const isReturningFromBreak = duty.status === 'off_duty' && duty.clockOut !== undefined;
  const noShiftText = joinParts(
    formatDate(format.getToday(), 'long'),
    isScheduleKnown && 'No shift',
  );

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
          : noShiftText}
      </Text>
      {duty.status === 'on_duty' && type === 'out' && <ElapsedText clockIn={duty.clockIn} />}
    </View>
  );
}
