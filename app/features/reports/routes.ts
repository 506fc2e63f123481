import type { Screens } from '../../navigation/types';

export type ReportsParams = { Reports: undefined };

export const reportsScreens: Screens<Record<never, never>> = {};
