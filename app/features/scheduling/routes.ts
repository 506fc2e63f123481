import type { Screens } from '../../navigation/types';

export type SchedulingParams = Record<never, never>;

export const schedulingScreens: Screens<SchedulingParams> = {};
