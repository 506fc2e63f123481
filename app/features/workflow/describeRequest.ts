import type { Request } from '../../api/schema';
import { CLAIM_STATUSES, REQUEST_STATES, type StatusStyle } from '../../theme';
import { formatDateRange } from '../../utils/dateRange';
import { formatAge } from '../../utils/format';
import { joinParts } from '../../utils/text';
import { KINDS } from './kinds';

function summariseCustomFields({ template_name, title, start_date, end_date }: Request) {
  const dates = start_date && end_date && formatDateRange(start_date, end_date);
  return { title, subtitle: dates || (title === template_name ? undefined : template_name) };
}

/** The badge of `request`. A paid claim stays approved, and shows as paid. */
export function getRequestStatus({ state, paid_on }: Request): StatusStyle {
  return paid_on ? CLAIM_STATUSES.paid : REQUEST_STATES[state];
}

/** "With Ana Ortiz · step 1 of 2" */
function describeProgress({ approver_names, step_number, step_count }: Request): string {
  return joinParts(
    approver_names.length > 0 && `With ${approver_names.join(', ')}`,
    step_count > 1 && `step ${step_number} of ${step_count}`,
  );
}

/** The title and subtitle of the row of `request`, for the member with `viewerId`. */
export function describeRequest(request: Request, viewerId: string) {
  const summarise = KINDS[request.kind].summarise ?? summariseCustomFields;
  const { title, subtitle } = summarise(request);
  const age = formatAge(request.waiting_since ?? request.updated_at, Date.now());
  const summary = subtitle || age;

  if (request.member_id !== viewerId) {
    return { title, subtitle: joinParts(request.member_name, summary) };
  }
  if (request.state === 'draft') return { title, subtitle: `Edited ${age}` };
  if (request.state === 'pending') {
    const dates = request.start_date && subtitle;
    return { title, subtitle: joinParts(dates, describeProgress(request)) || summary };
  }
  return { title, subtitle: request.decision_comment ? `“${request.decision_comment}”` : summary };
}

/** "36 min" or "3 days" at the current step. Undefined during the first minute. */
export function formatWaitTime({ waiting_since, updated_at }: Request): string | undefined {
  const age = formatAge(waiting_since ?? updated_at, Date.now());
  return age.endsWith(' ago') ? age.replace(' ago', '') : undefined;
}
