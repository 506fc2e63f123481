import type { Portal, Shift, Site } from '../../../api/schema';
import type { LocationFix } from '../../../services/location';
import { getDistanceM } from '../../../utils/geo';

const MAX_ACCURACY_ALLOWANCE_M = 100;

export interface GeofenceCheck {
  /** The nearest site that contains the fix, or else the nearest site. */
  site: Site;
  distanceM: number;
  isInside: boolean;
}

/** The shift's site; with no shift or no site on it, every site. */
export function getGeofenceSites(sites: Site[], shift: Shift | undefined): Site[] {
  const shiftSite = sites.find(({ id }) => id === shift?.site_id);
  return shiftSite ? [shiftSite] : sites;
}

/** Applies the server's geofence rule to cached sites. Undefined when there is no site. */
export function checkGeofence(fix: LocationFix, sites: Site[]): GeofenceCheck | undefined {
  const allowanceM = Math.min(fix.accuracyM, MAX_ACCURACY_ALLOWANCE_M);
  const checks = sites
    .map((site) => {
      const distanceM = getDistanceM(fix, site);
      return { site, distanceM, isInside: distanceM <= site.radius_m + allowanceM };
    })
    .sort((first, second) => first.distanceM - second.distanceM);
  return checks.find(({ isInside }) => isInside) ?? checks[0];
}

export function isGeofenceRequired({ rule, member }: Pick<Portal, 'rule' | 'member'>): boolean {
  return rule.require_geofence && !(rule.exempt_field_members && member.is_field);
}
