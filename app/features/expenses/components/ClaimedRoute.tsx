import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import type { Request, Route } from '../../../api/schema';
import { Card, ChipRow, QueryState, SectionHeader, Skeleton, Text } from '../../../components';
import { MapPreview } from '../../../components/map/MapPreview';
import { formatDate } from '../../../utils/dates';
import { formatCount } from '../../../utils/format';
import { joinParts } from '../../../utils/text';
import { useRouteQuery } from '../../tracking/queries';
import { getRouteShapes } from '../../tracking/routeShapes';
import { useDistanceFormat } from '../useDistanceFormat';

function RouteCard({ route }: { route: Route }) {
  const formatDistance = useDistanceFormat();
  const shapes = useMemo(() => getRouteShapes(route, false), [route]);
  const customerNames = route.visits.flatMap(({ type, name }) =>
    type === 'customer' && name ? name : [],
  );
  return (
    <Card className="gap-3">
      {shapes.bounds && <MapPreview {...shapes} accessibilityLabel="Map of the claimed route" />}
      <Text weight="semibold">
        {joinParts(
          `${formatDistance(route.distance_m)} recorded`,
          formatCount(route.visits.length, 'stop'),
        )}
      </Text>
      {customerNames.length > 0 && (
        <Text variant="secondary" className="-mt-2">
          {[...new Set(customerNames)].join(', ')}
        </Text>
      )}
    </Card>
  );
}

function FetchedRouteCard({ memberId, date }: { memberId: string; date: string }) {
  const query = useRouteQuery(memberId, date);
  return (
    <QueryState query={query} skeleton={<Skeleton className="h-60 rounded-card" />}>
      {(route) => <RouteCard route={route} />}
    </QueryState>
  );
}

interface ClaimedRouteProps {
  request: Request;
  /** The route that came with the claim. */
  firstRoute: Route;
  /** The dates of all the claim's routes. */
  dates: string[];
}

/** The routes behind a claim's mileage, one at a time, because loading a route counts as a view of it. */
export function ClaimedRoute({ request, firstRoute, dates }: ClaimedRouteProps) {
  const navigation = useNavigation();
  const [date, setDate] = useState(firstRoute.date);
  const params = { memberId: request.member_id, memberName: request.member_name, date };
  const options = dates.map((value) => ({ value, label: formatDate(value) }));
  return (
    <>
      <SectionHeader
        title={`Route on ${formatDate(date, 'short')}`}
        action={{ label: 'View route', onPress: () => navigation.navigate('Route', params) }}
      />
      {dates.length > 1 && <ChipRow options={options} value={date} onChange={setDate} />}
      {date === firstRoute.date ? (
        <RouteCard route={firstRoute} />
      ) : (
        <FetchedRouteCard memberId={request.member_id} date={date} />
      )}
    </>
  );
}
