import type { Screens } from '../../navigation/types';

export type PeopleParams = Record<never, never>;

export const peopleScreens: Screens<PeopleParams> = {};
