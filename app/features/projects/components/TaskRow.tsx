import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import type { Task, TaskState } from '../../../api/schema';
import { Badge, Icon, JoinedText, Text, type IconName } from '../../../components';
import { useFormat, useIsOffline } from '../../../hooks';
import { TASK_STATES, type ColorName } from '../../../theme';
import { formatCount } from '../../../utils/format';
import { joinParts } from '../../../utils/text';
import { getDueStatus } from '../dueStatus';
import { useTaskState } from '../useTaskState';

const STATE_ICONS: Record<TaskState, { name: IconName; color: ColorName }> = {
  todo: { name: 'ellipse-outline', color: 'muted' },
  doing: { name: 'contrast', color: 'blue' },
  done: { name: 'checkmark-circle', color: 'green' },
};

interface TaskRowProps {
  task: Task;
  /** Names the assignee instead of the project, for a list within one project. */
  isInProject?: boolean;
  isReadOnly?: boolean;
}

/** A task with its done checkbox and due date. Its parent supplies the side padding. */
export function TaskRow({ task, isInProject, isReadOnly }: TaskRowProps) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [state, setState] = useTaskState(task);
  const isDone = state === 'done';
  const dueStatus = getDueStatus({ ...task, state }, useFormat().getToday());
  const subtitle = isInProject
    ? joinParts(
        task.assignee_name ?? 'Unassigned',
        task.comment_count > 0 && formatCount(task.comment_count, 'comment'),
      )
    : task.project_name;

  return (
    <View className="flex-row items-center">
      <Pressable
        role="checkbox"
        aria-checked={isDone}
        aria-label={`Done: ${task.title}`}
        accessibilityHint={TASK_STATES[state].label}
        disabled={isOffline || isReadOnly || task.is_archived}
        onPress={() => setState(isDone ? 'todo' : 'done')}
        className="-ml-2.5 h-11 w-11 items-center justify-center active:opacity-60"
      >
        <Icon {...STATE_ICONS[state]} size={24} />
      </Pressable>
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Task', { id: task.id })}
        className="min-h-14 flex-1 flex-row items-center gap-3 py-3 active:opacity-60"
      >
        <View className="flex-1">
          <Text weight="semibold" color={isDone ? 'muted' : 'foreground'} numberOfLines={3}>
            {task.title}
          </Text>
          {subtitle ? (
            <JoinedText variant="secondary" numberOfLines={2}>
              {subtitle}
            </JoinedText>
          ) : null}
        </View>
        {dueStatus && <Badge {...dueStatus} />}
      </Pressable>
    </View>
  );
}
