import type { Screens } from '../../navigation/types';

export type OfficeParams = Record<never, never>;

export const officeScreens: Screens<OfficeParams> = {};
