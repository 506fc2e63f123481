import { applyMessages, createHistory, prependPage } from './history';

const buildMessage = (sequence: number, version = sequence) => ({
  id: `message-${sequence}`,
  thread_id: 'thread',
  sequence,
  version,
  sender_id: 'dara',
  sender_name: 'Dara Singh',
  body: 'Hello',
  at: '2027-01-21T09:00:00Z',
  is_deleted: false,
  mention_ids: [],
});

const LATEST = createHistory({
  items: [buildMessage(6), buildMessage(5)],
  next_cursor: '5',
  has_newer: false,
  version: 6,
});
const OLDER_PAGE = {
  items: [buildMessage(4), buildMessage(3)],
  next_cursor: '3',
  has_newer: true,
  version: 6,
};

test('a change before the loaded range adds no row', () => {
  expect(applyMessages(LATEST, [buildMessage(2, 7)])).toEqual(LATEST);
});

test('a late response does not restore a deleted message', () => {
  const deleted = applyMessages(LATEST, [{ ...buildMessage(6, 7), is_deleted: true }]);
  expect(applyMessages(deleted, [buildMessage(6)])).toEqual(deleted);
});

test('an older page precedes the loaded messages', () => {
  const { messages } = prependPage(LATEST, LATEST, OLDER_PAGE);
  expect(messages.map(({ sequence }) => sequence)).toEqual([3, 4, 5, 6]);
});

test('an older page rewinds the changes that arrived during its request', () => {
  expect(prependPage({ ...LATEST, version: 9 }, LATEST, OLDER_PAGE).version).toBe(6);
});
