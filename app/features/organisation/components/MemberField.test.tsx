import { screen, waitForElementToBeRemoved } from '@testing-library/react-native';
import { useState } from 'react';

import {
  buildMember,
  createMemoryServer,
  enterText,
  pressButton,
  renderTab,
} from '../../../../tests/support';
import { MemberField, MultiMemberField } from './MemberField';

function Fields() {
  const [ownerId, setOwnerId] = useState<string | null>(null);
  const [guestIds, setGuestIds] = useState<string[]>([]);
  return (
    <>
      <MemberField label="Owner" noneLabel="Nobody" value={ownerId} onChange={setOwnerId} />
      <MultiMemberField label="Guests" value={guestIds} onChange={setGuestIds} />
    </>
  );
}

function renderFields() {
  const server = createMemoryServer();
  server.database.members.push(
    buildMember({ name: 'Ben Kovac' }),
    buildMember({ name: 'Dara Singh' }),
  );
  return renderTab(Fields, {}, { server });
}

test('sends no request until a sheet opens', async () => {
  const { server } = await renderFields();

  expect(server.getRequests('get', '/members')).toEqual([]);
});

test('shows the member chosen from a search', async () => {
  await renderFields();
  await pressButton('Owner, Nobody');
  await screen.findByText('Ben Kovac');

  await enterText('Search people', 'dara');
  await waitForElementToBeRemoved(() => screen.queryByText('Ben Kovac'));
  await pressButton(/Dara Singh/);

  expect(await screen.findByRole('button', { name: 'Owner, Dara Singh' })).toBeOnTheScreen();
});

test('toggles several members', async () => {
  await renderFields();
  await pressButton(/^Guests/);

  for (const name of [/Ana Ortiz/, /Ben Kovac/, /Dara Singh/, /Ben Kovac/]) await pressButton(name);
  await pressButton('Done');

  expect(await screen.findByRole('button', { name: 'Guests, 2 people' })).toBeOnTheScreen();
});
