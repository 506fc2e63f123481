import type { Bounds, Coordinates } from '../utils/geo';

/** A geofence. */
export interface MapCircle {
  id: string;
  center: Coordinates;
  radiusM: number;
  label?: string;
}

export interface MapPolyline {
  id: string;
  points: Coordinates[];
  isDashed?: boolean;
  /** Drawn halfway between the first and the last point. */
  label?: string;
}

export type MarkerTone = 'green' | 'amber' | 'grey';

export type MarkerAppearance =
  | { kind: 'position'; accuracyM: number }
  | { kind: 'start' | 'end' | 'pin' }
  | { kind: 'avatar'; initials: string; tone: MarkerTone }
  | { kind: 'numbered'; numbers: number[]; isStart: boolean }
  | { kind: 'cluster'; count: number };

export type MapMarker = MarkerAppearance & {
  id: string;
  position: Coordinates;
  accessibilityLabel: string;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (position: Coordinates) => void;
};

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export const DEFAULT_MAP_PADDING: MapPadding = { top: 32, right: 32, bottom: 32, left: 32 };

/** Props of `services.MapView`, which fills its parent. */
export interface MapViewProps {
  accessibilityLabel: string;
  /** The area to show, from `getBounds`. The camera moves only when its values change. */
  bounds: Bounds | null;
  /** Space around `bounds`, in points, including whatever covers the map. */
  padding?: MapPadding;
  /** A new value moves the camera back to `bounds` after the member has panned. */
  fitKey?: number | string;
  circles?: MapCircle[];
  polylines?: MapPolyline[];
  markers?: MapMarker[];
  onPress?: (position: Coordinates) => void;
  /** Reports the ground distance of one screen point after the camera has moved. */
  onScaleChange?: (metresPerPoint: number) => void;
}
