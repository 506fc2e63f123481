import { View } from 'react-native';

import type { Project } from '../../../api/schema';
import { ProgressBar, Text } from '../../../components';
import { formatCount, formatNumber } from '../../../utils/format';

/** The share of a project's tasks that are done, and how many are overdue. */
export function ProjectProgress({ project }: { project: Project }) {
  const { todo_count, doing_count, done_count, overdue_count } = project;
  const taskCount = todo_count + doing_count + done_count;
  return (
    <View className="gap-1.5">
      <ProgressBar progress={done_count / taskCount} label="Tasks done" />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="secondary" isTabular>
          {taskCount === 0
            ? 'No tasks yet'
            : `${formatNumber(done_count)} of ${formatCount(taskCount, 'task')} done`}
        </Text>
        {overdue_count > 0 && (
          <Text variant="secondary" weight="medium" color="red">
            {`${formatNumber(overdue_count)} overdue`}
          </Text>
        )}
      </View>
    </View>
  );
}
