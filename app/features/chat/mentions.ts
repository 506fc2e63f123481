import type { MemberRef } from '../../api/schema';
import { matchesSearch } from '../../utils/text';

const escapeRegExp = (text: string) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** The source of a regular expression that captures "@" with one of `members`' names. */
export function buildMentionPattern(members: MemberRef[]): string | undefined {
  if (members.length === 0) return undefined;
  // Longest first, so that "@Ann Lee" is not read as "@Ann".
  const names = members.map(({ name }) => name).sort((a, b) => b.length - a.length);
  return `(@(?:${names.map(escapeRegExp).join('|')}))(?![A-Za-z0-9])`;
}

/** Splits `body` so that each mention has an odd index. */
export function splitMentions(body: string, pattern: string | undefined): string[] {
  return pattern ? body.split(new RegExp(pattern)) : [body];
}

/** The ids of the `members` that `body` mentions. */
export function findMentionIds(body: string, members: MemberRef[]): string[] {
  const mentions = splitMentions(body, buildMentionPattern(members)).filter(
    (_, index) => index % 2 === 1,
  );
  return members.filter(({ name }) => mentions.includes(`@${name}`)).map(({ id }) => id);
}

/** The unfinished name between an "@" and `cursorIndex`, or undefined when there is none. */
export function findMentionQuery(text: string, cursorIndex: number): string | undefined {
  return /(?:^|[^A-Za-z0-9])@([^\s@]*)$/.exec(text.slice(0, cursorIndex))?.[1];
}

/** The `members` whose name contains `query`. Those whose name starts with it come first. */
export function suggestMentions(members: MemberRef[], query: string): MemberRef[] {
  const isPrefixMatch = ({ name }: MemberRef) => matchesSearch(name.slice(0, query.length), query);
  return members
    .filter(({ name }) => matchesSearch(name, query))
    .sort((first, second) => Number(isPrefixMatch(second)) - Number(isPrefixMatch(first)));
}

/** Replaces the unfinished name before `cursorIndex` with `name`. */
export function insertMention(text: string, cursorIndex: number, name: string): string {
  const nameIndex = text.lastIndexOf('@', cursorIndex - 1) + 1;
  return `${text.slice(0, nameIndex)}${name} ${text.slice(cursorIndex).trimStart()}`;
}
