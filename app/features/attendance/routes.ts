import type { ClockType } from '../../api/schema';
import type { Screens } from '../../navigation/types';
import { restrictToAdmins } from '../organisation/restrictToAdmins';
import { AttendanceRuleScreen } from './AttendanceRuleScreen';
import { AttendanceScreen } from './AttendanceScreen';
import { ClockScreen } from './clock/ClockScreen';
import { TeamAttendanceScreen } from './TeamAttendanceScreen';

export type AttendanceParams = {
  /** `type` defaults to the record that the member's state calls for. */
  Clock: { type?: ClockType } | undefined;
  /** `month` is `YYYY-MM`. `date` opens that day. */
  Attendance: { memberId?: string; memberName?: string; month?: string; date?: string } | undefined;
  TeamAttendance: undefined;
  AttendanceRule: undefined;
};

export const attendanceScreens: Screens<AttendanceParams> = {
  Clock: ClockScreen,
  Attendance: AttendanceScreen,
  TeamAttendance: TeamAttendanceScreen,
  AttendanceRule: restrictToAdmins(AttendanceRuleScreen),
};
