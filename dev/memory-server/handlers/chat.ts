import type { Message, operations, Thread } from '../../../app/api/schema';
import { createId } from '../../../app/utils/createId';
import { findRow, insertRow, type Database } from '../database';
import { buildPage, defineBuilder } from '../fixtures';
import type { Router } from '../router';

type MessageQuery = operations['listMessages']['parameters']['query'];

const PAGE_SIZE = 50;

export const buildThread = defineBuilder<Thread>(() => ({
  id: createId(),
  title: 'Harbour Mall crew',
  name: 'Harbour Mall crew',
  is_direct: false,
  member_ids: [],
  owner_id: createId(),
  is_muted: false,
  unread_count: 0,
  has_unread_mention: false,
  version: 0,
  updated_at: '2027-01-21T09:00:00Z',
  members: [],
}));

/** Appends a message with the next sequence and version of its thread, unless its id is stored. */
export function storeMessage(database: Database, threadId: string, overrides: Partial<Message>) {
  const thread = findRow(database.threads, threadId);
  return insertRow(database.messages, {
    id: createId(),
    thread_id: threadId,
    sequence: listMessages(database, threadId).length + 1,
    version: ++thread.version,
    sender_id: database.member.id,
    sender_name: database.member.name,
    body: '',
    at: new Date().toISOString(),
    is_deleted: false,
    mention_ids: [],
    ...overrides,
  });
}

function listMessages({ messages }: Database, threadId: string) {
  return messages.filter(({ thread_id }) => thread_id === threadId);
}

/** The highest sequence on the page that `query` selects. */
function getPageEnd(messages: Message[], query: MessageQuery = {}): number {
  if (query.around_id) return findRow(messages, query.around_id).sequence + PAGE_SIZE / 2;
  if (query.after_sequence !== undefined) return query.after_sequence + PAGE_SIZE;
  return Number(query.cursor ?? Infinity) - 1;
}

/** Threads and their messages. A page's cursor is the sequence of its oldest message. */
export function addChatHandlers({ handle }: Router, database: Database) {
  handle('get', '/threads', () => buildPage(database.threads));
  handle('post', '/threads', ({ body: { id = createId(), title = null, member_ids } }) =>
    insertRow(database.threads, buildThread({ id, title, member_ids, is_direct: !title })),
  );
  handle('get', '/threads/{id}', ({ path }) => findRow(database.threads, path.id));
  handle('put', '/threads/{id}/read', ({ path, body }) => {
    const { members = [] } = findRow(database.threads, path.id);
    findRow(members, database.member.id).read_sequence = body.sequence;
  });
  handle('get', '/threads/{id}/messages', ({ path, query }) => {
    const messages = listMessages(database, path.id);
    const lastSequence = getPageEnd(messages, query);
    const older = messages.filter(({ sequence }) => sequence <= lastSequence);
    const items = older.slice(-PAGE_SIZE).reverse();
    return {
      items,
      next_cursor: older.length > PAGE_SIZE ? String(items.at(-1)?.sequence) : null,
      has_newer: messages.length > older.length,
      version: Math.max(0, ...messages.map(({ version }) => version)),
    };
  });
  handle('get', '/threads/{id}/changes', ({ path, query }) => ({
    items: listMessages(database, path.id)
      .filter(({ version }) => version > query.after_version)
      .sort((first, second) => first.version - second.version),
    has_more: false,
  }));
  handle('post', '/threads/{id}/messages', ({ path, body: { id = createId(), body = '' } }) =>
    storeMessage(database, path.id, { id, body }),
  );
  handle('delete', '/threads/{id}/messages/{message_id}', ({ path }) => {
    const version = ++findRow(database.threads, path.id).version;
    const message = findRow(database.messages, path.message_id);
    Object.assign(message, { version, is_deleted: true, body: '' });
  });
}
