import type { Member, Permission } from '../api/schema';

/** Whether `member` was granted `permission`. An admin has every permission. */
export function hasPermission(member: Member, permission: Permission): boolean {
  return member.role === 'admin' || member.permissions.includes(permission);
}

/** Whether `member` can have a team, which an admin can too. */
export function isManager({ role }: Pick<Member, 'role'>): boolean {
  return role !== 'employee';
}
