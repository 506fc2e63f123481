import simplify from 'simplify-js';

import type { Route, RoutePoint } from '../../api/schema';
import { applyOffset, getOffset, type Coordinates } from '../../utils/geo';

export const MAX_ROUTE_VERTICES = 500;
/** Also the age at which a point stops counting as the current position. */
export const GAP_THRESHOLD_MS = 15 * 60_000;

/** More than 15 minutes without a point, inside one track session. */
export interface RouteGap {
  from: RoutePoint;
  to: RoutePoint;
}

export interface RouteGeometry {
  /** Runs of continuous tracking, each of at least one point. */
  segments: RoutePoint[][];
  gaps: RouteGap[];
}

/** Splits a route at its gaps and between its sessions, without the outliers. */
export function splitRoute({
  points,
  sessions,
}: Pick<Route, 'points' | 'sessions'>): RouteGeometry {
  const sessionStarts = sessions.map(({ started_at }) => Date.parse(started_at));
  const segments: RoutePoint[][] = [];
  const gaps: RouteGap[] = [];

  for (const point of points.filter(({ is_outlier }) => !is_outlier)) {
    const segment = segments.at(-1);
    const previous = segment?.at(-1);
    if (!segment || !previous) {
      segments.push([point]);
      continue;
    }
    const [previousTime, time] = [Date.parse(previous.at), Date.parse(point.at)];
    if (sessionStarts.some((start) => start > previousTime && start <= time)) {
      // The member was off duty in between, so no line joins the two points.
      segments.push([point]);
    } else if (time - previousTime > GAP_THRESHOLD_MS) {
      gaps.push({ from: previous, to: point });
      segments.push([point]);
    } else {
      segment.push(point);
    }
  }
  return { segments, gaps };
}

function simplifyLine(line: Coordinates[], toleranceM: number): Coordinates[] {
  const [origin] = line;
  if (!origin) return line;
  const offsets = line.map((point) => getOffset(origin, point));
  return simplify(offsets, toleranceM).map((offset) => applyOffset(origin, offset));
}

const countVertices = (lines: Coordinates[][]) => lines.reduce((sum, line) => sum + line.length, 0);

/** The solid lines to draw, simplified until they and the gaps fit `MAX_ROUTE_VERTICES`. */
export function simplifySegments({ segments, gaps }: RouteGeometry): Coordinates[][] {
  const lines = segments.filter((segment) => segment.length > 1);
  // A line keeps its two ends at any tolerance.
  const vertexLimit = Math.max(MAX_ROUTE_VERTICES - 2 * gaps.length, 2 * lines.length);
  let simplified: Coordinates[][] = lines;
  for (let toleranceM = 2; countVertices(simplified) > vertexLimit; toleranceM *= 1.5) {
    simplified = lines.map((line) => simplifyLine(line, toleranceM));
  }
  return simplified;
}
