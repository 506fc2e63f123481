/** WGS-84 degrees. */
export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** Metres east (`x`) and north (`y`) of an origin. */
export interface PlanarOffset {
  x: number;
  y: number;
}

const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** The haversine distance in metres. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Projects `point` onto the plane tangent at `origin`. Accurate enough for display only. */
export function getOffset(origin: Coordinates, point: Coordinates): PlanarOffset {
  return {
    x: (point.lng - origin.lng) * METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE),
    y: (point.lat - origin.lat) * METRES_PER_DEGREE,
  };
}

/** The inverse of `getOffset`. */
export function applyOffset(origin: Coordinates, { x, y }: PlanarOffset): Coordinates {
  return {
    lat: origin.lat + y / METRES_PER_DEGREE,
    lng: origin.lng + x / (METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE)),
  };
}

/** The arithmetic mean of `points`, which must not be empty. */
export function getCentroid(points: Coordinates[]): Coordinates {
  return {
    lat: points.reduce((sum, { lat }) => sum + lat, 0) / points.length,
    lng: points.reduce((sum, { lng }) => sum + lng, 0) / points.length,
  };
}

/** The smallest bounds that hold a circle of `marginM` around each point; null without points. */
export function getBounds(points: Coordinates[], marginM: number): Bounds | null {
  if (points.length === 0) return null;
  const latitudes = points.map(({ lat }) => lat);
  const longitudes = points.map(({ lng }) => lng);
  const southWest = applyOffset(
    { lat: Math.min(...latitudes), lng: Math.min(...longitudes) },
    { x: -marginM, y: -marginM },
  );
  const northEast = applyOffset(
    { lat: Math.max(...latitudes), lng: Math.max(...longitudes) },
    { x: marginM, y: marginM },
  );
  return { south: southWest.lat, west: southWest.lng, north: northEast.lat, east: northEast.lng };
}
