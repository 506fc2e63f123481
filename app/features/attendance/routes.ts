import type { Screens } from '../../navigation/types';

export type AttendanceParams = Record<never, never>;

export const attendanceScreens: Screens<AttendanceParams> = {};
