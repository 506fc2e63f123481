import { useState } from 'react';
import { View } from 'react-native';

import {
  IconButton,
  PagedList,
  Screen,
  SegmentedControl,
  type EmptyStateProps,
} from '../../components';
import { useMember } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { joinParts } from '../../utils/text';
import { TaskRow } from './components/TaskRow';
import { useTasks } from './queries';

const VIEW_OPTIONS = [
  { value: 'open', label: 'Open' },
  { value: 'done', label: 'Done' },
] as const;

type TaskView = (typeof VIEW_OPTIONS)[number]['value'];

/** The tasks that are assigned to the caller or to another member, most urgent first. */
export function MyTasksScreen({ navigation, route }: ScreenProps<'MyTasks'>) {
  const caller = useMember();
  const { memberId = caller.id, memberName } = route.params ?? {};
  const isOwn = memberId === caller.id;
  const [view, setView] = useState<TaskView>('open');
  const [search, setSearch] = useState('');
  const tasks = useTasks({
    member_id: isOwn ? undefined : memberId,
    states: view === 'open' ? ['todo', 'doing'] : ['done'],
    q: search || undefined,
  });
  const assignee = memberName ? { id: memberId, name: memberName } : undefined;
  const newTask = {
    label: 'New task',
    onPress: () => navigation.navigate('TaskForm', { assignee }),
  };
  const emptyStates: Record<TaskView, EmptyStateProps> = {
    open: {
      icon: 'checkmark-done-outline',
      tone: 'green',
      title: 'Nothing to do',
      message: `Tasks that are assigned to ${isOwn ? 'you' : 'them'} show here.`,
      action: newTask,
    },
    done: {
      icon: 'checkbox-outline',
      title: 'Nothing done yet',
      message: 'Tasks show here once they are ticked off.',
    },
  };

  return (
    <Screen
      title={isOwn ? 'My tasks' : joinParts('Tasks', memberName)}
      isScrollable={false}
      action={<IconButton icon="add" {...newTask} />}
    >
      <View className="px-4 pb-3">
        <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />
      </View>
      <PagedList
        query={tasks}
        search={{ placeholder: 'Search tasks', onSearch: setSearch }}
        getKey={(task) => task.id}
        renderItem={(task) => <TaskRow task={task} />}
        empty={emptyStates[view]}
      />
    </Screen>
  );
}
