import type { Member, Permission } from '../../api/schema';
import type { ScreenName } from '../../navigation/types';
import { matchesSearch } from '../../utils/text';
import { getAdminSections } from '../organisation/adminSections';
import { CATALOGUE_GROUPS, type CatalogueEntry, type CatalogueGroup } from './catalogueGroups';

/** With "All", these fill three rows and two rows of four. */
export const MAX_SHORTCUT_COUNT = 11;
const DEFAULT_SHORTCUT_COUNT = 7;

const DEFAULT_SHORTCUT_KEYS: ScreenName[] = [
  'Schedule',
  'Attendance',
  'Route',
  'TeamMap',
  'Admin',
  'Leave',
  'Expenses',
  'Projects',
  'Sales',
  'Directory',
];

/** A granted permission puts its main screen before the other defaults. */
const PERMISSION_SHORTCUT_KEYS: Record<Permission, ScreenName> = {
  hr: 'Timesheets',
  finance: 'ToPay',
};

/** The groups of modules that `member` may open. */
export function getModuleGroups(member: Member): CatalogueGroup[] {
  return CATALOGUE_GROUPS.map(({ title, entries }) => ({
    title,
    entries: entries.filter(({ isVisible }) => isVisible?.(member) ?? true),
  }));
}

/** The rows of Admin that `member` may open and that are not already modules. */
export function getAdminGroup(member: Member): CatalogueGroup {
  const moduleScreens = CATALOGUE_GROUPS.flatMap(({ entries }) =>
    entries.map(({ screen }) => screen),
  );
  const entries = getAdminSections(member)
    .flatMap(({ rows }) => rows)
    .filter(({ screen }) => screen !== 'ServiceCentre' && !moduleScreens.includes(screen));
  return { title: 'Administration', entries };
}

/** Everything that `member` can choose as a shortcut. */
export function getCatalogue(member: Member): CatalogueGroup[] {
  return [...getModuleGroups(member), getAdminGroup(member)].filter(
    ({ entries }) => entries.length > 0,
  );
}

/** The entries of `keys` that `member` may open, or the defaults when there is none. */
export function getShortcuts(member: Member, keys: string[]): CatalogueEntry[] {
  const entries = getCatalogue(member).flatMap((group) => group.entries);
  const findEntries = (key: string) => entries.filter(({ screen }) => screen === key);
  const chosenEntries = keys.flatMap(findEntries);
  if (chosenEntries.length > 0) return chosenEntries;
  const permissionKeys = member.permissions.map(
    (permission) => PERMISSION_SHORTCUT_KEYS[permission],
  );
  return [...permissionKeys, ...DEFAULT_SHORTCUT_KEYS]
    .flatMap(findEntries)
    .slice(0, DEFAULT_SHORTCUT_COUNT);
}

/** Whether every word of `search` occurs in the entry's text or synonyms. */
export function matchesEntry(
  { title, subtitle, keywords }: Pick<CatalogueEntry, 'title' | 'subtitle' | 'keywords'>,
  search: string,
): boolean {
  const text = [title, subtitle, keywords].join(' ');
  return search.split(/\s+/).every((word) => matchesSearch(text, word));
}
