import { attendanceScreens } from '../features/attendance/routes';
import { authScreens } from '../features/auth/routes';
import { organisationScreens } from '../features/organisation/routes';
import { schedulingScreens } from '../features/scheduling/routes';
import { settingsScreens } from '../features/settings/routes';
import { trackingScreens } from '../features/tracking/routes';
import { NavigationRoot, useSessionMemberId } from './NavigationRoot';
import { renderStackScreens } from './Stack';
import { Tabs } from './Tabs';

const SIGNED_OUT_SCREENS = renderStackScreens(authScreens);

const SIGNED_IN_SCREENS = renderStackScreens({
  Tabs,
  ...attendanceScreens,
  ...organisationScreens,
  ...schedulingScreens,
  ...settingsScreens,
  ...trackingScreens,
});

/** Composes the screens of every feature. The first of each set is its initial screen. */
export function RootNavigator() {
  const memberId = useSessionMemberId();
  return <NavigationRoot>{memberId ? SIGNED_IN_SCREENS : SIGNED_OUT_SCREENS}</NavigationRoot>;
}
