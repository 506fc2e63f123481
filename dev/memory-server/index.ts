import type { Member } from '../../app/api/schema';
import { createDatabase } from './database';
import { addAttendanceHandlers } from './handlers/attendance';
import { addAuthHandlers } from './handlers/auth';
import { addChatHandlers } from './handlers/chat';
import { addExpenseHandlers } from './handlers/expenses';
import { addFileHandlers } from './handlers/files';
import { addLeaveHandlers } from './handlers/leave';
import { addNotificationHandlers } from './handlers/notifications';
import { addOfficeHandlers } from './handlers/office';
import { addOrganisationHandlers } from './handlers/organisation';
import { addPortalHandlers } from './handlers/portal';
import { addSalesHandlers } from './handlers/sales';
import { addReportHandlers } from './handlers/reports';
import { addSchedulingHandlers } from './handlers/scheduling';
import { addSystemHandlers } from './handlers/system';
import { addTrackingHandlers } from './handlers/tracking';
import { addWorkflowHandlers } from './handlers/workflow';
import { createLiveEndpoint } from './live';
import { createRouter } from './router';

export * from './fixtures';
export { buildThread, storeMessage } from './handlers/chat';
export { HttpError } from './router';
export * from './workflowFixtures';

const DOMAINS = [
  addAttendanceHandlers,
  addAuthHandlers,
  addChatHandlers,
  addExpenseHandlers,
  addFileHandlers,
  addLeaveHandlers,
  addNotificationHandlers,
  addOfficeHandlers,
  addOrganisationHandlers,
  addPortalHandlers,
  addSalesHandlers,
  addReportHandlers,
  addSchedulingHandlers,
  addSystemHandlers,
  addTrackingHandlers,
  addWorkflowHandlers,
];

/**
 * An in-memory server for the main calls. It stores what it receives and applies no business rule,
 * so a test sets up a refusal with `fail`, or any response with `handle`.
 */
export function createMemoryServer(memberOverrides?: Partial<Member>) {
  const router = createRouter();
  const database = createDatabase(memberOverrides);
  DOMAINS.forEach((addHandlers) => addHandlers(router, database));
  return { ...router, database, live: createLiveEndpoint() };
}

export type MemoryServer = ReturnType<typeof createMemoryServer>;
