import type { Screens } from '../../navigation/types';

export type OrganisationParams = Record<never, never>;

export const organisationScreens: Screens<OrganisationParams> = {};
