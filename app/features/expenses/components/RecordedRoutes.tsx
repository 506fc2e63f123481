import type { ExpenseItemInput } from '../../../api/schema';
import { Field, ListRow, Notice, QueryState, Skeleton, Text } from '../../../components';
import { useMoney, usePendingUpload } from '../../../hooks';
import { formatDate } from '../../../utils/dates';
import { formatDistanceInUnit } from '../mileage';
import { useMileageQuote } from '../queries';

interface RecordedRoutesProps {
  date: string;
  /** The track sessions that the claim already holds. */
  excludedSessionIds: string[];
  onSelect: (item: ExpenseItemInput) => void;
}

/** Offers the member's unclaimed track sessions of `date` as mileage items. */
export function RecordedRoutes({ date, excludedSessionIds, onSelect }: RecordedRoutesProps) {
  const money = useMoney();
  const query = useMileageQuote(date);
  // Selecting a route unmounts the receipt field, which would detach its upload.
  const hasPendingReceipt = usePendingUpload() !== undefined;
  const dateLabel = formatDate(date, 'short');

  return (
    <QueryState query={query} skeleton={<Skeleton className="h-14 rounded-control" />}>
      {({ items }) => {
        const rows = items.flatMap(({ is_duplicate, ...item }) => {
          const { mileage } = item;
          if (!mileage || excludedSessionIds.includes(mileage.session_id)) return [];
          return (
            <ListRow
              key={mileage.session_id}
              icon="navigate-outline"
              tone="violet"
              title={formatDistanceInUnit(mileage.distance_m, mileage.unit)}
              subtitle={money.format(item.amount_minor)}
              trailing={
                <Text variant="label" color={hasPendingReceipt ? 'muted' : 'blue'}>
                  Use route
                </Text>
              }
              onPress={hasPendingReceipt ? undefined : () => onSelect(item)}
            />
          );
        });
        if (rows.length > 0) return <Field label={`Recorded on ${dateLabel}`}>{rows}</Field>;
        return (
          <Notice
            icon="navigate-outline"
            message={`No finished route to claim on ${dateLabel}. Choose the day that you drove, or enter the amount.`}
          />
        );
      }}
    </QueryState>
  );
}
