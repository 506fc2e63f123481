import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { findRow } from '../../../dev/memory-server/database';
import { enterText, fillForm, pressButton, pressRadio, renderScreen } from '../../../tests/support';
import { salesScreens } from './routes';

const NO_ATTENTION = { approvals: [], tasks: [], mentions: [], follow_ups: [] };

async function createCustomer() {
  const context = await renderScreen(salesScreens, 'CustomerForm');
  await enterText('Name', 'Harbour Mall');
  await pressButton('Add contact');
  await fillForm({
    'Contact name': 'Helen Finch',
    'Phone (optional)': '+44 (0)20 7946 0112',
    'Email (optional)': 'helen@harbour.test',
  });
  await pressButton('Save customer');
  return context;
}

async function createOpportunity() {
  const context = await createCustomer();
  await pressButton('New opportunity');
  await fillForm({ Title: 'Annual maintenance', 'Amount (optional)': '28000' });
  await pressButton('Save opportunity');
  return context;
}

test('a contact is called and emailed in one tap', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await createCustomer();

  await pressButton('Call Helen Finch');
  await pressButton('Email Helen Finch');

  expect(openUrl.mock.calls).toEqual([['tel:+442079460112'], ['mailto:helen@harbour.test']]);
});

test('a contact without a name blocks saving the customer', async () => {
  await renderScreen(salesScreens, 'CustomerForm');
  await enterText('Name', 'Harbour Mall');
  await pressButton('Add contact');

  await pressButton('Save customer');

  expect(await screen.findByText('Enter the contact’s name')).toBeOnTheScreen();
});

test('a logged call shows in the activity log', async () => {
  await createCustomer();

  await pressButton('Log call');
  await enterText('What was said?', 'Wants a quote by Friday');
  await pressButton('Save call');

  expect(await screen.findByText('Wants a quote by Friday')).toBeOnTheScreen();
});

test('a customer asks for the note of a visit that has none', async () => {
  const { server, runtime } = await createCustomer();
  const at = '2027-01-21T09:00:00Z';
  const visit = {
    id: 'visit',
    type: 'customer',
    name: 'Harbour Mall',
    arrived_at: at,
    departed_at: at,
    duration_s: 0,
  } as const;
  server.handle('get', '/attention', () => ({
    ...NO_ATTENTION,
    visits: [{ ...visit, customer_id: server.getRequests('post', '/customers')[0]?.body.id }],
  }));

  await act(() => runtime.queryClient.invalidateQueries());

  expect(await screen.findByText('How did your visit go?')).toBeOnTheScreen();
});

test('an archived customer offers no change', async () => {
  const { server, runtime } = await createCustomer();
  const { items } = await runtime.api.get('/customers');
  server.handle('get', '/customers/{id}', ({ path }) => ({
    ...findRow(items, path.id),
    is_archived: true,
  }));

  await act(() => runtime.queryClient.invalidateQueries());

  await screen.findByText(/This customer is archived/);
  expect(
    screen.queryByRole('button', { name: /^(Edit|Log call|New opportunity|Archive)/ }),
  ).toBeNull();
});

test('losing an opportunity needs a reason', async () => {
  await createOpportunity();
  await pressButton('Mark as lost');
  await screen.findByText('Mark as lost?');

  await pressButton('Mark as lost');
  await screen.findByText('Write a few words first');
  await enterText('Why was it lost?', 'Too expensive');
  await pressButton('Mark as lost');

  expect(await screen.findByText('Lost: Too expensive')).toBeOnTheScreen();
});

test('winning an opportunity offers to create its project', async () => {
  await createOpportunity();

  await pressRadio('Won');

  expect(await screen.findByRole('button', { name: 'Create project' })).toBeOnTheScreen();
});

test('an edit of an opportunity sends only the changed fields', async () => {
  const { server } = await createOpportunity();

  await pressButton('Edit opportunity');
  await enterText('Amount (optional)', '30000');
  await pressButton('Save opportunity');

  await screen.findByText('Opportunity saved');
  expect(server.getRequests('patch', '/opportunities/{id}')[0]?.body).toEqual({
    amount_minor: 3_000_000,
  });
});

test('a customer that is created from a new opportunity becomes its customer', async () => {
  await renderScreen(salesScreens, 'OpportunityForm');

  await pressButton('New customer');
  await enterText('Name', 'Harbour Mall');
  // The opportunity form validates from an effect, which would end after the act() of pressButton.
  fireEvent.press(screen.getByRole('button', { name: 'Save customer' }));
  await screen.findByRole('button', { name: 'Customer, Harbour Mall' });
  await enterText('Title', 'Annual maintenance');
  await pressButton('Save opportunity');

  expect(await screen.findByText('Opportunity created')).toBeOnTheScreen();
});
