import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import {
  buildRequest,
  buildRequestDetail,
  createMemoryServer,
  enterText,
  pressButton,
  renderScreen,
  renderTab,
} from '../../../tests/support';
import type { Request, RequestOperation } from '../../api/schema';
import { RequestsScreen } from './RequestsScreen';
import { workflowScreens } from './routes';

function createServer(operation: RequestOperation, overrides: Partial<Request> = {}) {
  const server = createMemoryServer();
  const detail = buildRequestDetail({ allowed_operations: [operation] });
  const request = buildRequest({ step: 1, revision: 2, detail, ...overrides });
  server.database.requests.push(request);
  const getActions = () =>
    server.getRequests('post', '/requests/{id}/actions').map(({ body }) => body);
  return { server, request, getActions };
}

async function openRequest(operation: RequestOperation, overrides?: Partial<Request>) {
  const context = createServer(operation, overrides);
  const { server, request } = context;
  await renderScreen(workflowScreens, 'RequestDetail', { server, params: { id: request.id } });
  await screen.findByText('Approval chain');
  return context;
}

test('approving takes two taps from the notification', async () => {
  const { server, request } = createServer('decide');
  const { runtime, services } = await renderTab(RequestsScreen, workflowScreens, { server });
  const stopPush = runtime.push.start();
  const link = { type: 'request', id: request.id } as const;

  await act(async () => services.push.tapNotification({ title: 'To approve', body: '', link }));
  stopPush();
  await pressButton('Approve');

  expect(await screen.findByText('Approved')).toBeOnTheScreen();
});

test('an approval names the step and revision', async () => {
  const { getActions } = await openRequest('decide');

  await pressButton('Approve');

  await screen.findByText('Request approved');
  expect(getActions()).toEqual([{ action: 'approve', step: 1, revision: 2 }]);
});

describe.each([
  { label: 'Reject', action: 'reject', status: 'Rejected' },
  { label: 'Return', action: 'return', status: 'Returned' },
])('$label', ({ label, action, status }) => {
  test('requires a comment', async () => {
    const { getActions } = await openRequest('decide');

    await pressButton(label);
    await pressButton(`${label} request`);

    expect(screen.getByText('Add a comment for Ben Kovac')).toBeOnTheScreen();
    expect(getActions()).toEqual([]);
  });

  test('sends the comment', async () => {
    const { getActions } = await openRequest('decide');

    await pressButton(label);
    await enterText('Comment', 'Over budget');
    await pressButton(`${label} request`);

    expect(await screen.findByText(status)).toBeOnTheScreen();
    expect(getActions()).toEqual([{ action, step: 1, revision: 2, comment: 'Over budget' }]);
  });
});

test('explains a conflict and shows the new state', async () => {
  const { server, request } = await openRequest('decide');
  const message = 'This request is no longer waiting for approval.';
  server.fail('post', '/requests/{id}/actions', 409, { code: 'not_pending', message });
  request.state = 'withdrawn';

  await pressButton('Approve');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
});

test('an approval pressed while offline is not sent on reconnecting', async () => {
  const { getActions } = await openRequest('decide');
  await act(async () => onlineManager.setOnline(false));
  await screen.findByText('Reconnect to act on this request.');

  await pressButton('Approve');
  await act(async () => onlineManager.setOnline(true));

  expect(getActions()).toEqual([]);
});

test('withdraws a request after a confirmation', async () => {
  await openRequest('withdraw');

  await pressButton('Withdraw');
  await screen.findByText('Withdraw this request?');
  await pressButton('Withdraw');

  expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
});

test('sends nothing when the withdrawal is declined', async () => {
  const { server } = await openRequest('withdraw');

  await pressButton('Withdraw');
  await pressButton('Keep request');

  expect(server.getRequests('post', '/requests/{id}/withdraw')).toEqual([]);
});

test.each(['leave', 'overtime'] as const)('cancels approved %s without a comment', async (kind) => {
  await openRequest('cancel', { kind, state: 'approved' });

  await pressButton(`Cancel ${kind}`);
  await screen.findByText(`Cancel this ${kind}?`);
  await pressButton(`Cancel ${kind}`);

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});
