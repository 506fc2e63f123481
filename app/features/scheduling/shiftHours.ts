import type { DayShift, Shift, ShiftTemplate } from '../../api/schema';
import { formatDate, formatTimeOfDay, type ZonedFormat } from '../../utils/dates';
import { joinParts } from '../../utils/text';

type Hours = Pick<ShiftTemplate, 'start' | 'end'>;

const MINUTES_PER_DAY = 24 * 60;

function toMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Whether the shift ends on the day after it starts. */
export function isOvernight({ start, end }: Hours): boolean {
  return end <= start;
}

/** The length of a shift on a day with no daylight-saving change. */
export function getDurationMinutes(hours: Hours): number {
  return toMinutes(hours.end) - toMinutes(hours.start) + (isOvernight(hours) ? MINUTES_PER_DAY : 0);
}

/** "22:00 – 06:00 next day · Riverside Office" */
export function describeTemplate(template: ShiftTemplate): string {
  const range = `${formatTimeOfDay(template.start)} – ${formatTimeOfDay(template.end)}`;
  return joinParts(
    isOvernight(template) ? `${range} next day` : range,
    template.site_name ?? 'Any site',
  );
}

/** "22:00 – 06:00 next day", in the organisation's timezone. */
export function formatShiftHours(shift: DayShift, format: ZonedFormat): string {
  const range = format.formatTimeRange(shift.starts_at, shift.ends_at);
  return format.toDate(shift.ends_at) === shift.date ? range : `${range} next day`;
}

/** "09:00 – 18:00 · Riverside Office" */
export function describeShift(shift: DayShift, format: ZonedFormat): string {
  return joinParts(formatShiftHours(shift, format), shift.site_name);
}

/** "Thu 21 Jan · Day" */
export function getShiftTitle(shift: Shift): string {
  return joinParts(formatDate(shift.date), shift.name);
}

/** Whether `shift` has not started yet. */
export function isUpcoming(shift: Shift): boolean {
  return Date.parse(shift.starts_at) > Date.now();
}
