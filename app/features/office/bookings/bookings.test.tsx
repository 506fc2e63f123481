import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildPage,
  createMemoryServer,
  enterText,
  getCurrentScreenName,
  pressButton,
  pressRadio,
  renderScreen,
} from '../../../../tests/support';
import { officeScreens } from '../routes';

/** Opens the form for 07:00 to 08:00 in Tokyo on 1 July 2099, with a title entered. */
async function openForm(server = createMemoryServer()) {
  server.database.organisation.timezone = 'Asia/Tokyo';
  await renderScreen(officeScreens, 'Bookings', { server, params: { date: '2099-07-01' } });
  await pressButton(/^Book 0?7:00/);
  await enterText('What is it for?', 'Review');
  return server;
}

async function pickTime(fieldName: RegExp, time: string) {
  await pressButton(fieldName);
  await enterText('Picker value', time);
  await pressButton('Done');
}

async function submitBooking(server: ReturnType<typeof createMemoryServer>) {
  await pressButton('Book');
  await waitFor(() => expect(getCurrentScreenName()).toBe('Bookings'));
  return server.getRequests('post', '/bookings')[0]?.body;
}

test('books a free slot in the organisation’s timezone', async () => {
  const server = await openForm();

  expect(await submitBooking(server)).toMatchObject({
    starts_at: '2099-06-30T22:00:00.000Z',
    ends_at: '2099-06-30T23:00:00.000Z',
  });
});

test('the timeline shows a new booking', async () => {
  await submitBooking(await openForm());

  expect(await screen.findByRole('button', { name: 'Cancel Review' })).toBeOnTheScreen();
});

test('a duration sets the end', async () => {
  const server = await openForm();

  await pressRadio('30 min');

  expect(await submitBooking(server)).toMatchObject({ ends_at: '2099-06-30T22:30:00.000Z' });
});

test('moving the start keeps the duration, past midnight too', async () => {
  const server = await openForm();

  await pickTime(/^Starts/, '23:30');

  expect(await submitBooking(server)).toMatchObject({
    starts_at: '2099-07-01T14:30:00.000Z',
    ends_at: '2099-07-01T15:30:00.000Z',
  });
});

test('moving the start earlier after a refusal reports no error on the end', async () => {
  const server = await openForm();
  server.fail('post', '/bookings', 409, { code: 'slot_taken', message: 'Already booked.' });
  await pressButton('Book');
  await screen.findByText('Already booked.');

  await pickTime(/^Starts/, '03:00');

  expect(screen.queryByText('End after the start')).not.toBeOnTheScreen();
});

test('an end before the start is reported at once', async () => {
  await openForm();

  await pickTime(/^Ends, /, '06:00');

  expect(screen.getByText('End after the start')).toBeOnTheScreen();
});

test('a booking can end on a later day', async () => {
  const server = await openForm();

  await act(async () =>
    fireEvent(screen.getByLabelText('Ends on a later day'), 'valueChange', true),
  );

  expect(await submitBooking(server)).toMatchObject({ ends_at: '2099-07-01T23:00:00.000Z' });
});

test('names the booking that the chosen times overlap', async () => {
  const server = createMemoryServer();
  server.handle('get', '/resources', () =>
    buildPage([{ id: 'room', name: 'Boardroom', type: 'room', description: '' }]),
  );
  server.handle('get', '/bookings', () =>
    buildPage([
      {
        id: 'interview',
        resource_id: 'room',
        title: 'Interview',
        member: { id: 'ben', name: 'Ben Kovac' },
        can_cancel: false,
        starts_at: '2099-06-30T23:00:00Z',
        ends_at: '2099-07-01T00:00:00Z',
      },
    ]),
  );
  await openForm(server);

  await pressRadio('2 h');

  expect(await screen.findByText(/^Ben Kovac has it for Interview/)).toBeOnTheScreen();
});

test('a taken slot shows the reason and keeps the form', async () => {
  const server = await openForm();
  server.fail('post', '/bookings', 409, { code: 'slot_taken', message: 'Already booked.' });

  await pressButton('Book');

  expect(await screen.findByText('Already booked.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Review')).toBeOnTheScreen();
});
