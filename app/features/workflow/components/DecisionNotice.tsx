import type { Request } from '../../../api/schema';
import { Notice } from '../../../components';
import { describeEvent } from '../describeEvent';

/** Who returned or rejected `request`, and why. It renders nothing in any other state. */
export function DecisionNotice({ request: { state, detail } }: { request: Request }) {
  if (!detail || (state !== 'returned' && state !== 'rejected')) return null;
  const decision = detail.history
    .filter(({ type }) => type === 'return' || type === 'reject')
    .at(-1);
  if (!decision?.comment) return null;
  return (
    <Notice
      tone={state === 'returned' ? 'orange' : 'red'}
      icon="chatbubble-outline"
      message={`${describeEvent(decision, detail)} this: “${decision.comment}”`}
    />
  );
}
