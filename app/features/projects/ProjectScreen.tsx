import { useState } from 'react';

import type { Project, TaskState } from '../../api/schema';
import {
  Button,
  ChipRow,
  DetailSkeleton,
  Notice,
  PagedList,
  QueryScreen,
  Screen,
  type EmptyStateProps,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { formatNumber } from '../../utils/format';
import { ProjectMenu } from './components/ProjectMenu';
import { ProjectSummary } from './components/ProjectSummary';
import { TaskRow } from './components/TaskRow';
import { useCosts, useProject, useTasks } from './queries';
import { TASK_STATE_OPTIONS } from './taskStates';

const EMPTY_STATES: Record<TaskState, EmptyStateProps> = {
  todo: { icon: 'checkbox-outline', title: 'Nothing to do', message: 'New tasks show here.' },
  doing: {
    icon: 'hourglass-outline',
    title: 'Nothing in progress',
    message: 'Tasks show here once someone starts them.',
  },
  done: {
    icon: 'checkmark-done-outline',
    tone: 'green',
    title: 'Nothing done yet',
    message: 'Tasks show here once they are ticked off.',
  },
};

/** One project, with its tasks by state. */
export function ProjectScreen({ route, navigation }: ScreenProps<'Project'>) {
  const { id } = route.params;
  const [state, setState] = useState<TaskState>('todo');
  const query = useProject(id);
  const tasks = useTasks({ project_id: id, states: [state] });
  const costs = useCosts({ type: 'project', id });
  const refetchAll = () => Promise.all([query.refetch(), tasks.refetch(), costs.refetch()]);

  function renderProject(project: Project) {
    const isArchived = project.state === 'archived';
    const stateOptions = TASK_STATE_OPTIONS.map(({ value, label }) => ({
      value,
      label: `${label} ${formatNumber(project[`${value}_count`])}`,
    }));
    const addTask = () => navigation.navigate('TaskForm', { project: { id, name: project.name } });

    return (
      <Screen
        title="Project"
        isScrollable={false}
        action={<ProjectMenu project={project} />}
        footer={!isArchived && <Button label="Add a task" icon="add" onPress={addTask} />}
      >
        <PagedList
          query={{ ...tasks, refetch: refetchAll }}
          header={
            <>
              {isArchived && (
                <Notice
                  tone="amber"
                  icon="archive-outline"
                  message="This project is archived, so its tasks can’t be changed."
                />
              )}
              <ProjectSummary project={project} costMinor={costs.data?.totalMinor} />
              <ChipRow options={stateOptions} value={state} onChange={setState} />
            </>
          }
          getKey={(task) => task.id}
          renderItem={(task) => <TaskRow task={task} isInProject />}
          empty={EMPTY_STATES[state]}
        />
      </Screen>
    );
  }

  return (
    <QueryScreen title="Project" query={query} skeleton={<DetailSkeleton />}>
      {renderProject}
    </QueryScreen>
  );
}
