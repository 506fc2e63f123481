import { matchesSearch } from '../../../app/utils/text';
import { deleteRow, findRow, insertRow, type Database } from '../database';
import { buildPage, buildSite } from '../fixtures';
import type { Router } from '../router';

/** The caller, members and sites. */
export function addOrganisationHandlers({ handle }: Router, database: Database) {
  const { member, organisation } = database;

  handle('get', '/me', () => ({ member, organisation }));
  handle('patch', '/me', ({ body: { shortcut_keys, ...profile } }) => {
    database.shortcutKeys = shortcut_keys ?? database.shortcutKeys;
    return Object.assign(member, profile);
  });
  handle('patch', '/organisation', ({ body }) => Object.assign(organisation, body));
  handle('get', '/members', ({ query }) =>
    buildPage(
      database.members.filter(
        ({ name, active, manager_id, department_id }) =>
          active === (query?.active ?? true) &&
          matchesSearch(name, query?.q ?? '') &&
          (!query?.top_level_only || manager_id === null) &&
          (!query?.manager_id || manager_id === query.manager_id) &&
          (!query?.department_id || department_id === query.department_id),
      ),
    ),
  );
  handle('get', '/members/{id}', ({ path }) => findRow(database.members, path.id));
  handle('patch', '/members/{id}', ({ path, body }) =>
    Object.assign(findRow(database.members, path.id), body),
  );
  handle('get', '/departments', () => buildPage([]));
  handle('get', '/sites', () => buildPage(database.sites));
  handle('post', '/sites', ({ body }) => insertRow(database.sites, buildSite(body)));
  handle('put', '/sites/{id}', ({ path, body }) =>
    Object.assign(findRow(database.sites, path.id), body, path),
  );
  handle('delete', '/sites/{id}', ({ path }) => deleteRow(database.sites, path.id));
}
