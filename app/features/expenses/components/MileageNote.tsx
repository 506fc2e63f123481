import { Text } from '../../../components';
import { formatDistanceInUnit, exceedsRecordedDistance, type MileageDraft } from '../mileage';

/** How an edited distance differs from the recorded one, and why. */
export function MileageNote({ mileage }: { mileage: MileageDraft }) {
  const { distance_m, recorded_distance_m = distance_m, unit, reason } = mileage;
  if (distance_m === recorded_distance_m) return null;
  const recorded = `${formatDistanceInUnit(recorded_distance_m, unit)} recorded`;
  return (
    <Text
      variant="secondary"
      weight="medium"
      color={exceedsRecordedDistance(mileage) ? 'amber' : 'muted'}
    >
      {reason ? `${recorded}: “${reason}”` : recorded}
    </Text>
  );
}
