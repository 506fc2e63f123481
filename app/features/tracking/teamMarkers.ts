import type { Position, TeamLocation } from '../../api/schema';
import type { MapMarker } from '../../services/map';
import { formatAge } from '../../utils/format';
import { getCentroid } from '../../utils/geo';
import { getInitials } from '../../utils/text';
import { clusterItems } from './clusters';
import { getMarkerTone } from './teamLocations';

/** A marker's diameter plus a margin, in screen points. */
const CLUSTER_RADIUS = 44;

interface TeamMarkerOptions {
  now: number;
  metresPerPoint: number;
  onMemberPress: (member: TeamLocation) => void;
  onClusterPress: (members: TeamLocation[]) => void;
}

export function hasPoint(member: TeamLocation): member is TeamLocation & { point: Position } {
  return member.point !== null;
}

/** One marker for each member with a point; members whose markers would overlap share one. */
export function getTeamMarkers(members: TeamLocation[], options: TeamMarkerOptions): MapMarker[] {
  const { now, metresPerPoint, onMemberPress, onClusterPress } = options;
  return clusterItems(members.filter(hasPoint), CLUSTER_RADIUS * metresPerPoint).map((cluster) => {
    const [member] = cluster;
    if (cluster.length > 1) {
      return {
        id: member.member_id,
        kind: 'cluster',
        count: cluster.length,
        position: getCentroid(cluster.map(({ point }) => point)),
        accessibilityLabel: `${cluster.length} members`,
        onPress: () => onClusterPress(cluster),
      };
    }
    return {
      id: member.member_id,
      kind: 'avatar',
      initials: getInitials(member.name),
      tone: getMarkerTone(member, now),
      position: member.point,
      accessibilityLabel: `${member.name}, ${formatAge(member.point.at, now)}`,
      onPress: () => onMemberPress(member),
    };
  });
}
