import type { Screens } from '../../navigation/types';

export type TrackingParams = Record<never, never>;

export const trackingScreens: Screens<TrackingParams> = {};
