import type { Route } from '../../api/schema';
import type { MapMarker, MapPolyline } from '../../services/map';
import { formatDuration } from '../../utils/format';
import { getBounds, getDistanceM, type Bounds, type Coordinates } from '../../utils/geo';
import { clusterItems } from './clusters';
import { getVisitName } from './describeVisit';
import { simplifySegments, splitRoute, type RouteGap } from './routeGeometry';

const BOUNDS_MARGIN_M = 120;
const SAME_POSITION_RADIUS_M = 100;

export interface RouteShapes {
  polylines: MapPolyline[];
  markers: MapMarker[];
  bounds: Bounds | null;
}

export function formatGapDuration({ from, to }: RouteGap): string {
  return formatDuration((Date.parse(to.at) - Date.parse(from.at)) / 60_000);
}

/** The positions of the clock records, which are all that an untracked day has. */
function getRecordMarkers({ records }: Route): MapMarker[] {
  return records.flatMap(({ id, type, lat, lng }) =>
    lat === undefined || lng === undefined
      ? []
      : {
          id,
          kind: type === 'in' ? 'start' : 'end',
          position: { lat, lng },
          accessibilityLabel: type === 'in' ? 'Clock-in position' : 'Clock-out position',
        },
  );
}

/**
 * One marker for the visits at each position, numbered as in the timeline. A visit has no position
 * once its points are deleted.
 */
function getVisitMarkers({ visits }: Route, start?: Coordinates): MapMarker[] {
  const stops = visits.flatMap((visit, index) => {
    const { lat, lng } = visit;
    return lat === undefined || lng === undefined
      ? []
      : { visit, number: index + 1, point: { lat, lng } };
  });
  return clusterItems(stops, SAME_POSITION_RADIUS_M).map((cluster) => {
    const [{ visit, point }] = cluster;
    const numbers = cluster.map(({ number }) => number);
    return {
      id: visit.id,
      kind: 'numbered',
      numbers,
      isStart: start !== undefined && getDistanceM(start, point) <= SAME_POSITION_RADIUS_M,
      position: point,
      accessibilityLabel: `Stop ${numbers.join(' and ')}, ${getVisitName(visit)}`,
    };
  });
}

/** What the map draws for `route`. `isLive` marks its last point as the current position. */
export function getRouteShapes(route: Route, isLive: boolean): RouteShapes {
  const geometry = splitRoute(route);
  const polylines: MapPolyline[] = [
    ...simplifySegments(geometry).map((points, index) => ({ id: `segment ${index}`, points })),
    ...geometry.gaps.map((gap) => ({
      id: `gap ${gap.from.at}`,
      points: [gap.from, gap.to],
      isDashed: true,
      label: `${formatGapDuration(gap)} gap`,
    })),
  ];

  const recordMarkers = getRecordMarkers(route);
  const start = recordMarkers.find(({ kind }) => kind === 'start')?.position;
  const markers = [...recordMarkers, ...getVisitMarkers(route, start)];
  const lastPoint = geometry.segments.at(-1)?.at(-1);
  if (lastPoint && isLive) {
    const accuracyM = lastPoint.accuracy_m;
    markers.push({
      id: 'latest',
      kind: 'position',
      accuracyM,
      position: lastPoint,
      accessibilityLabel: 'Current position',
    });
  }

  const positions = [
    ...polylines.flatMap(({ points }) => points),
    ...markers.map(({ position }) => position),
  ];
  return { polylines, markers, bounds: getBounds(positions, BOUNDS_MARGIN_M) };
}
