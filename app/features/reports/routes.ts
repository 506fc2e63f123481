import type { Screens } from '../../navigation/types';

export type ReportsParams = Record<never, never>;

export const reportsScreens: Screens<ReportsParams> = {};
