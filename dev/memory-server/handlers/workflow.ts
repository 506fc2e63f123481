import type { Request, RequestInput, RequestState } from '../../../app/api/schema';
import { createId } from '../../../app/utils/createId';
import { deleteRow, findRow, insertRow, type Database } from '../database';
import { buildPage } from '../fixtures';
import type { Router } from '../router';
import {
  buildApprovalFlow,
  buildChainStep,
  buildFormTemplate,
  buildRequest,
  buildRequestDetail,
} from '../workflowFixtures';

const STATES_BY_ACTION = { approve: 'approved', reject: 'rejected', return: 'returned' } as const;

const sumItems = ({ items = [] }: RequestInput) =>
  items.reduce((total, item) => total + item.amount_minor, 0);

/** Forms, flows and requests. Every chain is one manager step, and the first action ends it. */
export function addWorkflowHandlers({ handle }: Router, database: Database) {
  const { formTemplates, approvalFlows, requests } = database;

  function storeRequest(input: RequestInput, state: RequestState): Request {
    const { id = createId(), template_id, data = {}, items = [] } = input;
    const { name, kind, fields } = findRow(formTemplates, template_id);
    const request = buildRequest({
      id,
      template_id,
      kind,
      state,
      template_name: name,
      title: name,
      member_id: database.member.id,
      member_name: database.member.name,
      total_minor: sumItems(input),
      detail: buildRequestDetail({
        fields,
        data,
        items: items.map(({ mileage, ...item }) => ({ ...item, is_duplicate: false })),
        allowed_operations: [state === 'draft' ? 'edit' : 'withdraw'],
      }),
    });
    return Object.assign(insertRow(requests, request), request);
  }

  function closeRequest(id: string, state: RequestState): Request {
    const request = findRow(requests, id);
    const detail = buildRequestDetail({ ...request.detail, allowed_operations: [] });
    return Object.assign(request, { state, detail });
  }

  handle('get', '/form-templates', () => buildPage(formTemplates));
  handle('post', '/form-templates', ({ body }) =>
    insertRow(formTemplates, buildFormTemplate(body)),
  );
  handle('get', '/form-templates/{id}', ({ path }) => findRow(formTemplates, path.id));
  handle('put', '/form-templates/{id}', ({ path, body }) =>
    Object.assign(findRow(formTemplates, path.id), body),
  );
  handle('delete', '/form-templates/{id}', ({ path }) => deleteRow(formTemplates, path.id));

  handle('get', '/approval-flows', () => buildPage(approvalFlows));
  handle('post', '/approval-flows', ({ body }) =>
    insertRow(approvalFlows, buildApprovalFlow(body)),
  );
  handle('put', '/approval-flows/{id}', ({ path, body }) =>
    Object.assign(findRow(approvalFlows, path.id), body),
  );

  handle('get', '/requests', ({ query }) =>
    buildPage(
      requests.filter(({ member_id, kind, state }) => {
        const isMine = member_id === database.member.id;
        const isInView = {
          mine: isMine,
          to_approve: !isMine && state === 'pending',
          done: !isMine && state !== 'pending',
          all_pending: state === 'pending',
        };
        return isInView[query?.view ?? 'mine'] && (query?.kinds?.includes(kind) ?? true);
      }),
    ),
  );
  handle('post', '/request-previews', ({ body }) => ({
    chain: [buildChainStep({ state: 'waiting' })],
    total_minor: sumItems(body),
    duplicate_item_indexes: [],
    fields: {},
  }));
  handle('post', '/requests', ({ body }) => storeRequest(body, 'pending'));
  handle('get', '/requests/{id}', ({ path }) => findRow(requests, path.id));
  handle('put', '/requests/{id}/draft', ({ path, body }) =>
    storeRequest({ ...body, ...path }, 'draft'),
  );
  handle('delete', '/requests/{id}/draft', ({ path }) => deleteRow(requests, path.id));
  handle('post', '/requests/{id}/resubmit', ({ path, body }) =>
    storeRequest({ ...findRow(requests, path.id), ...body }, 'pending'),
  );
  handle('post', '/requests/{id}/actions', ({ path, body }) =>
    closeRequest(path.id, STATES_BY_ACTION[body.action]),
  );
  handle('post', '/requests/{id}/withdraw', ({ path }) => closeRequest(path.id, 'withdrawn'));
  handle('post', '/requests/{id}/cancel', ({ path }) => closeRequest(path.id, 'cancelled'));
  handle('post', '/requests/{id}/reassign', ({ path }) => findRow(requests, path.id));
}
