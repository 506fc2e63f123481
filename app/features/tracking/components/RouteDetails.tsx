import type { ClockRecord, Route, Visit, VisitType } from '../../../api/schema';
import {
  ListSkeleton,
  Notice,
  Skeleton,
  Text,
  Timeline,
  type IconName,
  type TimelineItem,
} from '../../../components';
import { useFormat } from '../../../hooks';
import type { ZonedFormat } from '../../../utils/dates';
import { formatDuration, formatNumber } from '../../../utils/format';
import { joinParts } from '../../../utils/text';
import { CLOCK_TYPES } from '../../attendance/clockTypes';
import { FigureRow } from '../../attendance/components/FigureRow';
import { ClaimMileageButton } from '../../expenses/components/ClaimMileageButton';
import { useDistanceFormat } from '../../expenses/useDistanceFormat';
import { getVisitName } from '../describeVisit';
import { splitRoute, type RouteGap } from '../routeGeometry';
import { formatGapDuration } from '../routeShapes';
import { VisitActions } from './VisitActions';

type RouteEvent = TimelineItem & { at: string };

const VISIT_ICONS: Record<VisitType, IconName> = {
  site: 'business-outline',
  customer: 'storefront-outline',
  stop: 'pause-outline',
};

function toVisitEvent(visit: Visit, index: number, format: ZonedFormat): RouteEvent {
  const times = format.formatTimeRange(visit.arrived_at, visit.departed_at);
  return {
    id: visit.id,
    at: visit.arrived_at,
    icon: VISIT_ICONS[visit.type],
    tone: 'violet',
    title: `${index + 1}. ${getVisitName(visit)}`,
    subtitle: `${times} · ${formatDuration(visit.duration_s / 60)}`,
  };
}

function toRecordEvent(record: ClockRecord, format: ZonedFormat): RouteEvent {
  return {
    ...CLOCK_TYPES[record.type],
    id: record.id,
    at: record.at,
    subtitle: joinParts(format.formatTime(record.at), record.in_fence && record.site_name),
    detail: record.note ? <Text variant="secondary">“{record.note}”</Text> : undefined,
  };
}

function toGapEvent(gap: RouteGap, visits: Visit[], format: ZonedFormat): RouteEvent {
  const isDuringVisit = visits.some(
    ({ arrived_at, departed_at }) =>
      Date.parse(arrived_at) <= Date.parse(gap.from.at) &&
      Date.parse(departed_at) >= Date.parse(gap.to.at),
  );
  return {
    id: `gap ${gap.from.at}`,
    at: gap.from.at,
    icon: 'cloud-offline-outline',
    tone: 'amber',
    title: isDuringVisit ? 'No signal during this stop' : 'Nothing recorded',
    subtitle: `${format.formatTimeRange(gap.from.at, gap.to.at)} · ${formatGapDuration(gap)}`,
  };
}

function getRouteEvents(route: Route, isOwn: boolean, format: ZonedFormat): RouteEvent[] {
  const events = [
    ...route.records.map((record) => toRecordEvent(record, format)),
    ...route.visits.map((visit, index) => ({
      ...toVisitEvent(visit, index, format),
      detail: <VisitActions visit={visit} isOwn={isOwn} />,
    })),
    ...splitRoute(route).gaps.map((gap) => toGapEvent(gap, route.visits, format)),
  ];
  const lastPoint = route.points.at(-1);
  if (lastPoint && route.tracking_status === 'active') {
    const { at } = lastPoint;
    events.push({
      id: 'latest',
      at,
      icon: 'navigate-outline',
      tone: 'blue',
      title: 'Latest position',
      subtitle: format.formatTime(at),
    });
  }
  return events.sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
}

/** The loading state of `RouteDetails`. */
export function RouteSkeleton() {
  return (
    <>
      <Skeleton className="h-16 rounded-control" />
      <ListSkeleton rowCount={3} isPlain />
    </>
  );
}

/** The totals and the timeline of one day's route. */
export function RouteDetails({ route, isOwn }: { route: Route; isOwn: boolean }) {
  const format = useFormat();
  const formatDistance = useDistanceFormat();
  const hasSessions = route.sessions.length > 0;
  return (
    <>
      {hasSessions && (
        <FigureRow
          figures={[
            { label: 'Distance', value: formatDistance(route.distance_m) },
            { label: 'Duration', value: formatDuration(route.duration_s / 60) },
            { label: 'Stops', value: formatNumber(route.visits.length) },
          ]}
        />
      )}
      {route.can_claim_mileage && <ClaimMileageButton date={route.date} />}
      {!hasSessions && (
        <Notice
          tone="grey"
          message="No route was recorded. The map shows only the clock-in and clock-out positions."
        />
      )}
      <Timeline items={getRouteEvents(route, isOwn, format)} />
    </>
  );
}
