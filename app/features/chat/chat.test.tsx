import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildThread,
  createMemoryServer,
  enterText,
  pressButton,
  renderScreen,
  storeMessage,
  type MemoryServer,
} from '../../../tests/support';
import { TaskFormScreen } from '../projects/TaskFormScreen';
import { ThreadScreen } from './ThreadScreen';

const THREAD_ID = 'thread';
const DARA = { id: 'dara', name: 'Dara Singh', active: true, read_sequence: 0 };

let stopLiveUpdates = () => {};
afterEach(() => stopLiveUpdates());

const receiveMessage = ({ database }: MemoryServer, body: string) =>
  storeMessage(database, THREAD_ID, { body, sender_id: DARA.id, sender_name: DARA.name });

function createServer(messageCount = 1) {
  const server = createMemoryServer();
  const { id, name } = server.database.member;
  const members = [{ id, name, active: true, read_sequence: 0 }, { ...DARA }];
  server.database.threads.push(buildThread({ id: THREAD_ID, members, member_ids: [id, DARA.id] }));
  for (let index = 1; index <= messageCount; index++) receiveMessage(server, `Note ${index}`);
  return server;
}

async function openThread(server = createServer(), messageId?: string) {
  const screens = { Thread: ThreadScreen, TaskForm: TaskFormScreen };
  const context = await renderScreen(screens, 'Thread', {
    server,
    params: { id: THREAD_ID, messageId },
  });
  stopLiveUpdates = context.runtime.live.start();
  await screen.findAllByText(/^Note/);
  return context;
}

async function restartApp({ server, runtime }: Awaited<ReturnType<typeof openThread>>) {
  stopLiveUpdates();
  screen.unmount();
  runtime.dispose();
  await openThread(server);
}

async function sendMessage(text: string) {
  await enterText('Message', text);
  await pressButton('Send');
}

async function runAction(name: RegExp, actionName: string) {
  const row = await screen.findByRole('button', { name });
  await act(async () => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } }));
}

const sendEvent = (server: MemoryServer) => server.live.sendEvent({ topic: 'chat', id: THREAD_ID });

const listPosts = (server: MemoryServer) =>
  server.getRequests('post', '/threads/{id}/messages').map(({ body }) => body);

/** One value per mounted row, which each render of that row replaces. */
const listRowRenders = () =>
  screen
    .getAllByLabelText(/^(Dara Singh|You), /)
    .map(({ props }): unknown => props.accessibilityActions);

/** FlashList mounts its first rows over several frames. */
async function waitForRows(rowCount: number) {
  await waitFor(() => expect(listRowRenders()).toHaveLength(rowCount));
  return listRowRenders();
}

const countRendersSince = (previous: unknown[]) =>
  listRowRenders().filter((render) => !previous.includes(render)).length;

describe('sending', () => {
  test('shows a message before the server answers', async () => {
    const { server } = await openThread();
    server.hang('post', '/threads/{id}/messages');

    await sendMessage('On my way');

    expect(screen.getByLabelText('You, On my way, Sending…')).toBeOnTheScreen();
  });

  test('a failed message survives a restart, and is sent only by a retry under its id', async () => {
    const context = await openThread();
    const restoreHandler = context.server.timeOut('post', '/threads/{id}/messages');
    await sendMessage('On my way');
    await screen.findByText('Not sent');
    restoreHandler();

    await restartApp(context);
    expect(listPosts(context.server)).toHaveLength(1);
    await pressButton('Retry');

    expect(await screen.findByLabelText(/^You, On my way, .* Sent$/)).toBeOnTheScreen();
    const [firstPost, secondPost] = listPosts(context.server);
    expect(secondPost).toEqual(firstPost);
  });

  test('a message that was stored although its request failed shows once', async () => {
    const { server } = await openThread();
    server.timeOut('post', '/threads/{id}/messages');
    await sendMessage('On my way');
    await screen.findByText('Not sent');

    storeMessage(server.database, THREAD_ID, { id: listPosts(server)[0]?.id, body: 'On my way' });
    sendEvent(server);

    await screen.findByText(/Sent$/);
    expect(screen.getAllByText('On my way')).toHaveLength(1);
  });

  test('a direct thread with a deactivated member has no composer', async () => {
    const server = createServer();
    const members = [{ ...DARA, active: false }];
    server.database.threads[0] = buildThread({ id: THREAD_ID, is_direct: true, members });

    await openThread(server);

    expect(screen.getByText(/Dara Singh has left/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  test('a draft survives a restart', async () => {
    const context = await openThread();
    await enterText('Message', 'Half a thought');

    await restartApp(context);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
  });

  test('the limit is 4,000 code points', async () => {
    await openThread();

    await enterText('Message', '😀'.repeat(4_000));
    expect(screen.getByLabelText('Send')).toBeEnabled();
    await enterText('Message', '😀'.repeat(4_001));
    expect(screen.getByLabelText('Send')).toBeDisabled();
  });

  test('a reply names the quoted message and the mentioned member', async () => {
    const { server } = await openThread();

    await runAction(/Note 1/, 'reply');
    await enterText('Message', 'Thanks @da');
    await pressButton('Mention Dara Singh');
    await pressButton('Send');

    expect(listPosts(server)[0]).toMatchObject({
      body: 'Thanks @Dara Singh',
      mention_ids: [DARA.id],
      reply_to_id: server.database.messages[0]?.id,
    });
  });
});

describe('receiving', () => {
  test('a reconnect applies the missed changes once', async () => {
    const { server } = await openThread();
    receiveMessage(server, 'Missed');

    server.live.sendEvent({ topic: 'ready' });
    sendEvent(server);

    expect(await screen.findAllByText('Missed')).toHaveLength(1);
    expect(server.getRequests('get', '/threads/{id}/messages')).toHaveLength(1);
  });

  test('a card follows the state of its record', async () => {
    const server = createServer();
    const message = receiveMessage(server, '');
    message.card = { type: 'task', is_available: true, title: 'Air filter', task_state: 'todo' };
    await openThread(server);

    message.card.task_state = 'done';
    await act(async () => server.live.sendEvent({ topic: 'tasks' }));

    expect(await screen.findByText('Done')).toBeOnTheScreen();
  });

  test('opening a thread marks it read', async () => {
    const { server } = await openThread(createServer(3));

    await waitFor(() =>
      expect(server.getRequests('put', '/threads/{id}/read')).toMatchObject([
        { body: { sequence: 3 } },
      ]),
    );
  });
});

describe('opening at a message', () => {
  function openAtOldMessage() {
    const server = createServer(120);
    return openThread(server, server.database.messages[29]?.id);
  }

  test('highlights the message', async () => {
    await openAtOldMessage();

    expect(await screen.findByLabelText(/Note 30, .*highlighted$/)).toBeOnTheScreen();
  });

  test('offers a way to the latest message', async () => {
    await openAtOldMessage();

    await pressButton('Go to the latest message');

    expect(await screen.findByText('Note 120')).toBeOnTheScreen();
  });

  test('sending returns to the latest message', async () => {
    await openAtOldMessage();

    await sendMessage('Found it');

    expect(await screen.findByLabelText(/^You, Found it, .*Sent$/)).toBeOnTheScreen();
  });
});

describe('actions', () => {
  test('"Copy text" copies the body', async () => {
    const { services } = await openThread();

    await runAction(/Note 1/, 'copy');

    expect(services.copiedTexts).toEqual(['Note 1']);
  });

  test('deleting an own message leaves a marker', async () => {
    await openThread();
    await sendMessage('Wrong chat');

    await runAction(/Wrong chat.*Sent/, 'delete');
    await pressButton('Delete');

    expect(await screen.findByText('Message deleted')).toBeOnTheScreen();
  });

  test('"Make a task" fills the task form', async () => {
    await openThread();

    await runAction(/Note 1/, 'makeTask');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Note 1');
  });
});

describe('budgets', () => {
  test('a long history mounts at most 60 rows', async () => {
    const { server, runtime } = await openThread(createServer(40));
    for (let index = 0; index < 400; index++) receiveMessage(server, 'Later');

    await act(() => runtime.queryClient.invalidateQueries());

    await screen.findAllByText('Later');
    expect(listRowRenders().length).toBeLessThanOrEqual(60);
  });

  test('typing renders no row', async () => {
    await openThread(createServer(5));
    const renders = await waitForRows(5);

    await enterText('Message', 'a');

    expect(countRendersSince(renders)).toBe(0);
  });

  test('an incoming message renders 2 rows: itself and the read state', async () => {
    const server = createServer(5);
    const { sequence } = storeMessage(server.database, THREAD_ID, { body: 'Anyone?' });
    await openThread(server);
    const renders = await waitForRows(6);

    receiveMessage(server, 'Here');
    Object.assign(server.database.threads[0]?.members?.[1] ?? {}, { read_sequence: sequence });
    sendEvent(server);

    await screen.findByText('Here');
    await screen.findByText(/Read by all/);
    expect(countRendersSince(renders)).toBe(2);
  });
});
