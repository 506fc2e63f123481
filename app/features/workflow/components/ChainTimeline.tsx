import type { ChainStep, ChainStepState, Request } from '../../../api/schema';
import { Text, Timeline, type IconName, type TimelineItem } from '../../../components';
import { useFormat, useMember } from '../../../hooks';
import { CHAIN_STEP_STATES } from '../../../theme';
import { joinParts } from '../../../utils/text';
import { describeApprovers, FALLBACK_EXPLANATIONS, getStepRole } from '../describeChain';
import { formatWaitTime } from '../describeRequest';

const STEP_ICONS: Record<ChainStepState, IconName> = {
  approved: 'checkmark',
  rejected: 'close',
  returned: 'arrow-undo-outline',
  current: 'hourglass-outline',
  waiting: 'ellipsis-horizontal',
  skipped: 'play-skip-forward-outline',
};

/** The first step of a shift swap is the colleague's answer. */
const OFFER_LABELS: Partial<Record<ChainStepState, string>> = {
  approved: 'Accepted',
  rejected: 'Declined',
};

/** The steps of an approval chain: those of `request`, or of a preview without one. */
export function ChainTimeline({ chain, request }: { chain: ChainStep[]; request?: Request }) {
  const { id: viewerId } = useMember();
  const { formatDateTime } = useFormat();
  const firstActiveIndex = chain.findIndex(({ state }) => state !== 'skipped');

  function describeState({ state, acted_at }: ChainStep, index: number) {
    if (state === 'skipped') return 'Not needed for this request';
    if (!request) return index === firstActiveIndex ? 'Decides first' : 'Decides next';
    const waitTime = state === 'current' && formatWaitTime(request);
    if (waitTime) return `Waiting for ${waitTime}`;
    if (state === 'waiting' && request.state !== 'pending') return 'Not reached';
    const isOffer = index === 0 && request.detail?.swap !== undefined;
    const label = (isOffer && OFFER_LABELS[state]) || CHAIN_STEP_STATES[state].label;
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
      subtitle: describeState(step, index),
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
