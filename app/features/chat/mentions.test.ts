import { findMentionIds, findMentionQuery, insertMention, suggestMentions } from './mentions';

test('the longest name matches', () => {
  const members = [
    { id: 'short', name: 'Ann' },
    { id: 'long', name: 'Ann Lee (HR)' },
  ];
  expect(findMentionIds('Ask @Ann Lee (HR) or @Annabel', members)).toEqual(['long']);
});

test('a name that starts with the query is suggested first', () => {
  const members = ['Aisha Rahman', 'Ben Kovac', 'Marcus Reid'].map((name) => ({ id: name, name }));
  expect(suggestMentions(members, 'ma').map(({ id }) => id)).toEqual([
    'Marcus Reid',
    'Aisha Rahman',
  ]);
});

test('an email address opens no picker', () => {
  expect(findMentionQuery('ana@acme', 8)).toBeUndefined();
});

test('a mention is inserted at the cursor', () => {
  expect(insertMention('Ask @da today', 7, 'Dara Singh')).toBe('Ask @Dara Singh today');
});
