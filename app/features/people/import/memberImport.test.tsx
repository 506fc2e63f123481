import { screen } from '@testing-library/react-native';

import { createMemoryServer, pressButton, renderScreen } from '../../../../tests/support';
import type { MemberImport } from '../../../api/schema';
import { peopleScreens } from '../routes';

const PREVIEW: MemberImport = {
  is_applied: false,
  created_count: 1,
  updated_count: 0,
  unchanged_count: 0,
  problem_count: 0,
  rows: [
    {
      row_number: 2,
      name: 'Owen Price',
      email: 'owen@acme.test',
      action: 'create',
      changed_columns: [],
    },
  ],
  problems: [],
  ignored_columns: [],
};

async function renderPreview(changes?: Partial<MemberImport>) {
  const server = createMemoryServer({ permissions: ['hr'] });
  server.handle('post', '/member-imports', ({ query }) => ({
    ...PREVIEW,
    ...changes,
    is_applied: !query?.dry_run,
  }));
  await renderScreen(peopleScreens, 'MemberImport', { server });
  await pressButton('Choose a file');
  return server;
}

test('applies an import only after its preview', async () => {
  const server = await renderPreview();

  await pressButton('Import 1 person');

  expect(await screen.findByText('Import complete')).toBeOnTheScreen();
  expect(server.getRequests('post', '/member-imports').map(({ query }) => query?.dry_run)).toEqual([
    true,
    false,
  ]);
});

test('shows a problem’s row and column, and offers no import', async () => {
  await renderPreview({
    problem_count: 1,
    problems: [{ row_number: 4, column: 'Email', message: 'Enter an address.' }],
  });

  expect(await screen.findByText('Row 4 · Email')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
});
