import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { QueryState, Screen, Text } from '../../components';
import { useRuntime } from '../../hooks';
import { formatCount } from '../../utils/format';
import { useDutyState } from '../attendance/clock/useDutyState';
import { ReadOnlyNotice } from '../organisation/components/ReadOnlyNotice';
import { TrackingOffNotice } from '../tracking/components/TrackingOffNotice';
import { useWaitingCount } from '../tracking/useMemberQueue';
import { HeroCard } from './components/HeroCard';
import { OffDutyCard } from './components/OffDutyCard';
import { OnDutyCard } from './components/OnDutyCard';
import { PortalHeader } from './components/PortalHeader';
import { PortalSections, PortalShortcuts } from './components/PortalSections';
import { SectionsSkeleton, ShiftCardSkeleton } from './components/PortalSkeleton';
import { RefusedRecords } from './components/RefusedRecords';
import { usePortal } from './queries';

/** The Portal stays mounted under other screens, and refetches on return once it is this old. */
const REFOCUS_STALE_MS = 60_000;

/** The home screen: the shift, what needs attention, and the shortcuts. */
export function PortalScreen() {
  const { duty: dutyService } = useRuntime();
  const query = usePortal();
  const { data: portal, dataUpdatedAt, refetch } = query;
  const duty = useDutyState(portal);
  const unreadCount = portal?.unread_notification_count ?? 0;
  const waitingCount = useWaitingCount();

  useFocusEffect(
    useCallback(() => {
      const isStale = dataUpdatedAt > 0 && Date.now() - dataUpdatedAt > REFOCUS_STALE_MS;
      if (isStale) void refetch({ cancelRefetch: false });
    }, [dataUpdatedAt, refetch]),
  );

  function renderShiftCard() {
    if (duty.status === 'on_duty') {
      return (
        <OnDutyCard clockIn={duty.clockIn} shift={duty.shift} distanceM={portal?.distance_m ?? 0} />
      );
    }
    if (portal) return <OffDutyCard duty={duty} portal={portal} />;
    if (!query.error) return <ShiftCardSkeleton />;
    return (
      <HeroCard gradient="brand" caption="Your shift couldn’t be loaded" clockTypes={['in']}>
        <Text variant="heading" color="white">
          You can still clock in
        </Text>
      </HeroCard>
    );
  }

  return (
    <Screen
      header={<PortalHeader unreadCount={unreadCount} />}
      offlineDetail={
        waitingCount > 0
          ? `${formatCount(waitingCount, 'item')} will upload when you reconnect`
          : undefined
      }
      onRefresh={() => Promise.all([dutyService.synchronise(), refetch()])}
    >
      {portal?.is_read_only && <ReadOnlyNotice />}
      <RefusedRecords shifts={portal?.shifts ?? []} />
      {renderShiftCard()}
      {duty.status === 'on_duty' && (
        <TrackingOffNotice message="Your route isn’t being recorded." />
      )}
      <QueryState query={query} skeleton={<SectionsSkeleton />}>
        {(data) => <PortalSections portal={data} />}
      </QueryState>
      {/* The other modules stay reachable when the Portal's request fails. */}
      {!portal && query.error && <PortalShortcuts keys={[]} />}
    </Screen>
  );
}
