import type { ScheduleBatch, Shift, UnfilledPosition } from '../../../api/schema';
import type { Schedule } from '../queries';

/** What to add to a week. Without `memberIds` or `templateIds`, all of them are used. */
export interface BatchRequest {
  source: 'autofill' | 'copy';
  weekStart: string;
  memberIds?: string[];
  templateIds?: string[];
}

/** The open positions that share a date, a template and a reason. */
export interface PositionGroup extends UnfilledPosition {
  key: string;
  positionCount: number;
}

/** `schedule` as it is after `batch`, with only the rows that the batch can change. */
export function mergeBatch(
  schedule: Schedule,
  batch: ScheduleBatch,
  memberIds?: string[],
): Schedule {
  const shiftsByMember = new Map<string, Shift[]>();
  for (const shift of batch.shifts) {
    shiftsByMember.set(shift.member_id, [...(shiftsByMember.get(shift.member_id) ?? []), shift]);
  }
  return {
    templates: schedule.templates,
    items: schedule.items
      .filter((row) => memberIds?.includes(row.member_id) ?? row.can_edit)
      .map((row) => ({
        ...row,
        shifts: [...row.shifts, ...(shiftsByMember.get(row.member_id) ?? [])],
      })),
    coverage: schedule.coverage.map((day) => ({
      ...day,
      assigned_count:
        day.assigned_count + batch.shifts.filter(({ date }) => date === day.date).length,
    })),
  };
}

/** Groups equal open positions, in date order. */
export function groupPositions(positions: UnfilledPosition[]): PositionGroup[] {
  const groups = new Map<string, PositionGroup>();
  for (const position of positions) {
    const key = `${position.date} ${position.template_id} ${position.message}`;
    groups.set(key, { ...position, key, positionCount: (groups.get(key)?.positionCount ?? 0) + 1 });
  }
  return [...groups.values()].sort((first, second) => first.date.localeCompare(second.date));
}
