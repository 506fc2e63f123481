import type { Screens } from '../../navigation/types';
import { restrictToAdmins } from '../organisation/restrictToAdmins';
import { AttendanceRuleScreen } from './AttendanceRuleScreen';
import { AttendanceScreen } from './AttendanceScreen';
import { TeamAttendanceScreen } from './TeamAttendanceScreen';

export type AttendanceParams = {
  /** `month` is `YYYY-MM`. `date` opens that day. */
  Attendance: { memberId?: string; memberName?: string; month?: string; date?: string } | undefined;
  TeamAttendance: undefined;
  AttendanceRule: undefined;
};

export const attendanceScreens: Screens<AttendanceParams> = {
  Attendance: AttendanceScreen,
  TeamAttendance: TeamAttendanceScreen,
  AttendanceRule: restrictToAdmins(AttendanceRuleScreen),
};
