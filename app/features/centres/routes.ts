import type { Screens } from '../../navigation/types';

export type CentresParams = Record<never, never>;

export const centresScreens: Screens<CentresParams> = {};
