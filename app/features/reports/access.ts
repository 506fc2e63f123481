import type { Member, Permission, ReportType } from '../../api/schema';
import { hasPermission } from '../../utils/permissions';

const REPORT_TYPES: ReportType[] = [
  'attendance',
  'leave',
  'field',
  'expenses',
  'tasks',
  'pipeline',
];

const PERMISSIONS: Partial<Record<ReportType, Permission>> = {
  attendance: 'hr',
  leave: 'hr',
  expenses: 'finance',
};

/** Whether `member` gets the report for the whole organisation. */
export function hasOrganisationScope(member: Member, type: ReportType): boolean {
  const permission = PERMISSIONS[type];
  return permission ? hasPermission(member, permission) : member.role === 'admin';
}

/** The reports that `member` may open. A manager has all of them, for their team. */
export function listReportTypes(member: Member): ReportType[] {
  return REPORT_TYPES.filter(
    (type) => member.role === 'manager' || hasOrganisationScope(member, type),
  );
}
