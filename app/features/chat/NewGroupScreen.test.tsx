import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildMember,
  createMemoryServer,
  enterText,
  pressButton,
  renderScreen,
} from '../../../tests/support';
import { chatScreens } from './routes';

function openForm() {
  const server = createMemoryServer();
  server.database.members.push(buildMember({ id: 'dara', name: 'Dara Singh' }), buildMember());
  return renderScreen(chatScreens, 'NewGroup', { server });
}

const findCheckbox = () => screen.findByRole('checkbox', { name: /Dara Singh/ });

test('a group is created with the checked people', async () => {
  const { server } = await openForm();

  await enterText('Group name', 'Weekend crew');
  const checkbox = await findCheckbox();
  await act(async () => fireEvent.press(checkbox));
  await pressButton('Create group');

  await screen.findByText('No messages yet');
  expect(server.database.threads).toMatchObject([{ title: 'Weekend crew', member_ids: ['dara'] }]);
});

test('typing the name renders no row', async () => {
  await openForm();
  // Each render of a row replaces this object.
  const { accessibilityState } = (await findCheckbox()).props;

  await enterText('Group name', 'W');

  expect((await findCheckbox()).props.accessibilityState).toBe(accessibilityState);
});
