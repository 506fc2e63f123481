import type { ShiftWarning } from '../../api/schema';

const PREDICATES: Record<ShiftWarning, string> = {
  on_leave: 'is on leave that day.',
  short_rest: 'would get too little rest between shifts.',
  seventh_shift: 'would work all seven days of the week.',
};

/** One sentence about `subject` for each warning. */
export function explainWarnings(warnings: ShiftWarning[], subject: string): string {
  return warnings.map((warning) => `${subject} ${PREDICATES[warning]}`).join(' ');
}
