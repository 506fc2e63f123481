import type { Screens } from '../../navigation/types';

export type WorkflowParams = Record<never, never>;

export const workflowScreens: Screens<WorkflowParams> = {};
