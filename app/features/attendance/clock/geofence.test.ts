import {
  buildMember,
  buildRule,
  buildShift,
  buildSite,
} from '../../../../dev/memory-server/fixtures';
import { applyOffset } from '../../../utils/geo';
import { checkGeofence, getGeofenceSites, isGeofenceRequired } from './geofence';

const SITE = buildSite({ radius_m: 100 });

function createFix(distanceM: number, accuracyM: number) {
  return {
    ...applyOffset(SITE, { x: 0, y: distanceM }),
    accuracyM,
    timestamp: 0,
    speed: null,
    isMock: false,
  };
}

test.each([
  [129, 30, true],
  [131, 30, false],
  [199, 900, true],
  [201, 900, false],
])('%i m from a 100 m site with accuracy %i m is inside: %s', (distanceM, accuracyM, expected) => {
  expect(checkGeofence(createFix(distanceM, accuracyM), [SITE])?.isInside).toBe(expected);
});

test('a site that contains the fix wins over a nearer one that does not', () => {
  const largeSite = buildSite({ ...applyOffset(SITE, { x: 0, y: 900 }), radius_m: 1000 });
  expect(checkGeofence(createFix(200, 5), [SITE, largeSite])?.site).toBe(largeSite);
});

test('a shift with a site narrows the geofence to it', () => {
  expect(getGeofenceSites([buildSite(), SITE], buildShift({ site_id: SITE.id }))).toEqual([SITE]);
});

test.each([
  [true, false],
  [false, true],
])('with field members exempt, is_field %s requires the geofence: %s', (isField, expected) => {
  const rule = buildRule({ require_geofence: true, exempt_field_members: true });
  expect(isGeofenceRequired({ rule, member: buildMember({ is_field: isField }) })).toBe(expected);
});
