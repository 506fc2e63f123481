import type { Screens } from '../../navigation/types';
import type { Period } from './period';
import { TimesheetLocksScreen } from './TimesheetLocksScreen';
import { TimesheetScreen } from './TimesheetScreen';
import { TimesheetsScreen } from './TimesheetsScreen';
import { UnlockTimesheetsScreen } from './UnlockTimesheetsScreen';

export type TimesheetsParams = {
  Timesheets: undefined;
  Timesheet: { memberId: string; period: Period };
  TimesheetLocks: undefined;
  UnlockTimesheets: { lockId: string };
};

export const timesheetsScreens: Screens<TimesheetsParams> = {
  Timesheets: TimesheetsScreen,
  Timesheet: TimesheetScreen,
  TimesheetLocks: TimesheetLocksScreen,
  UnlockTimesheets: UnlockTimesheetsScreen,
};
