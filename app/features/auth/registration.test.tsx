import { screen, waitFor } from '@testing-library/react-native';

import {
  createMemoryServer,
  enterText,
  fillForm,
  getCurrentScreenName,
  pressButton,
  renderScreen,
} from '../../../tests/support';
import { authScreens } from './routes';

const ACCOUNT = {
  'Full name': 'Ana Ortiz',
  'Work email': 'ana@acme.test',
  Password: 'correct horse',
};

describe('Create an organisation', () => {
  const renderCreate = () =>
    renderScreen(authScreens, 'CreateOrganisation', { shouldSignIn: false });

  test('takes the timezone and the currency from the phone', async () => {
    const { server } = await renderCreate();

    await fillForm({ 'Organisation name': 'Acme Test', ...ACCOUNT });
    await pressButton('Create organisation');

    expect(await screen.findByText('Signed in')).toBeOnTheScreen();
    expect(server.database.organisation).toMatchObject({
      name: 'Acme Test',
      timezone: 'Europe/London',
      currency: 'GBP',
    });
  });

  test('finds a timezone by one of its cities', async () => {
    await renderCreate();

    await pressButton(/^Timezone/);
    await enterText('Search', 'mumbai');
    await pressButton(/Kolkata/);

    expect(screen.getByRole('button', { name: 'Timezone, Kolkata, India' })).toBeOnTheScreen();
  });

  test('shows a 422 under its nested field until that field changes', async () => {
    const { server } = await renderCreate();
    const fields = { 'organisation.name': 'Use another name.' };
    server.fail('post', '/auth/register', 422, { code: 'invalid', message: 'Invalid.', fields });

    await fillForm({ 'Organisation name': 'Acme', ...ACCOUNT });
    await pressButton('Create organisation');
    await enterText('Full name', 'Ana');
    expect(await screen.findByText('Use another name.')).toBeOnTheScreen();

    await enterText('Organisation name', 'Acme Two');
    expect(screen.queryByText('Use another name.')).not.toBeOnTheScreen();
  });

  test('keeps the input when the user declines to discard it', async () => {
    await renderCreate();
    await enterText('Organisation name', 'Acme');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Organisation name')).toHaveDisplayValue('Acme');
  });

  test('leaves once the user discards the input', async () => {
    await renderCreate();
    await enterText('Organisation name', 'Acme');

    await pressButton('Back');
    await pressButton('Discard');

    await waitFor(() => expect(getCurrentScreenName()).toBe('Tabs'));
  });
});

describe('Join', () => {
  const renderJoin = (server = createMemoryServer()) =>
    renderScreen(authScreens, 'Join', {
      server,
      shouldSignIn: false,
      params: { code: 'K7QM4XPD' },
    });

  test('joins with the code of an invite link', async () => {
    const { server } = await renderJoin();

    await fillForm(ACCOUNT);
    await pressButton('Join');

    expect(await screen.findByText('Signed in')).toBeOnTheScreen();
    expect(server.getRequests('post', '/invites/accept')[0]?.body.code).toBe('K7QM4XPD');
  });

  const IMPORTED = { name: 'Fay Field', email: 'fay@acme.test' };

  async function renderImportedJoin() {
    const server = createMemoryServer();
    server.handle('post', '/invites/lookup', () => ({
      organisation_name: 'Acme',
      role: 'employee' as const,
      ...IMPORTED,
    }));
    await renderJoin(server);
    await screen.findByText('Invites Fay Field to join as an employee');
    return server;
  }

  test('an imported member enters only a password', async () => {
    const server = await renderImportedJoin();

    await enterText('Password', 'correct horse');
    await pressButton('Join');

    await screen.findByText('Signed in');
    expect(server.getRequests('post', '/invites/accept')).toMatchObject([{ body: IMPORTED }]);
  });

  test('leaves without asking when only the invite filled the form', async () => {
    await renderImportedJoin();

    await pressButton('Back');

    await waitFor(() => expect(getCurrentScreenName()).toBe('Tabs'));
  });

  test('asks before discarding a typed password', async () => {
    await renderImportedJoin();
    await enterText('Password', 'correct');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('looks up a code once, when it is complete', async () => {
    const { server } = await renderScreen(authScreens, 'Join', { shouldSignIn: false });

    await enterText('Invite code', 'k7qm');
    await fillForm({ 'Invite code': 'k7qm-4xpd', ...ACCOUNT });
    await pressButton('Join');

    await screen.findByText('Signed in');
    expect(server.getRequests('post', '/invites/lookup')).toMatchObject([
      { body: { code: 'K7QM4XPD' } },
    ]);
  });

  test('reports an unknown code before the form is filled in', async () => {
    const server = createMemoryServer();
    const fields = { code: 'This code has expired.' };
    server.fail('post', '/invites/lookup', 422, { code: 'invalid', message: 'Invalid.', fields });

    await renderJoin(server);

    expect(await screen.findByText('This code has expired.')).toBeOnTheScreen();
  });

  test('shows why a code is refused', async () => {
    const { server } = await renderJoin();
    const fields = { code: 'This code has been used.' };
    server.fail('post', '/invites/accept', 422, { code: 'invalid', message: 'Invalid.', fields });

    await fillForm(ACCOUNT);
    await pressButton('Join');

    expect(await screen.findByText('This code has been used.')).toBeOnTheScreen();
  });

  test.each([
    ['1234567', 'Use at least 8 characters'],
    ['é'.repeat(37), 'Use a shorter password'],
  ])('refuses the password %s', async (password, expectedMessage) => {
    await renderJoin();

    await fillForm({ ...ACCOUNT, Password: password });
    await pressButton('Join');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});
