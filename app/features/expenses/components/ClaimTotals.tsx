import { View } from 'react-native';

import type { ClaimStatus, ClaimTotal } from '../../../api/schema';
import { Card, Divider, Skeleton, Text, type QueryResult } from '../../../components';
import { useMoney } from '../../../hooks';
import { formatCount } from '../../../utils/format';
import { joinParts } from '../../../utils/text';

interface ClaimTotalsProps {
  /** Names the total of the approved claims that are not paid. */
  label: string;
  query: QueryResult<ClaimTotal[]>;
}

const SECONDARY_TOTALS: { status: ClaimStatus; label: string }[] = [
  { status: 'pending', label: 'Pending' },
  { status: 'returned', label: 'Returned' },
  { status: 'paid', label: 'Paid this year' },
];

function TotalsSkeleton() {
  return (
    <Card className="gap-3">
      <Skeleton className="h-3 w-1/2 rounded-full" />
      <Skeleton className="h-8 w-2/5 rounded-control" />
      <Divider />
      <View className="flex-row gap-12">
        <Skeleton className="h-8 w-1/4 rounded-control" />
        <Skeleton className="h-8 w-1/4 rounded-control" />
      </View>
    </Card>
  );
}

/** The amount to pay as a large figure, above the totals of the other statuses that have claims. */
export function ClaimTotals({ label, query: { data: totals, error } }: ClaimTotalsProps) {
  const money = useMoney();
  // The list below reports a failure.
  if (!totals) return error ? null : <TotalsSkeleton />;
  const findTotal = (status: ClaimStatus) =>
    totals.find((total) => total.status === status && total.claim_count > 0);
  const toPay = findTotal('to_pay');
  const columns = SECONDARY_TOTALS.flatMap((column) => {
    const total = findTotal(column.status);
    return total ? { ...column, amountMinor: total.total_minor } : [];
  });
  if (!toPay && columns.length === 0) return null;

  return (
    <Card className="gap-2.5">
      <View>
        <Text variant="secondary">
          {joinParts(label, toPay && formatCount(toPay.claim_count, 'claim'))}
        </Text>
        <Text variant="hero" isTabular numberOfLines={1} adjustsFontSizeToFit>
          {money.format(toPay?.total_minor ?? 0)}
        </Text>
      </View>
      {columns.length > 0 && (
        <>
          <Divider />
          <View className="flex-row flex-wrap gap-x-4 gap-y-2">
            {columns.map((column) => (
              <View key={column.status} className="grow">
                <Text variant="secondary">{column.label}</Text>
                <Text weight="semibold" isTabular>
                  {money.format(column.amountMinor)}
                </Text>
              </View>
            ))}
          </View>
        </>
      )}
    </Card>
  );
}
