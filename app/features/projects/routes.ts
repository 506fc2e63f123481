import type { Screens } from '../../navigation/types';

export type ProjectsParams = Record<never, never>;

export const projectsScreens: Screens<ProjectsParams> = {};
