import type { RequestDetail, RequestEvent, RequestEventType } from '../../api/schema';

type Verbs = Record<RequestEventType, string>;

const VERBS: Verbs = {
  submit: 'submitted',
  approve: 'approved',
  reject: 'rejected',
  return: 'returned',
  withdraw: 'withdrew',
  cancel: 'cancelled',
  reassign: 'reassigned',
  comment: 'commented',
};
const OFFER_VERBS: Verbs = { ...VERBS, approve: 'accepted', reject: 'declined' };

/** "Ana Ortiz approved". The colleague in a shift swap accepts or declines. */
export function describeEvent({ id, type, actor }: RequestEvent, { history, swap }: RequestDetail) {
  const firstSubmission = history.find((event) => event.type === 'submit');
  if (type === 'submit' && id !== firstSubmission?.id) return `${actor.name} resubmitted`;
  const verbs = actor.id === swap?.colleague.id ? OFFER_VERBS : VERBS;
  return `${actor.name} ${verbs[type]}`;
}
