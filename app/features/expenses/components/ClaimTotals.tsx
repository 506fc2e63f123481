import { View } from 'react-native';

import type { ClaimStatus, ClaimTotal } from '../../../api/schema';
import { Card, Divider, Skeleton, Text, type QueryResult } from '../../../components';
import { useMoney } from '../../../hooks';
import { formatCount } from '../../../utils/format';

interface ClaimTotalsProps {
  /** Names the total of the approved claims that are not paid. */
  label: string;
  query: QueryResult<ClaimTotal[]>;
}

const SECONDARY_TOTALS: { status: ClaimStatus; label: string }[] = [
  { status: 'pending', label: 'Awaiting approval' },
  { status: 'returned', label: 'Returned' },
  { status: 'paid', label: 'Paid this year' },
];

/** The amount to pay as a large figure, above the totals of the other statuses. */
export function ClaimTotals({ label, query: { data: totals, error } }: ClaimTotalsProps) {
  const money = useMoney();
  // The list below reports a failure.
  if (!totals) return error ? null : <Skeleton className="h-44 rounded-card" />;
  const getTotal = (status: ClaimStatus) =>
    totals.find((total) => total.status === status) ?? { claim_count: 0, total_minor: 0 };
  const toPay = getTotal('to_pay');

  return (
    <Card className="gap-2">
      <View>
        <Text variant="secondary">{`${label} · ${formatCount(toPay.claim_count, 'claim')}`}</Text>
        <Text variant="hero" isTabular numberOfLines={1} adjustsFontSizeToFit>
          {money.format(toPay.total_minor)}
        </Text>
      </View>
      <Divider />
      {SECONDARY_TOTALS.map((row) => (
        <View key={row.status} className="flex-row items-center gap-3">
          <Text variant="secondary" className="flex-1">
            {row.label}
          </Text>
          <Text variant="label" weight="semibold" isTabular>
            {money.format(getTotal(row.status).total_minor)}
          </Text>
        </View>
      ))}
    </Card>
  );
}
