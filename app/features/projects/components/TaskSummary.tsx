import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { Task } from '../../../api/schema';
import {
  Avatar,
  Badge,
  Card,
  ListCard,
  ListRow,
  Notice,
  SegmentedControl,
  Text,
} from '../../../components';
import { useFormat, useIsOffline } from '../../../hooks';
import { formatDate } from '../../../utils/dates';
import { getDueStatus } from '../dueStatus';
import { TASK_STATE_OPTIONS } from '../taskStates';
import { useTaskState } from '../useTaskState';

/** A task's text and state, its assignee and due date, and links to where it belongs. */
export function TaskSummary({ task }: { task: Task }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [state, setState] = useTaskState(task);
  const dueStatus = getDueStatus({ ...task, state }, useFormat().getToday());
  const urgentStatus = dueStatus?.tone === 'grey' ? undefined : dueStatus;
  const { project_id: projectId, thread_id: threadId, request_id: requestId } = task;
  const editTask = task.is_archived
    ? undefined
    : () => navigation.navigate('TaskForm', { id: task.id });

  return (
    <>
      {task.is_archived && (
        <Notice
          tone="amber"
          icon="archive-outline"
          message="Its project is archived, so this task can’t be changed."
        />
      )}
      <Card className="gap-3">
        <View className="gap-1">
          <Text variant="heading" selectable>
            {task.title}
          </Text>
          {task.description ? (
            <Text color="muted" selectable>
              {task.description}
            </Text>
          ) : null}
        </View>
        <SegmentedControl
          options={TASK_STATE_OPTIONS}
          value={state}
          isDisabled={isOffline || task.is_archived}
          onChange={(nextState) => nextState !== state && setState(nextState)}
        />
      </Card>
      <ListCard>
        <ListRow
          title={task.assignee_name ?? 'Unassigned'}
          subtitle="Assignee"
          icon="person-outline"
          tone="grey"
          leading={task.assignee_name ? <Avatar name={task.assignee_name} /> : undefined}
          onPress={editTask}
        />
        <ListRow
          title={task.due ? formatDate(task.due, 'full') : 'No due date'}
          subtitle="Due date"
          icon="calendar-outline"
          tone={urgentStatus?.tone ?? 'grey'}
          trailing={urgentStatus && <Badge {...urgentStatus} />}
          onPress={editTask}
        />
        {projectId && task.project_name && (
          <ListRow
            title={task.project_name}
            subtitle="Project"
            icon="briefcase-outline"
            onPress={() => navigation.navigate('Project', { id: projectId })}
          />
        )}
        {threadId && (
          <ListRow
            title="Open the chat"
            subtitle="This task was made from a message"
            icon="chatbubbles-outline"
            onPress={() => navigation.navigate('Thread', { id: threadId })}
          />
        )}
        {requestId && (
          <ListRow
            title="Open the request"
            subtitle="This task fulfils an approved request"
            icon="document-text-outline"
            onPress={() => navigation.navigate('RequestDetail', { id: requestId })}
          />
        )}
      </ListCard>
    </>
  );
}
