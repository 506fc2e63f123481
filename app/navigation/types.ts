import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';

import type { RequestView } from '../api/schema';
import type { AttendanceParams } from '../features/attendance/routes';
import type { AuthParams } from '../features/auth/routes';
import type { CentresParams } from '../features/centres/routes';
import type { ChatParams } from '../features/chat/routes';
import type { ExpensesParams } from '../features/expenses/routes';
import type { LeaveParams } from '../features/leave/routes';
import type { NotificationsParams } from '../features/notifications/routes';
import type { OfficeParams } from '../features/office/routes';
import type { OrganisationParams } from '../features/organisation/routes';
import type { PeopleParams } from '../features/people/routes';
import type { PortalParams } from '../features/portal/routes';
import type { ProjectsParams } from '../features/projects/routes';
import type { ReportsParams } from '../features/reports/routes';
import type { SalesParams } from '../features/sales/routes';
import type { SchedulingParams } from '../features/scheduling/routes';
import type { SettingsParams } from '../features/settings/routes';
import type { TimesheetsParams } from '../features/timesheets/routes';
import type { TrackingParams } from '../features/tracking/routes';
import type { WorkflowParams } from '../features/workflow/routes';

export type TabParams = {
  Portal: undefined;
  Requests: { view?: Exclude<RequestView, 'all_pending'> } | undefined;
  Chat: undefined;
  Settings: undefined;
};

export type RootParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AuthParams &
  AttendanceParams &
  CentresParams &
  ChatParams &
  ExpensesParams &
  LeaveParams &
  NotificationsParams &
  OfficeParams &
  OrganisationParams &
  PeopleParams &
  PortalParams &
  ProjectsParams &
  ReportsParams &
  SalesParams &
  SchedulingParams &
  SettingsParams &
  TimesheetsParams &
  TrackingParams &
  WorkflowParams;

export type ScreenName = keyof RootParams;

/** The `route` and `navigation` props of a stack screen. */
export type ScreenProps<Name extends ScreenName> = StackScreenProps<RootParams, Name>;

export type ScreenComponents<Names extends ScreenName> = {
  [Name in Names]: ComponentType<ScreenProps<Name>>;
};

/** The screens that a feature's `routes.ts` exports, one for each key of its `Params`. */
export type Screens<Params> = ScreenComponents<keyof Params & ScreenName>;

declare global {
  // Types every `useNavigation()` call.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootParams {}
  }
}
