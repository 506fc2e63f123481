import type { LocationStatus, TeamLocation } from '../../api/schema';
import type { MarkerTone } from '../../services/map';
import type { ZonedFormat } from '../../utils/dates';
import { formatAge } from '../../utils/format';
import { getVisitName } from './describeVisit';
import { GAP_THRESHOLD_MS } from './routeGeometry';

export type LocationFilter = 'all' | 'on_duty' | 'no_signal' | 'off_duty';

export const LOCATION_FILTERS: { value: LocationFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'on_duty', label: 'On duty' },
  { value: 'no_signal', label: 'No signal' },
  { value: 'off_duty', label: 'Off' },
];

function hasCurrentPoint({ point }: TeamLocation, now: number): boolean {
  return point !== null && now - Date.parse(point.at) <= GAP_THRESHOLD_MS;
}

/** The server's status, corrected for the time that the response has spent in the cache. */
export function getLocationStatus(member: TeamLocation, now: number): LocationStatus {
  const isStale = member.status === 'on_duty' && member.is_field && !hasCurrentPoint(member, now);
  return isStale ? 'no_signal' : member.status;
}

/** `on_duty` covers everyone who is clocked in, tracked or not. */
export function matchesFilter(member: TeamLocation, filter: LocationFilter, now: number): boolean {
  if (filter === 'all') return true;
  const status = getLocationStatus(member, now);
  return filter === 'on_duty' ? status !== 'off_duty' : status === filter;
}

/** Only a current position is green. */
export function getMarkerTone(member: TeamLocation, now: number): MarkerTone {
  const status = getLocationStatus(member, now);
  if (status === 'no_signal') return 'amber';
  return status === 'on_duty' && hasCurrentPoint(member, now) ? 'green' : 'grey';
}

/** The visit and age of the member's point or, without a point, the time of their clock-in. */
export function describeLocation(member: TeamLocation, now: number, format: ZonedFormat): string {
  if (member.point) {
    const age = formatAge(member.point.at, now);
    const visitName = member.visit && getVisitName(member.visit);
    if (getMarkerTone(member, now) === 'green') {
      return visitName ? `${visitName} · ${age}` : `Updated ${age}`;
    }
    return visitName ? `Last seen ${age} · ${visitName}` : `Last seen ${age}`;
  }
  return member.clocked_in_at
    ? `Clocked in at ${format.formatTime(member.clocked_in_at)}`
    : 'Not clocked in';
}
