import type { MapCircle, MapPolyline, MapViewProps } from '../../services/map';
import { ACCENTS, COLORS } from '../../theme';
import { applyOffset, getCentroid, type Coordinates } from '../../utils/geo';

export const SHAPE_STYLE = {
  stroke: ACCENTS.blue,
  /** The accent at 16% opacity. */
  fill: `${ACCENTS.blue}29`,
  routeStroke: COLORS.light.primary,
  gapStroke: ACCENTS.amber,
  circleStrokeWidth: 2,
  lineWidth: 5,
  dashPattern: [6, 10],
};

interface ShapeLabel {
  id: string;
  text: string;
  position: Coordinates;
}

function getCircleLabel({ id, label, center, radiusM }: MapCircle): ShapeLabel[] {
  // North of the centre, which a pin or the member's position often covers.
  return label ? [{ id, text: label, position: applyOffset(center, { x: 0, y: radiusM }) }] : [];
}

function getPolylineLabel({ id, label, points }: MapPolyline): ShapeLabel[] {
  const ends = [...points.slice(0, 1), ...points.slice(-1)];
  return label && ends.length > 0 ? [{ id, text: label, position: getCentroid(ends) }] : [];
}

/** The text and position of each labelled circle and polyline. */
export function getShapeLabels({ circles = [], polylines = [] }: MapViewProps): ShapeLabel[] {
  return [...circles.flatMap(getCircleLabel), ...polylines.flatMap(getPolylineLabel)];
}

/** The accuracy circle around each position marker. */
export function getAccuracyCircles({ markers = [] }: MapViewProps): MapCircle[] {
  return markers.flatMap((marker) =>
    marker.kind === 'position'
      ? { id: marker.id, center: marker.position, radiusM: marker.accuracyM }
      : [],
  );
}
