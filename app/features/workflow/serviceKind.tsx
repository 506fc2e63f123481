import { useNavigation } from '@react-navigation/native';

import { Badge, ListCard, ListRow } from '../../components';
import { TASK_STATES } from '../../theme';
import type { KindDefinition, KindDetailProps } from './kindDefinition';

function ServiceTask({ detail: { task } }: KindDetailProps) {
  const navigation = useNavigation();
  if (!task) return null;
  // `id` is absent when the member may not open the task.
  const { id, state, assignee_name } = task;
  return (
    <ListCard>
      <ListRow
        icon="checkbox-outline"
        title="Task"
        subtitle={assignee_name ? `Assigned to ${assignee_name}` : 'Not assigned'}
        trailing={<Badge {...TASK_STATES[state]} />}
        onPress={id ? () => navigation.navigate('Task', { id }) : undefined}
      />
    </ListCard>
  );
}

/** A request for work, which becomes a task on approval. */
export const serviceKind: KindDefinition = {
  label: 'Service',
  icon: 'construct-outline',
  tone: 'green',
  DetailSection: ServiceTask,
};
