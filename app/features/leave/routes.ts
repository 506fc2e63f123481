import type { Screens } from '../../navigation/types';
import { restrictToPermission } from '../organisation/restrictToPermission';
import { HolidayFormScreen } from './HolidayFormScreen';
import { HolidaysScreen } from './HolidaysScreen';
import { LeaveAdjustmentScreen } from './LeaveAdjustmentScreen';
import { LeaveBalanceScreen } from './LeaveBalanceScreen';
import { LeaveScreen } from './LeaveScreen';
import { LeaveSettingsScreen } from './LeaveSettingsScreen';
import { LeaveTypeFormScreen } from './LeaveTypeFormScreen';
import type { BalanceKey } from './queries';
import { WorkingDaysScreen } from './WorkingDaysScreen';

export type LeaveParams = {
  Leave: { memberId?: string; memberName?: string } | undefined;
  LeaveBalance: BalanceKey & { memberName?: string };
  LeaveAdjustment: BalanceKey & { memberName?: string };
  LeaveSettings: undefined;
  LeaveTypeForm: { leaveTypeId?: string } | undefined;
  WorkingDays: undefined;
  Holidays: undefined;
  HolidayForm: undefined;
};

export const leaveScreens: Screens<LeaveParams> = {
  Leave: LeaveScreen,
  LeaveBalance: LeaveBalanceScreen,
  LeaveAdjustment: restrictToPermission('hr', LeaveAdjustmentScreen),
  LeaveSettings: restrictToPermission('hr', LeaveSettingsScreen),
  LeaveTypeForm: restrictToPermission('hr', LeaveTypeFormScreen),
  WorkingDays: restrictToPermission('hr', WorkingDaysScreen),
  Holidays: restrictToPermission('hr', HolidaysScreen),
  HolidayForm: restrictToPermission('hr', HolidayFormScreen),
};
