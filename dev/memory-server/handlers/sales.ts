import type { Activity, Customer, Opportunity } from '../../../app/api/schema';
import { createId } from '../../../app/utils/createId';
import { findRow, insertRow, type Database } from '../database';
import { buildPage } from '../fixtures';
import type { Router } from '../router';

/** Customers, opportunities and activities. The lists ignore their filters. */
export function addSalesHandlers({ handle }: Router, { member }: Database) {
  const customers: Customer[] = [];
  const opportunities: Opportunity[] = [];
  const activities: Activity[] = [];
  const owner = { owner_id: member.id, owner_name: member.name };

  handle('get', '/customers', () => buildPage(customers));
  handle('post', '/customers', ({ body }) =>
    insertRow(customers, {
      id: createId(),
      address: '',
      can_manage: true,
      is_archived: false,
      ...owner,
      ...body,
    }),
  );
  handle('get', '/customers/{id}', ({ path }) => findRow(customers, path.id));
  handle('get', '/customers/{id}/activities', () => buildPage(activities));
  handle('post', '/customers/{id}/activities', ({ body }) =>
    insertRow(activities, { id: createId(), member, at: new Date().toISOString(), ...body }),
  );

  handle('get', '/pipeline', () => ({ stages: [] }));
  handle('get', '/opportunities', () => buildPage(opportunities));
  handle('get', '/opportunities/{id}/activities', ({ path }) =>
    buildPage(activities.filter(({ opportunity_id }) => opportunity_id === path.id)),
  );
  handle('post', '/opportunities', ({ body }) =>
    insertRow(opportunities, {
      id: createId(),
      customer_name: findRow(customers, body.customer_id).name,
      stage: 'lead',
      expected_close_date: null,
      follow_up_date: null,
      lost_reason: null,
      has_project: false,
      is_archived: false,
      updated_at: new Date().toISOString(),
      ...owner,
      ...body,
    }),
  );
  handle('get', '/opportunities/{id}', ({ path }) => findRow(opportunities, path.id));
  handle('patch', '/opportunities/{id}', ({ path, body }) =>
    Object.assign(findRow(opportunities, path.id), body),
  );
}
