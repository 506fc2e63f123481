import { useState } from 'react';

import type { Task, TaskState } from '../../api/schema';
import { showToast } from '../../components';
import { useApi, useApiAction } from '../../hooks';
import { TASK_STATES } from '../../theme';

/** A task's state and its setter. A change shows at once, and reverts if the request fails. */
export function useTaskState(task: Task) {
  const api = useApi();
  // The change applies to one revision of the task, so a refetch or a recycled row discards it.
  const [change, setChange] = useState<{ task: Task; state: TaskState }>();
  if (change && change.task !== task) setChange(undefined);

  const update = useApiAction({
    request: async (state: TaskState) => {
      setChange({ task, state });
      try {
        return await api.patch('/tasks/{id}', { path: { id: task.id }, body: { state } });
      } catch (error) {
        setChange(undefined);
        throw error;
      }
    },
    onSuccess: ({ state }) => showToast(`Moved to ${TASK_STATES[state].label}`),
  });

  return [change?.state ?? task.state, update.run] as const;
}
