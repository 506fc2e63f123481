import type { Shift, ShiftTemplate } from '../../api/schema';
import { formatDate, formatTimeOfDay, type ZonedFormat } from '../../utils/dates';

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

/** "22:00 – 06:00 next day", with the site on a second line. */
export function describeTemplate(template: ShiftTemplate): string {
  const range = `${formatTimeOfDay(template.start)} – ${formatTimeOfDay(template.end)}`;
  return `${range}${isOvernight(template) ? ' next day' : ''}\n${template.site_name ?? 'Any site'}`;
}

/** "09:00 – 18:00 · Riverside Office", in the organisation's timezone. */
export function describeShift(shift: Shift, format: ZonedFormat, separator = ' · '): string {
  const range = format.formatTimeRange(shift.starts_at, shift.ends_at);
  const endsNextDay = format.toDate(shift.ends_at) !== shift.date;
  return [endsNextDay ? `${range} next day` : range, shift.site_name]
    .filter(Boolean)
    .join(separator);
}

/** "Thu 21 Jan · Day" */
export function getShiftTitle(shift: Shift): string {
  return `${formatDate(shift.date)} · ${shift.name}`;
}

/** Whether `shift` has not started yet. */
export function isUpcoming(shift: Shift): boolean {
  return Date.parse(shift.starts_at) > Date.now();
}

/** The icon and tone of a template's row. */
export function getTemplateIcon(hours: Hours) {
  return isOvernight(hours)
    ? ({ icon: 'moon-outline', tone: 'violet' } as const)
    : ({ icon: 'sunny-outline', tone: 'amber' } as const);
}
