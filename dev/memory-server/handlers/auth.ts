import { createId } from '../../../app/utils/createId';
import { deleteRow, insertRow, type Database } from '../database';
import { buildInvite, buildPage } from '../fixtures';
import type { Router } from '../router';

/** Any credentials sign in as `database.member`. */
export function addAuthHandlers({ handle }: Router, database: Database) {
  const { member, organisation } = database;
  const createSession = () => ({ token: createId(), member, organisation });

  handle('post', '/auth/login', createSession);
  handle('post', '/auth/register', ({ body }) => {
    Object.assign(member, { name: body.name, email: body.email, role: 'admin' });
    Object.assign(organisation, body.organisation);
    return createSession();
  });
  handle('post', '/invites/lookup', () => ({
    organisation_name: organisation.name,
    role: member.role,
  }));
  handle('post', '/invites/accept', ({ body }) => {
    Object.assign(member, { name: body.name, email: body.email });
    return createSession();
  });
  handle('post', '/auth/logout', () => {});
  handle('put', '/auth/password', () => {});
  handle('post', '/auth/password-reset', () => {});
  handle('post', '/auth/password-reset/confirm', createSession);
  handle('get', '/invites', () => buildPage(database.invites));
  handle('post', '/invites', ({ body }) => insertRow(database.invites, buildInvite(body)));
  handle('delete', '/invites/{id}', ({ path }) => deleteRow(database.invites, path.id));
}
