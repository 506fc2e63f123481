import type { Visit, VisitType } from '../../api/schema';

/** A customer that the caller may not open has no name. */
const DEFAULT_NAMES: Record<VisitType, string> = {
  site: 'Work site',
  customer: 'A customer',
  stop: 'Unnamed stop',
};

/** The name of the site or customer of `visit`, or a label for its type. */
export function getVisitName({ name, type }: Visit): string {
  return name ?? DEFAULT_NAMES[type];
}
