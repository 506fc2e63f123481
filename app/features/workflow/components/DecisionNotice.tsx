import type { Request } from '../../../api/schema';
import { Notice } from '../../../components';

/** Who returned or rejected `request`, and why. It renders nothing in any other state. */
export function DecisionNotice({ request: { state, detail } }: { request: Request }) {
  if (state !== 'returned' && state !== 'rejected') return null;
  const decision = detail?.history
    .filter(({ type }) => type === 'return' || type === 'reject')
    .at(-1);
  if (!decision?.comment) return null;
  return (
    <Notice
      tone={state === 'returned' ? 'orange' : 'red'}
      icon="chatbubble-outline"
      message={`${decision.actor.name} ${state} this: “${decision.comment}”`}
    />
  );
}
