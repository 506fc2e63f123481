import { buildMember } from '../../../dev/memory-server';
import { getShortcuts } from './catalogue';

test.each([
  ['hr', 'Timesheets'],
  ['finance', 'To pay'],
] as const)('the first default shortcut of %s is %s', (permission, expected) => {
  expect(getShortcuts(buildMember({ permissions: [permission] }), [])[0]?.title).toBe(expected);
});
