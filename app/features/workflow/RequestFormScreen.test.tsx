import { screen, waitFor } from '@testing-library/react-native';

import {
  buildFormTemplate,
  buildPage,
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
import { FIELD_TYPES } from './form/fieldTypes';
import { getEditParams } from './form/storedRequestParams';
import { RequestsScreen } from './RequestsScreen';
import { workflowScreens } from './routes';

// The preview's debounce timer would otherwise fire outside act().
beforeEach(() => jest.useFakeTimers());

function createServer() {
  const server = createMemoryServer();
  const template = buildFormTemplate({
    name: 'Purchase',
    fields: [
      { key: 'item', label: 'Item', type: 'text', required: true },
      { key: 'cost', label: 'Cost', type: 'money', required: true },
      { key: 'spare_count', label: 'Spares', type: 'number', required: true },
      { key: 'is_urgent', label: 'Urgent', type: 'yes_no', required: true },
      { key: 'needed_on', label: 'Deadline', type: 'date', required: false },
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

test('a returned request can be edited after its form is archived', async () => {
  const { server, template } = createServer();
  server.handle('get', '/form-templates', () => buildPage([]));
  const detail = buildRequestDetail({ data: { item: 'Drill' }, allowed_operations: ['edit'] });
  const request = buildRequest({ template_id: template.id, state: 'returned', detail });
  server.database.requests.push(request);

  await renderScreen(workflowScreens, 'RequestForm', { server, params: getEditParams(request) });

  expect(await screen.findByDisplayValue('Drill')).toBeOnTheScreen();
});

test.each([
  ['leave', '/leave/types', {}],
  ['overtime', '/attendance', { month: '2026-11' }],
] as const)('a %s draft requests %s before it has loaded', async (kind, path, query) => {
  const { server, template } = createServer();
  server.hang('get', '/requests/{id}');
  const draft = buildRequest({ template_id: template.id, kind, start_date: '2026-11-30' });

  await renderScreen(workflowScreens, 'RequestForm', { server, params: getEditParams(draft) });

  await waitFor(() => expect(server.getRequests('get', path)).toMatchObject([{ query }]));
});

test('typing in a field renders no other field', async () => {
  const renderNumberInput = jest.spyOn(FIELD_TYPES.number, 'Input');
  await openForm();
  await screen.findByText('Goes to Maya Patel');
  expect(renderNumberInput).toHaveBeenCalled();
  renderNumberInput.mockClear();

  await enterText('Item', 'C');

  expect(renderNumberInput).not.toHaveBeenCalled();
});

test('an optional date can be removed again', async () => {
  await openForm();
  await pressButton(/^Deadline/);
  await pressButton('Done');

  await pressButton('Remove deadline');

  expect(screen.getByRole('button', { name: 'Deadline (optional), Choose' })).toBeOnTheScreen();
});
