import type {
  ApprovalFlow,
  ClockRecord,
  FormTemplate,
  Invite,
  Member,
  Message,
  Notification,
  Request,
  RoutePoint,
  Shift,
  ShiftTemplate,
  Site,
  Thread,
} from '../../app/api/schema';
import { createZonedFormat } from '../../app/utils/dates';
import { buildMember, buildOrganisation, buildRule } from './fixtures';
import { HttpError } from './router';

interface Tables {
  members: Member[];
  invites: Invite[];
  sites: Site[];
  formTemplates: FormTemplate[];
  approvalFlows: ApprovalFlow[];
  requests: Request[];
  shiftTemplates: ShiftTemplate[];
  shifts: Shift[];
  clockRecords: ClockRecord[];
  trackPoints: RoutePoint[];
  notifications: Notification[];
  threads: Thread[];
  messages: Message[];
  shortcutKeys: string[];
}

/** The records of one organisation. `member` is the caller of every request. */
export function createDatabase(memberOverrides?: Partial<Member>) {
  const member = buildMember(memberOverrides);
  const tables: Tables = {
    members: [member],
    invites: [],
    sites: [],
    formTemplates: [],
    approvalFlows: [],
    requests: [],
    shiftTemplates: [],
    shifts: [],
    clockRecords: [],
    trackPoints: [],
    notifications: [],
    threads: [],
    messages: [],
    shortcutKeys: [],
  };
  return { ...tables, member, organisation: buildOrganisation(), rule: buildRule() };
}

export type Database = ReturnType<typeof createDatabase>;

/** The row with `id`. Answers 404 when there is none. */
export function findRow<Row extends { id: string }>(rows: Row[], id: string): Row {
  const row = rows.find((candidate) => candidate.id === id);
  if (!row) throw new HttpError(404);
  return row;
}

/** Appends `row` unless its id is stored, and returns the stored row. */
export function insertRow<Row extends { id: string }>(rows: Row[], row: Row): Row {
  if (!rows.some(({ id }) => id === row.id)) rows.push(row);
  return findRow(rows, row.id);
}

/** Removes the row with `id`. Answers 404 when there is none. */
export function deleteRow<Row extends { id: string }>(rows: Row[], id: string): void {
  rows.splice(rows.indexOf(findRow(rows, id)), 1);
}

/** Today's date in the organisation's timezone. */
export function getToday({ organisation }: Database): string {
  return createZonedFormat(organisation.timezone).getToday();
}
