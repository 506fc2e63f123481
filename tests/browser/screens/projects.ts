import type { Page } from '@playwright/test';

import type { ScreenDefinition } from '../support/screenDefinition';
import { pressButton } from '../support/steps';

const openProject = (page: Page) => pressButton(page, /Harbour Light boiler refit.*tasks done/);
const openTask = (page: Page) => pressButton(page, /Replace the expansion vessel/);

export const screens: ScreenDefinition[] = [
  { name: 'projects', login: 'manager', route: 'Projects', text: 'Winter van checks' },
  {
    name: 'project',
    login: 'manager',
    route: 'Projects',
    steps: openProject,
    text: 'Flush the heating circuit',
  },
  {
    name: 'project-costs',
    login: 'manager',
    route: 'Projects',
    steps: async (page) => {
      await openProject(page);
      await pressButton(page, /Costs/);
    },
    text: 'Boiler flue parts',
  },
  { name: 'project-form', login: 'manager', route: 'ProjectForm', text: 'Save project' },
  { name: 'my-tasks', login: 'field', route: 'MyTasks', text: 'Check the ladder racks' },
  { name: 'task', login: 'field', route: 'MyTasks', steps: openTask, text: /isolation valve/ },
  {
    name: 'share-to-chat',
    login: 'field',
    route: 'MyTasks',
    steps: async (page) => {
      await openTask(page);
      await pressButton(page, 'Share to chat');
    },
    text: 'Field team',
  },
  { name: 'task-form', login: 'field', route: 'TaskForm', text: 'Save task' },
];
