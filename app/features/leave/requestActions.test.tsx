import { screen } from '@testing-library/react-native';

import {
  buildRequest,
  buildRequestDetail,
  createMemoryServer,
  enterText,
  pressButton,
  renderScreen,
} from '../../../tests/support';
import type { RequestOperation, RequestState } from '../../api/schema';
import { workflowScreens } from '../workflow/routes';

async function openLeaveRequest(state: RequestState, operation: RequestOperation) {
  const server = createMemoryServer();
  const detail = buildRequestDetail({ allowed_operations: [operation] });
  const request = buildRequest({ kind: 'leave', state, step: 1, revision: 2, detail });
  server.database.requests.push(request);
  await renderScreen(workflowScreens, 'RequestDetail', { server, params: { id: request.id } });
  return server;
}

test('withdraws a request after a confirmation', async () => {
  await openLeaveRequest('pending', 'withdraw');

  await pressButton('Withdraw');
  await screen.findByText('Withdraw this request?');
  await pressButton('Withdraw');

  expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
});

test('sends nothing when the withdrawal is declined', async () => {
  const server = await openLeaveRequest('pending', 'withdraw');

  await pressButton('Withdraw');
  await pressButton('Keep request');

  expect(server.getRequests('post', '/requests/{id}/withdraw')).toEqual([]);
});

test('cancels approved leave without a comment', async () => {
  await openLeaveRequest('approved', 'cancel');

  await pressButton('Cancel leave');
  await screen.findByText('Cancel this leave?');
  await pressButton('Cancel leave');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('returns a request only with a comment', async () => {
  const server = await openLeaveRequest('pending', 'decide');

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
