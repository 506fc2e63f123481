import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { object } from 'yup';

import type { Task } from '../../api/schema';
import {
  Button,
  OptionalDateField,
  QueryScreen,
  Screen,
  SubmitButton,
  TextField,
} from '../../components';
import { useApi, useApiAction, useApiForm, useIsOffline, useMember } from '../../hooks';
import type { RootParams, ScreenProps } from '../../navigation/types';
import { createNameSchema } from '../../utils/validation';
import { MemberField } from '../organisation/components/MemberField';
import { ProjectField } from './components/ProjectField';
import { pickChanges } from './pickChanges';
import { useTask } from './queries';

const SCHEMA = object({ title: createNameSchema('Say what needs doing') });

type TaskValues = Pick<Task, 'title' | 'description' | 'project_id' | 'assignee_id' | 'due'>;

interface TaskFormProps {
  task?: Task;
  /** The initial values of a new task. */
  prefill?: RootParams['TaskForm'];
}

function TaskForm({ task, prefill }: TaskFormProps) {
  const api = useApi();
  const navigation = useNavigation();
  const member = useMember();
  const isOffline = useIsOffline();
  const defaultAssignee = prefill?.assignee ?? member;
  const [initialValues] = useState<TaskValues>({
    title: task?.title ?? prefill?.title ?? '',
    description: task?.description ?? prefill?.description ?? '',
    project_id: task?.project_id ?? prefill?.project?.id ?? null,
    assignee_id: task ? task.assignee_id : defaultAssignee.id,
    due: task?.due ?? null,
  });
  const deletion = useApiAction({
    request: (id: string) => api.delete('/tasks/{id}', { path: { id } }),
    confirmation: {
      title: 'Delete this task?',
      message: 'Its comments are deleted with it.',
      confirmLabel: 'Delete',
      isDestructive: true,
    },
    successMessage: 'Task deleted',
    // Closes this form and the task below it.
    onSuccess: () => navigation.dispatch(StackActions.pop(2)),
  });

  function createTask({ project_id, assignee_id, due, ...text }: TaskValues, id: string) {
    return api.post('/tasks', {
      body: {
        ...text,
        id,
        project_id: project_id ?? undefined,
        assignee_id: assignee_id ?? undefined,
        due: due ?? undefined,
        thread_id: prefill?.threadId,
      },
    });
  }

  const form = useApiForm({
    initialValues,
    schema: SCHEMA,
    validate: ({ project_id, assignee_id }): Record<string, string> =>
      project_id || assignee_id ? {} : { assignee_id: 'Choose who will do this' },
    submit: (values, id) =>
      task
        ? api.patch('/tasks/{id}', {
            path: { id: task.id },
            body: pickChanges(values, initialValues),
          })
        : createTask(values, id),
    successMessage: task ? 'Task saved' : 'Task created',
    onSuccess: () => navigation.goBack(),
    shouldConfirmLeave: !deletion.isPending,
  });

  return (
    <Screen
      title={task ? 'Edit task' : 'New task'}
      footer={<SubmitButton form={form} label="Save task" />}
    >
      <TextField {...form.bindField('title')} label="Title" placeholder="What needs doing?" />
      <TextField {...form.bindField('description')} label="Description (optional)" multiline />
      {!task && (
        <ProjectField
          {...form.bindField('project_id')}
          label="Project"
          noneLabel="No project"
          valueLabel={prefill?.project?.name}
        />
      )}
      <MemberField
        {...form.bindField('assignee_id')}
        label="Assignee"
        noneLabel={form.values.project_id ? 'Unassigned' : undefined}
        valueLabel={task ? task.assignee_name : defaultAssignee.name}
      />
      <OptionalDateField {...form.bindField('due')} label="Due date" />
      {task?.can_delete && (
        <Button
          label="Delete task"
          variant="danger"
          isLoading={deletion.isPending}
          isDisabled={isOffline}
          onPress={() => deletion.run(task.id)}
        />
      )}
    </Screen>
  );
}

function TaskEditor({ id }: { id: string }) {
  return (
    <QueryScreen title="Edit task" query={useTask(id)}>
      {(task) => <TaskForm task={task} />}
    </QueryScreen>
  );
}

/** Edits the task with `id`, or creates one. */
export function TaskFormScreen({ route: { params } }: ScreenProps<'TaskForm'>) {
  return params?.id ? <TaskEditor id={params.id} /> : <TaskForm prefill={params} />;
}
