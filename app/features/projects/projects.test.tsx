import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildPage,
  buildThread,
  createMemoryServer,
  defineBuilder,
  enterText,
  pressButton,
  renderScreen,
} from '../../../tests/support';
import type { Task } from '../../api/schema';
import { getDueStatus } from './dueStatus';
import { projectsScreens } from './routes';

const buildTask = defineBuilder<Task>(() => ({
  id: 'task',
  project_id: 'project',
  project_name: 'Harbour Mall',
  title: 'Replace the filter',
  description: '',
  assignee_id: null,
  assignee_name: null,
  due: '2027-01-21',
  state: 'todo',
  comment_count: 0,
  can_delete: true,
  is_archived: false,
}));

function createServer(task = buildTask()) {
  const server = createMemoryServer();
  server.handle('get', '/tasks', () => buildPage([task]));
  server.handle('get', '/tasks/{id}', () => task);
  server.handle('patch', '/tasks/{id}', ({ body }) => Object.assign(task, body));
  server.handle('get', '/tasks/{id}/comments', () => buildPage([]));
  return server;
}

const openTask = (name: 'Task' | 'TaskForm', server = createServer()) =>
  renderScreen(projectsScreens, name, { server, params: { id: 'task' } });

async function pressCheckbox() {
  const checkbox = await screen.findByRole('checkbox');
  await act(async () => void fireEvent.press(checkbox));
}

test.each([
  ['2027-01-22', 'Overdue'],
  ['2027-01-21', 'Due today'],
  ['2027-01-15', 'Thu'],
  ['2027-01-14', '21 Jan'],
])('on %s, a task due on 21 January shows "%s"', (today, expected) => {
  expect(getDueStatus(buildTask(), today)?.label).toBe(expected);
});

test('the checkbox is checked before the server answers', async () => {
  const server = createServer();
  server.hang('patch', '/tasks/{id}');
  await renderScreen(projectsScreens, 'MyTasks', { server });

  await pressCheckbox();

  expect(screen.getByRole('checkbox')).toBeChecked();
});

test('the checkbox reverts when the server refuses', async () => {
  const server = createServer();
  server.fail('patch', '/tasks/{id}', 409, { code: 'project_archived', message: 'Archived.' });
  await renderScreen(projectsScreens, 'MyTasks', { server });

  await pressCheckbox();

  await screen.findByText('Archived.');
  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

test('a task of an archived project offers no change', async () => {
  await openTask('Task', createServer(buildTask({ is_archived: true })));

  await screen.findByText(/Its project is archived/);
  expect(screen.getByRole('radio', { name: 'Done' })).toBeDisabled();
  expect(screen.queryByLabelText(/Edit task|Add a comment/)).toBeNull();
});

test('an edit sends only the changed fields', async () => {
  const { server } = await openTask('TaskForm');

  await pressButton('Remove due date');
  await pressButton('Save task');

  await screen.findByText('Task saved');
  expect(server.getRequests('patch', '/tasks/{id}')[0]?.body).toEqual({ due: null });
});

test('a comment keeps its text when its request fails', async () => {
  const { server } = await openTask('Task');
  server.timeOut('post', '/tasks/{id}/comments');

  await enterText('Add a comment', 'Ordered');
  await pressButton('Send comment');

  await screen.findByText(/taking too long/);
  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Ordered');
});

test('a task is shared to a thread as a card', async () => {
  const { server } = await openTask('Task');
  server.database.threads.push(buildThread());

  await pressButton('Share to chat');
  await pressButton(/Harbour Mall crew/);

  await waitFor(() =>
    expect(server.getRequests('post', '/threads/{id}/messages')).toMatchObject([
      { body: { card: { type: 'task', id: 'task' } } },
    ]),
  );
});
