import { formatCount } from './format';

/** "Ana Ortiz, Ben Kovac and 6 others", with at most `maxCount` of `names`. */
export function abridgeNames(names: string[], maxCount: number): string {
  const listed = names.slice(0, maxCount).join(', ');
  const otherCount = names.length - maxCount;
  return otherCount > 0 ? `${listed} and ${formatCount(otherCount, 'other')}` : listed;
}
