import { View } from 'react-native';

import type { Subscription } from '../../api/schema';
import {
  Badge,
  Card,
  ListSkeleton,
  Skeleton,
  IconCircle,
  Notice,
  ProgressBar,
  QueryState,
  Screen,
  Text,
} from '../../components';
import { formatDate } from '../../utils/dates';
import { formatNumber } from '../../utils/format';
import { ReadOnlyNotice } from './components/ReadOnlyNotice';
import { useSubscription } from './queries';

function PlanCard({ plan, paid_through, is_expired }: Subscription) {
  return (
    <Card className="flex-row items-center gap-3">
      <IconCircle icon="ribbon-outline" tone="violet" size={48} />
      <View className="flex-1">
        <Text variant="title">{plan ?? 'No plan'}</Text>
        <Text variant="secondary">
          {paid_through ? `Paid through ${formatDate(paid_through, 'full')}` : 'No end date'}
        </Text>
      </View>
      {is_expired ? <Badge label="Ended" tone="red" /> : <Badge label="Active" tone="green" />}
    </Card>
  );
}

function SeatCard({ seat_limit, used_seat_count }: Subscription) {
  return (
    <Card className="gap-2">
      <Text variant="secondary">Seats in use</Text>
      <Text variant="hero" isTabular>
        {formatNumber(used_seat_count)}
        <Text color="muted">
          {seat_limit === null ? ' with no limit' : ` of ${formatNumber(seat_limit)}`}
        </Text>
      </Text>
      {seat_limit !== null && (
        <ProgressBar progress={used_seat_count / seat_limit} label="Seats in use" />
      )}
      {seat_limit !== null && used_seat_count >= seat_limit && (
        <Notice
          tone="amber"
          message="Every seat is taken. Free a seat or add more before you invite anyone."
        />
      )}
    </Card>
  );
}

/** The organisation's plan, seats and paid-through date, which the operator sets. */
export function SubscriptionScreen() {
  const query = useSubscription();
  return (
    <Screen title="Subscription" onRefresh={query.refetch}>
      <QueryState
        query={query}
        skeleton={
          <>
            <ListSkeleton rowCount={1} />
            <Skeleton className="h-28 rounded-card" />
          </>
        }
      >
        {(subscription) => (
          <>
            {subscription.is_expired && <ReadOnlyNotice />}
            <PlanCard {...subscription} />
            <SeatCard {...subscription} />
            <Text variant="secondary" className="px-1">
              To renew or to change your seats, contact whoever provides Daymark to you.
            </Text>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
