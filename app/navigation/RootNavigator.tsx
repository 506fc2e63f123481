import { attendanceScreens } from '../features/attendance/routes';
import { authScreens } from '../features/auth/routes';
import { centresScreens } from '../features/centres/routes';
import { chatScreens } from '../features/chat/routes';
import { expensesScreens } from '../features/expenses/routes';
import { leaveScreens } from '../features/leave/routes';
import { notificationsScreens } from '../features/notifications/routes';
import { officeScreens } from '../features/office/routes';
import { organisationScreens } from '../features/organisation/routes';
import { peopleScreens } from '../features/people/routes';
import { portalScreens } from '../features/portal/routes';
import { projectsScreens } from '../features/projects/routes';
import { reportsScreens } from '../features/reports/routes';
import { salesScreens } from '../features/sales/routes';
import { schedulingScreens } from '../features/scheduling/routes';
import { settingsScreens } from '../features/settings/routes';
import { timesheetsScreens } from '../features/timesheets/routes';
import { trackingScreens } from '../features/tracking/routes';
import { workflowScreens } from '../features/workflow/routes';
import { NavigationRoot, useSessionMemberId } from './NavigationRoot';
import { renderStackScreens } from './Stack';
import { Tabs } from './Tabs';

const SIGNED_OUT_SCREENS = renderStackScreens(authScreens);

const SIGNED_IN_SCREENS = renderStackScreens({
  Tabs,
  ...attendanceScreens,
  ...centresScreens,
  ...chatScreens,
  ...expensesScreens,
  ...leaveScreens,
  ...notificationsScreens,
  ...officeScreens,
  ...organisationScreens,
  ...peopleScreens,
  ...portalScreens,
  ...projectsScreens,
  ...reportsScreens,
  ...salesScreens,
  ...schedulingScreens,
  ...settingsScreens,
  ...timesheetsScreens,
  ...trackingScreens,
  ...workflowScreens,
});

/** Composes the screens of every feature. The first of each set is its initial screen. */
export function RootNavigator() {
  const memberId = useSessionMemberId();
  return <NavigationRoot>{memberId ? SIGNED_IN_SCREENS : SIGNED_OUT_SCREENS}</NavigationRoot>;
}
