import type { Screens } from '../../navigation/types';
import { MyTasksScreen } from './MyTasksScreen';
import { ProjectCostsScreen } from './ProjectCostsScreen';
import { ProjectFormScreen } from './ProjectFormScreen';
import { ProjectScreen } from './ProjectScreen';
import { ProjectsScreen } from './ProjectsScreen';
import { TaskFormScreen } from './TaskFormScreen';
import { TaskScreen } from './TaskScreen';

export type ProjectsParams = {
  Projects: undefined;
  Project: { id: string };
  /** Edits the project with `id`, or creates one. */
  ProjectForm: { id: string } | undefined;
  ProjectCosts: { id: string };
  /** The tasks of `memberId`, or the caller's. */
  MyTasks: { memberId?: string; memberName?: string } | undefined;
  Task: { id: string };
  /** Edits the task with `id`, or creates one from the other parameters. */
  TaskForm:
    | {
        id?: string;
        project?: { id: string; name: string };
        assignee?: { id: string; name: string };
        threadId?: string;
        title?: string;
        description?: string;
      }
    | undefined;
};

export const projectsScreens: Screens<ProjectsParams> = {
  Projects: ProjectsScreen,
  Project: ProjectScreen,
  ProjectForm: ProjectFormScreen,
  ProjectCosts: ProjectCostsScreen,
  MyTasks: MyTasksScreen,
  Task: TaskScreen,
  TaskForm: TaskFormScreen,
};
