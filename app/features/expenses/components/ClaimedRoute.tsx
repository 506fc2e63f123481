import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import type { Request, Route } from '../../../api/schema';
import { Card, QueryState, SectionHeader, Text } from '../../../components';
import { MapPreview } from '../../../components/map/MapPreview';
import { formatDate } from '../../../utils/dates';
import { formatCount } from '../../../utils/format';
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
        {`${formatDistance(route.distance_m)} recorded · ${formatCount(route.visits.length, 'stop')}`}
      </Text>
      {customerNames.length > 0 && (
        <Text variant="secondary" className="-mt-2">
          {[...new Set(customerNames)].join(', ')}
        </Text>
      )}
    </Card>
  );
}

/** The route of `date`, behind a claim's mileage. Loading it counts as a view of the route. */
export function ClaimedRoute({ request, date }: { request: Request; date: string }) {
  const navigation = useNavigation();
  const query = useRouteQuery(request.member_id, date);
  const params = { memberId: request.member_id, memberName: request.member_name, date };
  return (
    <>
      <SectionHeader
        title={`Route on ${formatDate(date, 'short')}`}
        action={{ label: 'Open route', onPress: () => navigation.navigate('Route', params) }}
      />
      <QueryState query={query}>{(route) => <RouteCard route={route} />}</QueryState>
    </>
  );
}
