import type { MapPadding } from '../../../app/services/map';
import { applyOffset, getOffset, type Bounds, type Coordinates } from '../../../app/utils/geo';

export interface Size {
  width: number;
  height: number;
}

export interface ScreenPoint {
  x: number;
  y: number;
}

export interface Camera {
  metresPerPoint: number;
  toScreen(position: Coordinates): ScreenPoint;
  toCoordinates(point: ScreenPoint): Coordinates;
}

const DEFAULT_BOUNDS: Bounds = { south: 51.49, west: -0.15, north: 51.52, east: -0.1 };
const MIN_FIT_LENGTH = 40;

/** The closest view that shows `bounds` inside the padded area. */
export function fitCamera(bounds: Bounds | null, size: Size, padding: MapPadding): Camera {
  const { south, west, north, east } = bounds ?? DEFAULT_BOUNDS;
  const center = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const corner = getOffset(center, { lat: north, lng: east });
  const fitWidth = Math.max(size.width - padding.left - padding.right, MIN_FIT_LENGTH);
  const fitHeight = Math.max(size.height - padding.top - padding.bottom, MIN_FIT_LENGTH);
  const metresPerPoint = Math.max((2 * corner.x) / fitWidth, (2 * corner.y) / fitHeight, 0.1);
  const centerX = padding.left + fitWidth / 2;
  const centerY = padding.top + fitHeight / 2;

  return {
    metresPerPoint,
    toScreen(position) {
      const { x, y } = getOffset(center, position);
      return { x: centerX + x / metresPerPoint, y: centerY - y / metresPerPoint };
    },
    toCoordinates: ({ x, y }) =>
      applyOffset(center, { x: (x - centerX) * metresPerPoint, y: (centerY - y) * metresPerPoint }),
  };
}
