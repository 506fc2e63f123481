import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildPage,
  createMemoryServer,
  enterText,
  pressButton,
  renderScreen,
} from '../../../tests/support';
import type { ExpenseItemInput, Request, RequestPreview } from '../../api/schema';
import { workflowScreens } from '../workflow/routes';
import { expensesScreens } from './routes';

const MEALS = { category: 'Meals', amount_minor: 1250, date: '2027-01-20' };
const TRANSPORT = { category: 'Transport', amount_minor: 725, date: '2027-01-20' };

function buildClaim(id: string, member_name: string, total_minor: number): Request {
  return {
    id,
    member_name,
    total_minor,
    member_id: id,
    template_id: 'claim',
    template_name: 'Expense claim',
    kind: 'expense',
    title: 'Client visit',
    state: 'approved',
    step: 0,
    step_number: 1,
    step_count: 1,
    revision: 1,
    approver_names: [],
    updated_at: '2027-01-21T09:00:00Z',
  };
}

async function renderClaimForm(
  initialItems: ExpenseItemInput[] = [],
  preview?: Partial<RequestPreview>,
) {
  const server = createMemoryServer();
  server.handle('get', '/form-templates', () =>
    buildPage([
      {
        id: 'claim',
        name: 'Expense claim',
        kind: 'expense',
        flow_id: 'flow',
        flow_name: 'Manager',
        fields: [],
        archived: false,
      },
    ]),
  );
  server.handle('post', '/request-previews', () => ({
    chain: [],
    total_minor: 0,
    duplicate_item_indexes: [],
    fields: {},
    ...preview,
  }));
  server.handle('post', '/requests', () => buildClaim('1', 'Ana Ortiz', 0));
  server.hang('get', '/requests/{id}');
  await renderScreen(workflowScreens, 'RequestForm', {
    server,
    params: { kind: 'expense', initialItems },
  });
  const getSubmittedItems = () =>
    server.getRequests('post', '/requests').map(({ body }) => body.items);
  return { server, getSubmittedItems };
}

async function fillItem(category: string, amount: string) {
  await pressButton(/^Category/);
  await pressButton(category);
  await enterText('Amount', amount);
}

describe('New claim', () => {
  test('totals and submits the item that is still open', async () => {
    const { getSubmittedItems } = await renderClaimForm();

    await fillItem('Meals', '12.50');
    await pressButton('Add item');
    await fillItem('Transport', '7,25');
    expect(screen.getByText('£19.75')).toBeOnTheScreen();
    await pressButton('Submit claim');

    await waitFor(() =>
      expect(getSubmittedItems()).toMatchObject([[{ amount_minor: 1250 }, { amount_minor: 725 }]]),
    );
  });

  test('does not submit while an item holds only an invalid amount', async () => {
    const { getSubmittedItems } = await renderClaimForm([MEALS]);

    await pressButton('Add item');
    await enterText('Amount', '4.505');
    await pressButton('Submit claim');

    expect(await screen.findByText('Use at most 2 decimal places')).toBeOnTheScreen();
    expect(getSubmittedItems()).toEqual([]);
  });

  test('omits an added item that was left blank', async () => {
    const { getSubmittedItems } = await renderClaimForm([MEALS]);

    await pressButton('Add item');
    await pressButton('Submit claim');

    await waitFor(() => expect(getSubmittedItems()).toEqual([[MEALS]]));
  });

  test('shows a server error on its item until the items change', async () => {
    const { server } = await renderClaimForm([MEALS, TRANSPORT]);
    const fields = { 'items.1.amount_minor': 'Too much.' };
    server.fail('post', '/requests', 422, { code: 'invalid', message: 'Invalid', fields });

    await pressButton('Submit claim');
    await waitFor(() =>
      expect(screen.getByRole('button', { name: /Transport/ })).toHaveTextContent(/Too much/),
    );
    await pressButton(/Transport/);
    await enterText('Amount', '5');
    await pressButton('Done');

    expect(screen.getByRole('button', { name: /Transport/ })).not.toHaveTextContent(/Too much/);
  });

  test('points out a duplicate on its item', async () => {
    await renderClaimForm([MEALS, TRANSPORT], { duplicate_item_indexes: [1] });

    await waitFor(() =>
      expect(screen.getByRole('button', { name: /Transport/ })).toHaveTextContent(
        /Same date, category and amount/,
      ),
    );
  });

  test('offers no 51st item', async () => {
    await renderClaimForm(Array.from({ length: 50 }, () => ({ ...MEALS })));

    expect(await screen.findByText(/holds up to 50 items/)).toBeOnTheScreen();
    expect(screen.queryByText('Add item')).toBeNull();
  });
});

describe('Payments', () => {
  test('records one payment for the selected claims', async () => {
    const server = createMemoryServer({ permissions: ['finance'] });
    server.handle('get', '/claims', () =>
      buildPage([buildClaim('1', 'Ben Kovac', 1000), buildClaim('2', 'Chen Wu', 2500)]),
    );
    await renderScreen(expensesScreens, 'ToPay', { server });

    const checkbox = await screen.findByRole('checkbox', { name: /Chen Wu/ });
    await act(async () => fireEvent.press(checkbox));
    await pressButton('Mark as paid');
    await enterText('Reference', 'BACS 1');
    await pressButton('Record payment');

    await waitFor(() =>
      expect(server.getRequests('post', '/claims/payments')).toMatchObject([
        { body: { request_ids: ['2'], reference: 'BACS 1' } },
      ]),
    );
  });

  test('is not available without the finance permission', async () => {
    await renderScreen(expensesScreens, 'ToPay');

    expect(await screen.findByText('Not available')).toBeOnTheScreen();
  });
});
