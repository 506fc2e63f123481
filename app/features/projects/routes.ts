import type { Screens } from '../../navigation/types';

export type ProjectsParams = {
  Projects: undefined;
  Project: { id: string };
  /** Edits the project with `id`, or creates one. */
  ProjectForm: { id: string } | undefined;
  ProjectCosts: { id: string };
  MyTasks: undefined;
  Task: { id: string };
  /** Edits the task with `id`, or creates one from the other parameters. */
  TaskForm:
    | {
        id?: string;
        project?: { id: string; name: string };
        threadId?: string;
        title?: string;
        description?: string;
      }
    | undefined;
};

export const projectsScreens: Screens<ProjectsParams> = {};
