import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { useState } from 'react';

import { pressButton, renderTab } from '../../../tests/support';
import { parseFileName } from '../../api/download';
import { Button, Text } from '../../components';
import { useApi, usePendingUpload } from '../../hooks';
import { PhotoField, useFileExport } from '.';
import { getUploadSize } from './photoSize';

function FilesScreen() {
  const api = useApi();
  const [fileId, setFileId] = useState<string | null>(null);
  const fileExport = useFileExport(() =>
    api.download('/timesheets/export', {
      query: { format: 'csv', from: '2027-01-01', to: '2027-01-31' },
    }),
  );
  return (
    <>
      <PhotoField label="Receipt" value={fileId} onChange={setFileId} />
      <Text>Pending upload: {usePendingUpload() ?? 'none'}</Text>
      <Button label="Export" onPress={() => fileExport.run()} />
    </>
  );
}

const renderFiles = () => renderTab(FilesScreen, {});

test.each([
  { original: { width: 4_032, height: 3_024 }, expected: { width: 1_600, height: 1_200 } },
  { original: { width: 3_024, height: 4_032 }, expected: { width: 1_200, height: 1_600 } },
  { original: { width: 800, height: 600 }, expected: { width: 800, height: 600 } },
  { original: { width: 9_000, height: 2 }, expected: { width: 1_600, height: 1 } },
])('a photo of $original is uploaded at $expected', ({ original, expected }) => {
  expect(getUploadSize(original)).toEqual(expected);
});

test('shows an uploaded photo with the token in a header and a cache key of the member', async () => {
  const { server } = await renderFiles();

  await pressButton('Camera');

  await screen.findByText('Photo attached');
  expect(screen.UNSAFE_getByType(Image).props.source).toEqual({
    uri: expect.stringMatching(/\/files\/[\w-]+\?thumbnail=true$/),
    headers: { Authorization: 'Bearer test-token' },
    cacheKey: expect.stringContaining(server.database.member.id),
  });
});

test('keeps the photo after a failed upload and retries it', async () => {
  const { server } = await renderFiles();
  const restoreRoute = server.timeOut('post', '/files');
  await pressButton('Photos');
  await screen.findByText(/taking too long/);

  restoreRoute();
  await pressButton('Retry');

  expect(await screen.findByText('Photo attached')).toBeOnTheScreen();
});

test('reports a failed upload to its screen until the photo is removed', async () => {
  const { server } = await renderFiles();
  server.timeOut('post', '/files');
  await pressButton('Photos');
  await screen.findByText('Pending upload: failed');

  await pressButton('Remove Receipt');

  expect(await screen.findByText('Pending upload: none')).toBeOnTheScreen();
});

test('opens the photo full screen', async () => {
  await renderFiles();
  await pressButton('Photos');

  await pressButton('View Receipt');

  expect(screen.getByRole('button', { name: 'Close photo' })).toBeOnTheScreen();
});

test('removes the photo', async () => {
  await renderFiles();
  await pressButton('Photos');

  await pressButton('Remove Receipt');

  expect(screen.getByRole('button', { name: 'Camera' })).toBeOnTheScreen();
});

test('explains a refused camera permission', async () => {
  const { services } = await renderFiles();
  services.photos.setCameraAllowed(false);

  await pressButton('Camera');

  expect(await screen.findByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
});

test('shares an export under the name that the server gives it', async () => {
  const { server, services } = await renderFiles();
  server.serveFile('/timesheets/export', 'january.csv', 'Name\n王芳');

  await pressButton('Export');

  await waitFor(() => expect(services.sharedFiles).toMatchObject([{ name: 'january.csv' }]));
  expect(new TextDecoder().decode(services.sharedFiles[0]?.bytes)).toBe('Name\n王芳');
});

test('reports a refused export and shares nothing', async () => {
  const { server, services } = await renderFiles();
  server.fail('get', '/timesheets/export', 422, { code: 'invalid', message: 'Choose fewer days.' });

  await pressButton('Export');

  expect(await screen.findByText('Choose fewer days.')).toBeOnTheScreen();
  expect(services.sharedFiles).toEqual([]);
});

test.each([
  ["attachment; filename*=utf-8''R%C3%A8gles%20v2.pdf", 'Règles v2.pdf'],
  ['attachment; filename="Leave; \\"2027\\".pdf"', 'Leave; "2027".pdf'],
  ["attachment; filename*=UTF-8''..%2Fpolicy.pdf", '..-policy.pdf'],
  ['attachment; filename=members.csv', 'members.csv'],
])('reads the file name in %s', (disposition, expectedName) => {
  expect(parseFileName(disposition)).toBe(expectedName);
});
