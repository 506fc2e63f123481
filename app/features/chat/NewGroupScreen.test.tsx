import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildMember,
  createMemoryServer,
  enterText,
  pressButton,
  renderScreen,
} from '../../../tests/support';
import { chatScreens } from './routes';

const findCheckbox = () => screen.findByRole('checkbox', { name: /Dara Singh/ });

/** Checks one colleague and continues to the name. */
async function openNameSheet() {
  const server = createMemoryServer();
  server.database.members.push(buildMember({ id: 'dara', name: 'Dara Singh' }), buildMember());
  await renderScreen(chatScreens, 'NewGroup', { server });
  const checkbox = await findCheckbox();
  await act(async () => fireEvent.press(checkbox));
  await pressButton('Continue with 1 person');
  return server;
}

test('a group is created with the checked people', async () => {
  const server = await openNameSheet();

  await enterText('Group name', 'Weekend crew');
  await pressButton('Create group');

  await screen.findByText('No messages yet');
  expect(server.database.threads).toMatchObject([{ title: 'Weekend crew', member_ids: ['dara'] }]);
});

test('typing the name renders no row', async () => {
  await openNameSheet();
  // Each render of a row replaces this object.
  const { accessibilityState } = (await findCheckbox()).props;

  await enterText('Group name', 'W');

  expect((await findCheckbox()).props.accessibilityState).toBe(accessibilityState);
});
