import type { ClockType } from '../../api/schema';
import type { Screens } from '../../navigation/types';
import { ClockScreen } from '../attendance/clock/ClockScreen';
import { RouteScreen } from './RouteScreen';
import { RouteViewsScreen } from './RouteViewsScreen';
import { TeamMapScreen } from './TeamMapScreen';

export type TrackingParams = {
  /** `type` defaults to the record that the member's state calls for. */
  Clock: { type?: ClockType } | undefined;
  /** Defaults to the signed-in member and today. */
  Route: { memberId?: string; memberName?: string; date?: string } | undefined;
  RouteViews: undefined;
  TeamMap: undefined;
};

export const trackingScreens: Screens<TrackingParams> = {
  Clock: ClockScreen,
  Route: RouteScreen,
  RouteViews: RouteViewsScreen,
  TeamMap: TeamMapScreen,
};
