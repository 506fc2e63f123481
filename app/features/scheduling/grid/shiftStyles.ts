import type { Shift, ShiftTemplate } from '../../../api/schema';
import type { Tone } from '../../../theme';
import type { ZonedFormat } from '../../../utils/dates';
import { isOvernight } from '../shiftHours';

/** How the grid and its legend show a template. */
export interface TemplateStyle {
  code: string;
  tone: Tone;
}

/** How a cell shows a shift. */
export interface ShiftStyle extends TemplateStyle {
  /** "09–18", or the start alone when the shift does not run in whole hours. */
  shortHours: string;
  fullHours: string;
}

const DAYTIME_TONES: Tone[] = ['blue', 'green', 'orange', 'amber'];

function getInitial(name: string): string {
  return ([...name.trim()][0] ?? '').toUpperCase();
}

function getTone(template: ShiftTemplate, templates: ShiftTemplate[]): Tone {
  if (isOvernight(template)) return 'violet';
  return DAYTIME_TONES[templates.indexOf(template) % DAYTIME_TONES.length] ?? 'blue';
}

/** The style of each template by id. Templates with the same initial are numbered: D1, D2. */
export function getTemplateStyles(templates: ShiftTemplate[]): Map<string, TemplateStyle> {
  return new Map(
    templates.map((template) => {
      const initial = getInitial(template.name);
      const duplicates = templates.filter(({ name }) => getInitial(name) === initial);
      const code =
        duplicates.length > 1 ? `${initial}${duplicates.indexOf(template) + 1}` : initial;
      return [template.id, { code, tone: getTone(template, templates) }];
    }),
  );
}

/** The icon of `template`, in the tone that the grid gives it among `templates`. */
export function getTemplateIcon(template: ShiftTemplate, templates: ShiftTemplate[]) {
  const icon = isOvernight(template) ? 'moon-outline' : 'sunny-outline';
  return { icon, tone: getTone(template, templates) } as const;
}

/** Returns a lookup of a shift's style. It caches, because timezone conversion is slow on Hermes. */
export function createShiftStyleLookup(templates: ShiftTemplate[], format: ZonedFormat) {
  const templateStyles = getTemplateStyles(templates);
  const cache = new Map<string, ShiftStyle>();

  function computeStyle({ template_id, name, starts_at, ends_at }: Shift): ShiftStyle {
    const start = format.toTimeOfDay(starts_at);
    const end = format.toTimeOfDay(ends_at);
    const isWholeHours = start.endsWith(':00') && end.endsWith(':00');
    return {
      // An archived template is not in `templates`.
      ...(templateStyles.get(template_id) ?? { code: getInitial(name), tone: 'grey' }),
      shortHours: isWholeHours ? `${start.slice(0, 2)}–${end.slice(0, 2)}` : start,
      fullHours: format.formatTimeRange(starts_at, ends_at),
    };
  }

  return (shift: Shift): ShiftStyle => {
    const key = `${shift.template_id} ${shift.starts_at} ${shift.ends_at}`;
    const style = cache.get(key) ?? computeStyle(shift);
    cache.set(key, style);
    return style;
  };
}
