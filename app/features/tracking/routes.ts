import type { Screens } from '../../navigation/types';
import { isManager } from '../../utils/permissions';
import { restrictScreen } from '../organisation/restrictScreen';
import { RouteScreen } from './RouteScreen';
import { RouteViewsScreen } from './RouteViewsScreen';
import { TeamMapScreen } from './TeamMapScreen';

export type TrackingParams = {
  /** Defaults to the signed-in member and their current work date. */
  Route: { memberId?: string; memberName?: string; date?: string } | undefined;
  RouteViews: undefined;
  TeamMap: undefined;
};

export const trackingScreens: Screens<TrackingParams> = {
  Route: RouteScreen,
  RouteViews: RouteViewsScreen,
  TeamMap: restrictScreen(isManager, TeamMapScreen),
};
