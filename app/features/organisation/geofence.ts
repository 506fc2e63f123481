/** The bounds of a geofence's `radius_m`. */
export const RADIUS_M = { min: 50, max: 1000, step: 50 };
export const DEFAULT_RADIUS_M = 150;
