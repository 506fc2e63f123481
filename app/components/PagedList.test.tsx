import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { View } from 'react-native';

import {
  buildMember,
  buildPage,
  createMemoryServer,
  enterText,
  pressButton,
  renderTab,
} from '../../tests/support';
import { useApi, usePagedQuery } from '../hooks';
import { ListCell, ListRow, PagedList, Screen } from '.';

const renderRow = jest.fn(({ name }: { name: string }) => <ListRow title={name} />);

function MemberList() {
  const api = useApi();
  const [search, setSearch] = useState('');
  const query = usePagedQuery(['members', search], (page) =>
    api.get('/members', { query: { ...page, q: search } }),
  );
  return (
    <Screen title="Members" isScrollable={false}>
      <PagedList
        query={query}
        search={{ placeholder: 'Search', onSearch: setSearch }}
        getKey={({ id }) => id}
        renderItem={(member) => renderRow(member)}
        empty={{ icon: 'people-outline', title: 'No members', message: 'Invite your team.' }}
      />
    </Screen>
  );
}

const renderList = (server = createMemoryServer()) => renderTab(MemberList, {}, { server });

test('shows a skeleton while loading', async () => {
  const server = createMemoryServer();
  server.hang('get', '/members');

  await renderList(server);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('shows the empty state', async () => {
  const server = createMemoryServer();
  server.database.members = [];

  await renderList(server);

  expect(await screen.findByText('No members')).toBeOnTheScreen();
});

test('tells a search without matches from an empty list', async () => {
  await renderList();

  await enterText('Search', 'zzz');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

test('loads the next page at the end of the list', async () => {
  const server = createMemoryServer();
  server.handle('get', '/members', ({ query }) =>
    query?.cursor
      ? buildPage([buildMember({ name: 'Ben Kovac' })])
      : { items: [buildMember()], next_cursor: 'second' },
  );
  await renderList(server);

  fireEvent(await screen.findByText('Ana Ortiz'), 'endReached');

  expect(await screen.findByText('Ben Kovac')).toBeOnTheScreen();
});

test('mounts at most 60 rows of 500', async () => {
  const server = createMemoryServer();
  const members = Array.from({ length: 500 }, (_, index) =>
    buildMember({ id: `member-${index}`, name: `Member ${index}` }),
  );
  server.handle('get', '/members', () => buildPage(members));

  await renderList(server);

  expect((await screen.findAllByText(/^Member \d/)).length).toBeLessThanOrEqual(60);
});

test('renders no row for a typed character', async () => {
  await renderList();
  await screen.findByText('Ana Ortiz');
  renderRow.mockClear();

  fireEvent.changeText(screen.getByLabelText('Search'), 'a');

  expect(renderRow).not.toHaveBeenCalled();
});

test('ignores a layout event that arrives after its row was removed', async () => {
  await renderList();
  await screen.findByText('Ana Ortiz');
  const { onLayout } = screen.UNSAFE_getAllByType(ListCell)[0]!.findByType(View).props;

  await enterText('Search', 'zzz');
  await screen.findByText('No matches');

  expect(() => onLayout({ nativeEvent: { layout: { width: 100, height: 100 } } })).not.toThrow();
});

test('offers a retry after a timeout', async () => {
  const server = createMemoryServer();
  const restoreRoute = server.timeOut('get', '/members');
  await renderList(server);
  expect(await screen.findByText('This is taking too long')).toBeOnTheScreen();

  restoreRoute();
  await pressButton('Try again');

  expect(await screen.findByText('Ana Ortiz')).toBeOnTheScreen();
});

test('replaces cached rows with "Not available" after a 403', async () => {
  const { server, runtime } = await renderList();
  await screen.findByText('Ana Ortiz');

  server.fail('get', '/members', 403);
  await act(() => runtime.queryClient.invalidateQueries());

  expect(await screen.findByText('Not available')).toBeOnTheScreen();
  expect(screen.queryByText('Ana Ortiz')).not.toBeOnTheScreen();
});

test('keeps its rows under the Offline banner', async () => {
  const { services, runtime } = await renderList();
  await screen.findByText('Ana Ortiz');

  await act(async () => services.network.setOnline(false));
  await act(() => runtime.queryClient.invalidateQueries());

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('Ana Ortiz')).toBeOnTheScreen();
});

test('loads by itself when the network returns', async () => {
  const server = createMemoryServer();
  const restoreRoute = server.fail('get', '/members', 503);
  const { services } = await renderList(server);
  expect(await screen.findByText('No connection')).toBeOnTheScreen();

  restoreRoute();
  await act(async () => services.network.setOnline(true));

  expect(await screen.findByText('Ana Ortiz')).toBeOnTheScreen();
  expect(screen.queryByText('Offline')).not.toBeOnTheScreen();
});
