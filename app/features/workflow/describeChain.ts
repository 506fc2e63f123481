import type { ApproverFallback, ChainStep, FlowStep, Permission, Role } from '../../api/schema';
import { formatCount } from '../../utils/format';

const MAX_NAMED_APPROVERS = 2;

/** The groups that a role step can name. */
export const STEP_ROLES: { value: Role | Permission; label: string }[] = [
  { value: 'admin', label: 'Admins' },
  { value: 'hr', label: 'HR' },
  { value: 'finance', label: 'Finance' },
  { value: 'manager', label: 'All managers' },
  { value: 'employee', label: 'All employees' },
];

export const FALLBACK_EXPLANATIONS: Record<ApproverFallback, string | undefined> = {
  none: undefined,
  admins: 'Nobody else can approve this step, so it goes to the admins.',
  sole_admin: 'The only admin approves their own request.',
  manager: 'No other step applies, so it goes to the manager.',
  reassigned: 'Reassigned by an admin.',
};

/** "Manager" or "Finance". Undefined for a step that names a member. */
export function getStepRole({ type, ref }: Pick<FlowStep, 'type' | 'ref'>): string | undefined {
  return type === 'manager' ? 'Manager' : STEP_ROLES.find(({ value }) => value === ref)?.label;
}

/** "Ana Ortiz or you", or "Ana Ortiz or 4 others". */
export function describeApprovers({ approvers, approver_count }: ChainStep, viewerId?: string) {
  const names = approvers.map(({ id, name }) => (id === viewerId ? 'you' : name));
  if (approver_count <= MAX_NAMED_APPROVERS) return names.join(' or ');
  const firstName = approvers.some(({ id }) => id === viewerId) ? 'you' : names[0];
  return `${firstName} or ${formatCount(approver_count - 1, 'other')}`;
}

/** "Goes to Ana Ortiz, then Finance" */
export function describeChain(chain: ChainStep[], viewerId: string): string {
  const targets = chain
    .filter(({ state }) => state !== 'skipped')
    .map((step) =>
      step.type === 'role' && step.fallback === 'none'
        ? getStepRole(step)
        : describeApprovers(step, viewerId),
    );
  return `Goes to ${targets.join(', then ')}`;
}
