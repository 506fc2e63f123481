import { Notice } from '../../../components';
import { useFormat, useIsOffline } from '../../../hooks';
import { formatCount } from '../../../utils/format';
import { useBookings } from '../queries';
import type { Span } from './bookingTimes';
import { formatBookingTimes } from './slots';

/** Says whether a resource is free during `span`. Only the bookings of its first day are known. */
export function Availability({ resourceId, span }: { resourceId: string; span: Span }) {
  const format = useFormat();
  const isOffline = useIsOffline();
  const { start, end } = span;
  const { data: bookings } = useBookings(format.toDate(start));
  if (isOffline || !bookings || end <= start) return null;
  const [conflict, ...otherConflicts] = bookings.filter(
    ({ resource_id, starts_at, ends_at }) =>
      resource_id === resourceId && Date.parse(starts_at) < end && Date.parse(ends_at) > start,
  );

  if (conflict) {
    const others =
      otherConflicts.length > 0
        ? ` It also overlaps ${formatCount(otherConflicts.length, 'other booking')}.`
        : '';
    return (
      <Notice
        tone="amber"
        icon="time-outline"
        message={`${conflict.member.name} has it for ${conflict.title}, ${formatBookingTimes(conflict, format)}.${others}`}
      />
    );
  }
  if (format.toDate(end - 1) !== format.toDate(start)) {
    return <Notice message="Free on the first day. The other days are checked when you book." />;
  }
  return (
    <Notice
      tone="green"
      icon="checkmark-circle-outline"
      message={`Free ${format.formatTimeRange(start, end)}`}
    />
  );
}
