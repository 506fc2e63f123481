import { screen } from '@testing-library/react-native';

import {
  buildRequest,
  buildRequestDetail,
  createMemoryServer,
  enterText,
  pressButton,
  renderScreen,
} from '../../../tests/support';
import type { RequestKind, RequestOperation, RequestState } from '../../api/schema';
import { workflowScreens } from './routes';

async function openRequest(
  state: RequestState,
  operation: RequestOperation,
  kind: RequestKind = 'leave',
) {
  const server = createMemoryServer();
  const detail = buildRequestDetail({ allowed_operations: [operation] });
  const request = buildRequest({ kind, state, step: 1, revision: 2, detail });
  server.database.requests.push(request);
  await renderScreen(workflowScreens, 'RequestDetail', { server, params: { id: request.id } });
  return server;
}

test('withdraws a request after a confirmation', async () => {
  await openRequest('pending', 'withdraw');

  await pressButton('Withdraw');
  await screen.findByText('Withdraw this request?');
  await pressButton('Withdraw');

  expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
});

test('sends nothing when the withdrawal is declined', async () => {
  const server = await openRequest('pending', 'withdraw');

  await pressButton('Withdraw');
  await pressButton('Keep request');

  expect(server.getRequests('post', '/requests/{id}/withdraw')).toEqual([]);
});

test('cancels approved leave without a comment', async () => {
  await openRequest('approved', 'cancel');

  await pressButton('Cancel leave');
  await screen.findByText('Cancel this leave?');
  await pressButton('Cancel leave');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('cancels approved overtime in its own words', async () => {
  await openRequest('approved', 'cancel', 'overtime');

  await pressButton('Cancel overtime');
  await screen.findByText('Cancel this overtime?');
  await pressButton('Cancel overtime');

  expect(await screen.findByText('Overtime cancelled')).toBeOnTheScreen();
});

test('returns a request only with a comment', async () => {
  const server = await openRequest('pending', 'decide');

  await pressButton('Return');
  await pressButton('Return request');
  await screen.findByText('Add a comment for Ben Kovac');
  await enterText('Comment', 'Take the week after');
  await pressButton('Return request');

  expect(await screen.findByText('Returned')).toBeOnTheScreen();
  expect(server.getRequests('post', '/requests/{id}/actions').map(({ body }) => body)).toEqual([
    { action: 'return', step: 1, revision: 2, comment: 'Take the week after' },
  ]);
});
