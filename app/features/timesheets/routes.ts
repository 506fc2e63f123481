import type { Screens } from '../../navigation/types';

export type TimesheetsParams = Record<never, never>;

export const timesheetsScreens: Screens<TimesheetsParams> = {};
