import type { Request } from '../../api/schema';
import { formatDateRange } from '../../utils/dateRange';
import { formatAge } from '../../utils/format';
import type { KindContext } from './kindDefinition';
import { KINDS } from './kinds';

/** Joins the parts that are present with middle dots. */
export function joinParts(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function summariseCustomFields(request: Request, { money }: KindContext) {
  const { template_name, title, total_minor, start_date, end_date } = request;
  return {
    title: joinParts(template_name, title !== template_name && title),
    subtitle: joinParts(
      total_minor > 0 && money.format(total_minor),
      start_date && end_date && formatDateRange(start_date, end_date),
    ),
  };
}

/** "With Ana Ortiz · step 1 of 2" */
export function describeProgress({ approver_names, step_number, step_count }: Request): string {
  return joinParts(
    approver_names.length > 0 && `With ${approver_names.join(', ')}`,
    step_count > 1 && `step ${step_number} of ${step_count}`,
  );
}

/** The title and subtitle of the row of `request`, for the member with `viewerId`. */
export function describeRequest(request: Request, viewerId: string, context: KindContext) {
  const summarise = KINDS[request.kind].summarise ?? summariseCustomFields;
  const { title, subtitle } = summarise(request, context);
  const age = formatAge(request.waiting_since ?? request.updated_at, Date.now());
  const summary = subtitle || age;

  if (request.member_id !== viewerId) {
    return { title, subtitle: joinParts(request.member_name, summary) };
  }
  if (request.state === 'draft') return { title, subtitle: `Edited ${age}` };
  if (request.state === 'pending') return { title, subtitle: describeProgress(request) || summary };
  return { title, subtitle: request.decision_comment ?? summary };
}

/** "Waiting for 36 min" or "Waiting for 3 days". */
export function describeWait({ waiting_since, updated_at }: Request): string {
  const age = formatAge(waiting_since ?? updated_at, Date.now());
  return age.endsWith(' ago') ? `Waiting for ${age.replace(' ago', '')}` : 'Waiting';
}
