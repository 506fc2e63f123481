import type { Screens } from '../../navigation/types';

export type SalesParams = Record<never, never>;

export const salesScreens: Screens<SalesParams> = {};
