import { View } from 'react-native';
import { useStore } from 'zustand';

import type { Shift } from '../../../api/schema';
import { ProgressBar, Text } from '../../../components';
import { useFormat, useMember, useRuntime, useTimeValue } from '../../../hooks';
import { useElapsedTime } from '../../attendance/clock/useDutyState';
import { useDistanceFormat } from '../../expenses/useDistanceFormat';
import type { KnownClockRecord } from '../../tracking/latestRecord';
import { HeroCard, HeroPill } from './HeroCard';

function DutyTimer({ clockIn }: { clockIn: KnownClockRecord }) {
  const elapsed = useElapsedTime(clockIn);
  return (
    <Text variant="hero" color="white" role="timer" isTabular>
      {elapsed}
    </Text>
  );
}

function ShiftProgress({ shift }: { shift: Shift }) {
  const [start, end] = [Date.parse(shift.starts_at), Date.parse(shift.ends_at)];
  const percent = useTimeValue((now) => Math.floor((100 * (now - start)) / (end - start)));
  return (
    <View className="py-1">
      <ProgressBar progress={percent / 100} label="Shift progress" isInverted />
    </View>
  );
}

interface OnDutyCardProps {
  clockIn: KnownClockRecord;
  shift: Shift | undefined;
  distanceM: number;
}

/** The shift card between a clock-in and its clock-out. */
export function OnDutyCard({ clockIn, shift, distanceM }: OnDutyCardProps) {
  const { formatTime } = useFormat();
  const formatDistance = useDistanceFormat();
  const { is_field: isField } = useMember();
  const isTracking = useStore(useRuntime().duty.trackerStore, (state) => state.isTracking);
  const distance = distanceM > 0 ? `${formatDistance(distanceM)} today` : undefined;
  const footnotes = shift
    ? [formatTime(shift.starts_at), distance, formatTime(shift.ends_at)]
    : [distance];

  return (
    <HeroCard
      gradient="onDuty"
      caption={`On duty since ${formatTime(clockIn.at)}`}
      pill={
        isField &&
        (isTracking ? (
          <HeroPill icon="navigate" label="Sharing route" />
        ) : (
          <HeroPill label="Tracking off" />
        ))
      }
      clockTypes={['out']}
    >
      <DutyTimer clockIn={clockIn} />
      {shift && <ShiftProgress shift={shift} />}
      <View className="flex-row justify-between gap-2">
        {footnotes.map(
          (footnote, index) =>
            footnote && (
              <Text key={index} variant="label" weight="regular" color="white" isTabular>
                {footnote}
              </Text>
            ),
        )}
      </View>
    </HeroCard>
  );
}
