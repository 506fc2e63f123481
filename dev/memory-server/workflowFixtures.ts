import type {
  ApprovalFlow,
  ChainStep,
  FormTemplate,
  Request,
  RequestDetail,
} from '../../app/api/schema';
import { createId } from '../../app/utils/createId';
import { defineBuilder } from './fixtures';

export const buildApprovalFlow = defineBuilder<ApprovalFlow>(() => ({
  id: createId(),
  name: 'Manager approval',
  steps: [{ type: 'manager' }],
  form_names: [],
}));

export const buildFormTemplate = defineBuilder<FormTemplate>(() => ({
  id: createId(),
  name: 'General request',
  kind: 'general',
  flow_id: createId(),
  flow_name: 'Manager approval',
  fields: [],
  archived: false,
}));

export const buildChainStep = defineBuilder<ChainStep>(() => ({
  type: 'manager',
  state: 'current',
  fallback: 'none',
  approvers: [{ id: createId(), name: 'Maya Patel' }],
  approver_count: 1,
}));

export const buildRequestDetail = defineBuilder<RequestDetail>(() => ({
  fields: [],
  data: {},
  labels: {},
  items: [],
  chain: [buildChainStep()],
  history: [],
  allowed_operations: [],
}));

export const buildRequest = defineBuilder<Request>(() => ({
  id: createId(),
  template_id: createId(),
  template_name: 'General request',
  kind: 'general',
  member_id: createId(),
  member_name: 'Ben Kovac',
  title: 'General request',
  state: 'pending',
  step: 0,
  step_number: 1,
  step_count: 1,
  revision: 1,
  total_minor: 0,
  approver_names: ['Maya Patel'],
  submitted_at: '2027-01-21T08:12:00Z',
  updated_at: '2027-01-21T08:12:00Z',
  detail: buildRequestDetail(),
}));
