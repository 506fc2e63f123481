import type { Screens } from '../../navigation/types';

export type LeaveParams = Record<never, never>;

export const leaveScreens: Screens<LeaveParams> = {};
