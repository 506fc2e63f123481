import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Portal, Shift } from '../../../api/schema';
import { Icon, Text, type IconName } from '../../../components';
import { useFormat, useTimeValue } from '../../../hooks';
import { formatDate, type ZonedFormat } from '../../../utils/dates';
import { formatAge, formatDuration } from '../../../utils/format';
import { joinParts } from '../../../utils/text';
import { isOnLeave, type DutyState } from '../../attendance/clock/dutyState';
import { formatShiftName } from '../../attendance/clock/shiftRules';
import { describeLeave } from '../../attendance/describeDay';
import { HeroCard, HeroPill } from './HeroCard';

interface OffDutyCardProps {
  duty: DutyState & { status: 'off_duty' };
  portal: Portal;
}

interface CardContent {
  caption: string;
  headline: string;
  detail?: string;
  icon?: IconName;
  pill?: ReactNode;
}

function describeShiftStart({ starts_at, ends_at }: Shift, now: number): string {
  const minutesLeft = Math.ceil((Date.parse(starts_at) - now) / 60_000);
  if (minutesLeft > 0) return `Starts in ${formatDuration(minutesLeft)}`;
  return now < Date.parse(ends_at) ? `Started ${formatAge(starts_at, now)}` : 'Ended';
}

function ShiftStartPill({ shift }: { shift: Shift }) {
  return <HeroPill label={useTimeValue((now) => describeShiftStart(shift, now))} />;
}

function getCardContent(
  { duty: { shift, clockOut }, portal }: OffDutyCardProps,
  format: ZonedFormat,
): CardContent {
  const today = format.getToday();
  const shiftTimes = shift && format.formatTimeRange(shift.starts_at, shift.ends_at);
  if (clockOut) {
    // The server's total does not include a record that is still queued.
    const workedMin = portal.last_record?.id === clockOut.id ? portal.today.worked_min : 0;
    return {
      caption: `Clocked out at ${format.formatTime(clockOut.at)}`,
      headline: workedMin > 0 ? formatDuration(workedMin) : 'Off duty',
      detail: joinParts(workedMin > 0 && 'Worked today', shiftTimes),
    };
  }
  if (isOnLeave(portal, shift?.date ?? today)) {
    return {
      caption: 'Today',
      headline: 'On leave',
      detail: joinParts(...(portal.today.leave ?? []).map(describeLeave)),
      icon: 'sunny-outline',
    };
  }
  if (shiftTimes) {
    return {
      caption: shift.date === today ? 'Today’s shift' : 'Your shift',
      headline: shiftTimes,
      detail: shift.site_name ?? formatShiftName(shift),
      icon: shift.site_name ? 'location-outline' : 'calendar-outline',
      pill: <ShiftStartPill shift={shift} />,
    };
  }
  const nextShift = portal.shifts.find(({ date }) => date > today);
  return {
    caption: 'Today',
    headline: 'No shift today',
    detail: nextShift
      ? `Next shift ${formatDate(nextShift.date)}, ${format.formatTime(nextShift.starts_at)}`
      : 'You can still clock in.',
  };
}

/** The shift card before a clock-in and after a clock-out. */
export function OffDutyCard(props: OffDutyCardProps) {
  const { overdueClockIn } = props.duty;
  const format = useFormat();
  const { caption, headline, detail, icon, pill } = getCardContent(props, format);

  return (
    <HeroCard
      gradient="brand"
      caption={caption}
      pill={pill}
      clockTypes={overdueClockIn ? ['in', 'out'] : ['in']}
    >
      <Text variant="hero" color="white" isTabular>
        {headline}
      </Text>
      {detail ? (
        <View className="flex-row items-center gap-1">
          {icon && <Icon name={icon} size={16} color="white" />}
          <Text variant="label" weight="regular" color="white" className="flex-1">
            {detail}
          </Text>
        </View>
      ) : null}
      {overdueClockIn && (
        <Text variant="label" color="white" className="mt-2">
          You haven’t clocked out since {format.formatDateTime(overdueClockIn.at)}.
        </Text>
      )}
    </HeroCard>
  );
}
