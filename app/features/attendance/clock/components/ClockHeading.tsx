import { View } from 'react-native';

import type { ClockType, Portal, Shift } from '../../../../api/schema';
import { Badge, JoinedText, Text } from '../../../../components';
import { useFormat, useTimeValue } from '../../../../hooks';
import { ATTENDANCE_STATUSES, PRESENCES } from '../../../../theme';
import { formatDate } from '../../../../utils/dates';
import { formatDuration } from '../../../../utils/format';
import { joinParts } from '../../../../utils/text';
import type { KnownClockRecord } from '../../../tracking/latestRecord';
import { isOnLeave, type DutyState } from '../dutyState';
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
  /** Undefined until it has loaded, and then nothing is known of the schedule. */
  portal: Portal | undefined;
}

/** The time in the organisation's timezone, the shift, and whether a record made now is on time. */
export function ClockHeading({ type, duty, shift, portal }: ClockHeadingProps) {
  const format = useFormat();
  const today = format.getToday();
  const time = useTimeValue(format.formatTime);
  // Only the first clock-in of a shift can be late.
  const isReturningFromBreak = duty.status === 'off_duty' && duty.clockOut !== undefined;
  const noShiftText = joinParts(formatDate(today, 'long'), portal && 'No shift');

  function renderBadge() {
    if (portal && isOnLeave(portal, shift?.date ?? today)) return <Badge {...PRESENCES.leave} />;
    return shift && !isReturningFromBreak && <PunctualityBadge type={type} shift={shift} />;
  }

  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="hero" role="heading" isTabular>
          {time}
        </Text>
        {renderBadge()}
      </View>
      <JoinedText variant="secondary">
        {shift
          ? `${formatShiftName(shift)} · ${format.formatTimeRange(shift.starts_at, shift.ends_at)}`
          : noShiftText}
      </JoinedText>
      {duty.status === 'on_duty' && type === 'out' && <ElapsedText clockIn={duty.clockIn} />}
    </View>
  );
}
