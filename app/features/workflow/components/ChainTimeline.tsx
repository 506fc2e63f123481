import type { ChainStep, ChainStepState, Request } from '../../../api/schema';
import { Text, Timeline, type IconName, type TimelineItem } from '../../../components';
import { useFormat, useMember } from '../../../hooks';
import { CHAIN_STEP_STATES } from '../../../theme';
import { joinParts } from '../../../utils/text';
import { describeApprovers, FALLBACK_EXPLANATIONS, getStepRole } from '../describeChain';
import { describeWait } from '../describeRequest';

const STEP_ICONS: Record<ChainStepState, IconName> = {
  approved: 'checkmark',
  rejected: 'close',
  returned: 'arrow-undo-outline',
  current: 'hourglass-outline',
  waiting: 'ellipsis-horizontal',
  skipped: 'play-skip-forward-outline',
};

/** The steps of an approval chain: those of `request`, or of a preview without one. */
export function ChainTimeline({ chain, request }: { chain: ChainStep[]; request?: Request }) {
  const { id: viewerId } = useMember();
  const { formatDateTime } = useFormat();

  function describeState({ state, acted_at }: ChainStep) {
    const { label } = CHAIN_STEP_STATES[state];
    if (state === 'skipped') return joinParts(label, 'its condition is not met');
    if (!request) return undefined;
    if (state === 'current') return describeWait(request);
    if (state === 'waiting' && request.state !== 'pending') return 'Not reached';
    return joinParts(label, acted_at && formatDateTime(acted_at));
  }

  const items = chain.map((step, index): TimelineItem => {
    const role = getStepRole(step);
    const isSkipped = step.state === 'skipped';
    const explanation = !isSkipped && FALLBACK_EXPLANATIONS[step.fallback];
    return {
      id: String(index),
      icon: STEP_ICONS[step.state],
      tone: CHAIN_STEP_STATES[step.state].tone,
      title: (isSkipped && role) || joinParts(role, describeApprovers(step, role && viewerId)),
      subtitle: describeState(step),
      detail: explanation && <Text variant="secondary">{explanation}</Text>,
    };
  });
  if (request?.submitted_at) {
    items.unshift({
      id: 'submitted',
      icon: 'checkmark',
      tone: 'green',
      title: 'Submitted',
      subtitle: joinParts(request.member_name, formatDateTime(request.submitted_at)),
    });
  }
  return <Timeline items={items} />;
}
