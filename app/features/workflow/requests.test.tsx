import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import {
  buildFormTemplate,
  buildRequest,
  buildRequestDetail,
  createMemoryServer,
  enterText,
  fillForm,
  getCurrentScreenName,
  pressButton,
  pressRadio,
  renderScreen,
  renderTab,
} from '../../../tests/support';
import { RequestsScreen } from './RequestsScreen';
import { workflowScreens } from './routes';

function createServer() {
  const server = createMemoryServer();
  const template = buildFormTemplate({
    name: 'Purchase',
    fields: [
      { key: 'item', label: 'Item', type: 'text', required: true },
      { key: 'cost', label: 'Cost', type: 'money', required: true },
      { key: 'spare_count', label: 'Spares', type: 'number', required: true },
      { key: 'is_urgent', label: 'Urgent', type: 'yes_no', required: true },
      { key: 'note', label: 'Note', type: 'multiline', required: false },
    ],
  });
  server.database.formTemplates.push(template);
  return { server, template };
}

async function openForm() {
  const { server, template } = createServer();
  await renderScreen(workflowScreens, 'RequestForm', {
    server,
    params: { templateId: template.id },
  });
  return server;
}

async function fillPurchase() {
  await fillForm({ Item: ' Cable tester ', Cost: '84,50', Spares: '0' });
  await pressRadio('No');
}

async function openPendingRequest() {
  const server = createMemoryServer();
  const detail = buildRequestDetail({ allowed_operations: ['decide'] });
  const request = buildRequest({ step: 1, revision: 2, detail });
  server.database.requests.push(request);
  await renderScreen(workflowScreens, 'RequestDetail', { server, params: { id: request.id } });
  const getActions = () =>
    server.getRequests('post', '/requests/{id}/actions').map(({ body }) => body);
  return { server, request, getActions };
}

describe('the request form', () => {
  test('says who will approve', async () => {
    await openForm();

    expect(await screen.findByText('Goes to Maya Patel')).toBeOnTheScreen();
  });

  test('submits typed values, counting 0 and "no" as answers', async () => {
    const server = await openForm();
    await fillPurchase();
    await pressButton('Submit');

    expect(await screen.findByText('£84.50')).toBeOnTheScreen();
    expect(server.getRequests('post', '/requests').map(({ body }) => body.data)).toEqual([
      { item: 'Cable tester', cost: 8450, spare_count: 0, is_urgent: false },
    ]);
  });

  test('marks each invalid field and sends nothing', async () => {
    const server = await openForm();
    await fillForm({ Item: '  ', Cost: '4.505', Spares: 'two' });
    await pressButton('Submit');

    expect(await screen.findAllByText('This is required')).toHaveLength(2);
    expect(screen.getByText('Use at most 2 decimal places')).toBeOnTheScreen();
    expect(screen.getByText('Enter a number')).toBeOnTheScreen();
    expect(server.getRequests('post', '/requests')).toEqual([]);
  });

  test('retries after a timeout with the same id and input', async () => {
    const server = await openForm();
    const restore = server.timeOut('post', '/requests');
    await fillPurchase();
    await pressButton('Submit');
    await screen.findByText(/taking too long/);
    restore();
    await pressButton('Submit');

    await waitFor(() => expect(getCurrentScreenName()).toBe('RequestDetail'));
    const [first, second] = server.getRequests('post', '/requests');
    expect(second).toEqual(first);
  });

  test('offers a draft on leaving, which reopens with the text as typed', async () => {
    await renderTab(RequestsScreen, workflowScreens, createServer());
    await pressButton('New');
    await pressButton(/^Purchase/);
    await enterText('Cost', '4.505');
    await pressButton('Back');
    await screen.findByText('Save as a draft?');
    await pressButton('Save draft');
    await screen.findByText('Draft');
    await pressButton(/^Purchase/);

    expect(await screen.findByDisplayValue('4.505')).toBeOnTheScreen();
  });

  test('resubmits a returned request with its stored values', async () => {
    const { server, template } = createServer();
    const data = { item: 'Drill', cost: 8450, spare_count: 1.5, is_urgent: true };
    const detail = buildRequestDetail({ data, allowed_operations: ['edit'] });
    const request = buildRequest({ template_id: template.id, state: 'returned', detail });
    server.database.requests.push(request);
    await renderScreen(workflowScreens, 'RequestDetail', { server, params: { id: request.id } });
    await pressButton('Edit and resubmit');
    await enterText('Note (optional)', 'Quote attached');
    await pressButton('Resubmit');

    await waitFor(() => expect(getCurrentScreenName()).toBe('RequestDetail'));
    expect(request.detail?.data).toEqual({ ...data, note: 'Quote attached' });
  });
});

describe('Request Detail', () => {
  test('approves in one tap, naming the step and revision', async () => {
    const { getActions } = await openPendingRequest();
    await pressButton('Approve');

    expect(await screen.findByText('Approved')).toBeOnTheScreen();
    expect(getActions()).toEqual([{ action: 'approve', step: 1, revision: 2 }]);
  });

  test('rejects only with a comment', async () => {
    const { getActions } = await openPendingRequest();
    await pressButton('Reject');
    await pressButton('Reject request');
    await screen.findByText('Add a comment for Ben Kovac');
    await enterText('Comment', 'Over budget');
    await pressButton('Reject request');

    expect(await screen.findByText('Rejected')).toBeOnTheScreen();
    expect(getActions()).toEqual([
      { action: 'reject', step: 1, revision: 2, comment: 'Over budget' },
    ]);
  });

  test('explains a conflict and shows the new state', async () => {
    const { server, request } = await openPendingRequest();
    await screen.findByText('Pending');
    const message = 'This request is no longer waiting for approval.';
    server.fail('post', '/requests/{id}/actions', 409, { code: 'not_pending', message });
    request.state = 'withdrawn';
    await pressButton('Approve');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
  });

  test('disables approval while offline and sends nothing on reconnecting', async () => {
    const { getActions } = await openPendingRequest();
    await screen.findByText('Pending');
    await act(async () => onlineManager.setOnline(false));
    await pressButton('Approve');
    expect(screen.getByText('Reconnect to act on this request.')).toBeOnTheScreen();
    await act(async () => onlineManager.setOnline(true));

    expect(getActions()).toEqual([]);
  });
});

test('the Requests tab filters by view and kind', async () => {
  const server = createMemoryServer();
  server.database.requests.push(
    buildRequest({ title: 'Parking permit' }),
    buildRequest({ kind: 'expense', title: 'Client visit' }),
  );
  await renderTab(RequestsScreen, workflowScreens, { server });
  await pressRadio(/To approve/);
  await screen.findByText(/Parking permit/);
  await pressRadio('Expenses');

  expect(await screen.findByText(/Client visit/)).toBeOnTheScreen();
  expect(screen.queryByText(/Parking permit/)).toBeNull();
});
