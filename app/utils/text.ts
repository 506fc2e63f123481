/** The first letters of the first and last word of `name`. */
export function getInitials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0] ?? '');
  return [letters[0], letters.length > 1 ? letters.at(-1) : ''].join('').toUpperCase();
}

export const PART_SEPARATOR = ' · ';

/** Joins the parts that are present with middle dots. */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(PART_SEPARATOR);
}

function normaliseText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Whether `text` contains `search`, without regard to case or accents. */
export function matchesSearch(text: string, search: string): boolean {
  return normaliseText(text).includes(normaliseText(search.trim()));
}
