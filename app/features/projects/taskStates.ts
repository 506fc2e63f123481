import type { TaskState } from '../../api/schema';
import { TASK_STATES } from '../../theme';

const STATES: TaskState[] = ['todo', 'doing', 'done'];

/** The task states as the options of a `SegmentedControl` or a `ChipRow`. */
export const TASK_STATE_OPTIONS = STATES.map((value) => ({
  value,
  label: TASK_STATES[value].label,
}));
