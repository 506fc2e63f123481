import { screen, waitFor } from '@testing-library/react-native';

import {
  createMemoryServer,
  enterText,
  fillForm,
  pressButton,
  renderScreen,
} from '../../../tests/support';
import { officeScreens } from './routes';

test('a manager’s announcement is addressed to their team', async () => {
  const server = createMemoryServer({ role: 'manager' });
  await renderScreen(officeScreens, 'Announcements', { server });

  await pressButton('New announcement');
  await fillForm({ Title: 'Car park closed', Message: 'Use Mill Street.' });
  await pressButton('Publish');

  expect(await screen.findByText('Use Mill Street.')).toBeOnTheScreen();
  expect(server.getRequests('post', '/announcements')[0]?.body.manager_id).toBe(
    server.database.member.id,
  );
});

test('acknowledging an announcement replaces its button with a notice', async () => {
  const server = createMemoryServer();
  const announcement = {
    id: 'news',
    title: 'Car park closed',
    body: 'Use Mill Street.',
    at: '2027-01-13T09:00:00Z',
    author: { id: 'ben', name: 'Ben Kovac' },
    is_pinned: false,
    is_acknowledged: false,
    can_edit: false,
  };
  server.handle('get', '/announcements/{id}', () => announcement);
  server.handle('post', '/announcements/{id}/acknowledge', () =>
    Object.assign(announcement, { is_acknowledged: true }),
  );
  await renderScreen(officeScreens, 'Announcement', { server, params: { id: 'news' } });

  await pressButton('I’ve read this');

  expect(await screen.findByText('You’ve read this.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'I’ve read this' })).toBeNull();
});

test('an issued asset is available again after its return', async () => {
  const server = createMemoryServer({ role: 'admin' });
  await renderScreen(officeScreens, 'AssetForm', { server });
  await enterText('Name', 'Laptop');
  await pressButton('Save asset');
  await pressButton('Issue to someone');
  await pressButton(new RegExp(server.database.member.name));

  await pressButton('Record a return');
  await pressButton('Mark as returned');

  expect(await screen.findByText('Available')).toBeOnTheScreen();
});

test('an uploaded document opens in the share sheet', async () => {
  const { services } = await renderScreen(officeScreens, 'Documents', {
    server: createMemoryServer({ role: 'admin' }),
  });
  await pressButton('Add a document');
  await enterText('Title', 'Handbook');
  await pressButton(/^File/);
  await pressButton('Save document');

  await pressButton(/^Handbook/);

  await waitFor(() => expect(services.sharedFiles).toMatchObject([{ name: 'policy.pdf' }]));
});

test('a document over 10 MiB is refused without an upload', async () => {
  const { services, server } = await renderScreen(officeScreens, 'DocumentForm', {
    server: createMemoryServer({ role: 'admin' }),
  });
  services.documents.setDocument({
    name: 'large.pdf',
    type: 'application/pdf',
    text: 'x'.repeat(10 * 1024 * 1024 + 1),
  });

  await enterText('Title', 'Handbook');
  await pressButton(/^File/);
  await pressButton('Save document');

  expect(await screen.findByText('Choose a file of at most 10 MB.')).toBeOnTheScreen();
  expect(server.getRequests('post', '/files')).toEqual([]);
});
