import { addPage, applyMessages, createHistory } from './history';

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

/** The page from `newest` down to `oldest` of a thread with 6 messages. */
const buildPage = (newest: number, oldest: number) => ({
  items: [buildMessage(newest), buildMessage(oldest)],
  next_cursor: String(oldest),
  has_newer: newest < 6,
  version: 6,
});

const LATEST_PAGE = buildPage(6, 5);
const OLDER_PAGE = buildPage(4, 3);
const LATEST = createHistory(LATEST_PAGE);
const OLDER = createHistory(OLDER_PAGE);

test('a change before the loaded range adds no row', () => {
  expect(applyMessages(LATEST, [buildMessage(2, 7)])).toEqual(LATEST);
});

test('a change after the loaded range adds no row', () => {
  expect(applyMessages(OLDER, [buildMessage(7)])).toEqual(OLDER);
});

test('a late response does not restore a deleted message', () => {
  const deleted = applyMessages(LATEST, [{ ...buildMessage(6, 7), is_deleted: true }]);
  expect(applyMessages(deleted, [buildMessage(6)])).toEqual(deleted);
});

test('an older page precedes the loaded messages', () => {
  const { messages } = addPage(LATEST, 'older', OLDER_PAGE);
  expect(messages.map(({ sequence }) => sequence)).toEqual([3, 4, 5, 6]);
});

test('the last newer page reaches the latest message', () => {
  expect(addPage(OLDER, 'newer', LATEST_PAGE)).toMatchObject({ olderCursor: '3', hasNewer: false });
});

test('a page rewinds the changes that arrived during its request', () => {
  expect(addPage({ ...LATEST, version: 9 }, 'older', OLDER_PAGE).version).toBe(6);
});
