import type { Announcement, Asset, Booking, Document, Resource } from '../../../app/api/schema';
import { createId } from '../../../app/utils/createId';
import { deleteRow, findRow, insertRow, type Database } from '../database';
import { buildPage } from '../fixtures';
import type { Router } from '../router';

/** Announcements, bookings of one room, assets and documents. Lists ignore their filters. */
export function addOfficeHandlers({ handle, serveFile }: Router, { member, members }: Database) {
  const announcements: Announcement[] = [];
  const resources: Resource[] = [
    { id: createId(), name: 'Boardroom', type: 'room', description: '' },
  ];
  const bookings: Booking[] = [];
  const assets: Asset[] = [];
  const documents: Document[] = [];
  const getNow = () => new Date().toISOString();

  handle('get', '/announcements', () => buildPage(announcements));
  handle('get', '/announcements/{id}', ({ path }) => findRow(announcements, path.id));
  handle('post', '/announcements', ({ body }) =>
    insertRow(announcements, {
      id: createId(),
      is_pinned: false,
      ...body,
      at: getNow(),
      author: member,
      is_acknowledged: true,
      can_edit: true,
    }),
  );
  handle('get', '/resources', () => buildPage(resources));
  handle('get', '/bookings', () => buildPage(bookings));
  handle('post', '/bookings', ({ body }) =>
    insertRow(bookings, { id: createId(), ...body, member, can_cancel: true }),
  );
  handle('delete', '/bookings/{id}', ({ path }) => deleteRow(bookings, path.id));
  handle('get', '/assets', () => buildPage(assets));
  handle('get', '/assets/{id}', ({ path }) => findRow(assets, path.id));
  handle('post', '/assets', ({ body }) =>
    insertRow(assets, { id: createId(), tag: '', note: '', ...body }),
  );
  handle('post', '/assets/{id}/issue', ({ path, body }) =>
    Object.assign(findRow(assets, path.id), { holder: findRow(members, body.member_id) }),
  );
  handle('post', '/assets/{id}/return', ({ path }) =>
    Object.assign(findRow(assets, path.id), { holder: undefined }),
  );
  handle('get', '/documents', () => buildPage(documents));
  handle('post', '/documents', ({ body: { id = createId(), title, file_id } }) => {
    const file = {
      id: file_id,
      name: 'policy.pdf',
      content_type: 'application/pdf',
      size_bytes: 1_024,
    };
    return insertRow(documents, { id, title, file, updated_at: getNow() });
  });
  serveFile('/files/{id}', 'policy.pdf', '');
}
