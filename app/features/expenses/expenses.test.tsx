import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildFormTemplate,
  buildPage,
  buildRequest,
  buildRequestDetail,
  buildRoute,
  createMemoryServer,
  enterText,
  pressButton,
  pressRadio,
  renderScreen,
} from '../../../tests/support';
import type { ExpenseItemInput, RequestPreview, Route } from '../../api/schema';
import { workflowScreens } from '../workflow/routes';
import * as categoryIcons from './categoryIcons';
import { expensesScreens } from './routes';

// The preview's debounce timer would otherwise fire outside act().
beforeEach(() => jest.useFakeTimers());

const MEALS = { category: 'Meals', amount_minor: 1250, date: '2027-01-20' };
const TRANSPORT = { category: 'Transport', amount_minor: 725, date: '2027-01-20' };
const MILEAGE = {
  session_id: 'session',
  distance_m: 4000,
  recorded_distance_m: 4000,
  unit: 'km' as const,
  rate_minor: 45,
};

function buildClaim(id: string, member_name: string, total_minor: number) {
  return buildRequest({ id, member_name, total_minor, kind: 'expense', state: 'approved' });
}

async function renderClaimForm(
  initialItems: ExpenseItemInput[] = [],
  preview?: Partial<RequestPreview>,
) {
  const server = createMemoryServer({ is_field: true });
  server.database.formTemplates.push(buildFormTemplate({ kind: 'expense' }));
  server.handle('post', '/request-previews', () => ({
    chain: [],
    total_minor: 0,
    duplicate_item_indexes: [],
    fields: {},
    ...preview,
  }));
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
  test('totals the item that is still open', async () => {
    await renderClaimForm([MEALS]);

    await pressButton('Add item');
    await enterText('Amount', '7,25');

    expect(screen.getByText('£19.75')).toBeOnTheScreen();
  });

  test('submits the item that is still open', async () => {
    const { getSubmittedItems } = await renderClaimForm();

    await fillItem('Meals', '12.50');
    await pressButton('Add item');
    await fillItem('Transport', '7,25');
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
        /Possible duplicate/,
      ),
    );
  });

  test('typing in an item renders no other item', async () => {
    // A row calls this function each time it renders.
    const getCategoryIcon = jest.spyOn(categoryIcons, 'getCategoryIcon');
    await renderClaimForm([{ ...MEALS, category: 'Tolls' }]);
    await pressButton('Add item');
    expect(getCategoryIcon).toHaveBeenCalledWith('Tolls');
    getCategoryIcon.mockClear();

    await enterText('Amount', '7');

    expect(getCategoryIcon).not.toHaveBeenCalledWith('Tolls');
  });

  test('offers no recorded route that the claim already holds', async () => {
    const item = { category: 'Mileage', amount_minor: 180, date: '2027-01-20', mileage: MILEAGE };
    const { server } = await renderClaimForm([item, { ...MEALS, category: 'Mileage' }]);
    server.handle('get', '/mileage/quote', () => ({
      items: [{ ...item, is_duplicate: false }],
      customers: [],
    }));

    await pressButton(/£12\.50/);

    expect(await screen.findByText(/^No finished route to claim on 20 Jan/)).toBeOnTheScreen();
  });

  test('offers no 51st item', async () => {
    await renderClaimForm(Array.from({ length: 50 }, () => ({ ...MEALS })));

    expect(await screen.findByText(/holds up to 50 items/)).toBeOnTheScreen();
    expect(screen.queryByText('Add item')).toBeNull();
  });
});

describe('Claimed route', () => {
  async function renderClaim(route?: Route) {
    const server = createMemoryServer();
    const items = ['2027-01-19', '2027-01-20'].map((date) => ({
      category: 'Mileage',
      amount_minor: 180,
      date,
      mileage: MILEAGE,
      is_duplicate: false,
    }));
    const claim = buildRequest({ kind: 'expense', detail: buildRequestDetail({ items, route }) });
    server.database.requests.push(claim);
    server.handle('get', '/route', ({ query }) =>
      buildRoute({ date: query?.date, distance_m: 7000 }),
    );
    await renderScreen(workflowScreens, 'RequestDetail', { server, params: { id: claim.id } });
    await screen.findByText('Items');
    return server;
  }

  test('comes with the claim', async () => {
    const server = await renderClaim(buildRoute({ date: '2027-01-19', distance_m: 4000 }));

    expect(screen.getByText(/^4(\.0)? km recorded/)).toBeOnTheScreen();
    expect(server.getRequests('get', '/route')).toEqual([]);
  });

  test('of another date loads when that date is chosen', async () => {
    const server = await renderClaim(buildRoute({ date: '2027-01-19' }));

    await pressRadio(/20 Jan/);

    expect(await screen.findByText(/^7(\.0)? km recorded/)).toBeOnTheScreen();
    expect(server.getRequests('get', '/route')).toMatchObject([{ query: { date: '2027-01-20' } }]);
  });

  test('is not offered when the claim has none', async () => {
    await renderClaim();

    expect(screen.queryByText('View route')).toBeNull();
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

  test('offers no export while there is nothing to pay', async () => {
    const server = createMemoryServer({ permissions: ['finance'] });
    await renderScreen(expensesScreens, 'ClaimExport', { server, params: { status: 'to_pay' } });

    await screen.findByText(/nothing to export/);

    expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
  });

  test('is not available without the finance permission', async () => {
    await renderScreen(expensesScreens, 'ToPay');

    expect(await screen.findByText('Not available')).toBeOnTheScreen();
  });
});
