import type { RequestEvent, RequestEventType } from '../../../api/schema';
import { Card, SectionHeader, Text, Timeline, type TimelineItem } from '../../../components';
import { useFormat } from '../../../hooks';

const EVENTS: Record<RequestEventType, Pick<TimelineItem, 'icon' | 'tone'> & { verb: string }> = {
  submit: { verb: 'submitted', icon: 'paper-plane-outline', tone: 'blue' },
  approve: { verb: 'approved', icon: 'checkmark', tone: 'green' },
  reject: { verb: 'rejected', icon: 'close', tone: 'red' },
  return: { verb: 'returned', icon: 'arrow-undo-outline', tone: 'orange' },
  withdraw: { verb: 'withdrew', icon: 'remove-outline', tone: 'grey' },
  cancel: { verb: 'cancelled', icon: 'ban-outline', tone: 'grey' },
  reassign: { verb: 'reassigned', icon: 'swap-horizontal-outline', tone: 'violet' },
  comment: { verb: 'commented', icon: 'chatbubble-outline', tone: 'blue' },
};

function isShownInChain({ type, comment }: RequestEvent): boolean {
  return !comment && (type === 'submit' || type === 'approve');
}

/** Every action and comment, oldest first. It renders nothing while the chain says it all. */
export function History({ events }: { events: RequestEvent[] }) {
  const { formatDateTime } = useFormat();
  if (events.every(isShownInChain)) return null;

  const firstSubmission = events.find(({ type }) => type === 'submit');
  const getVerb = (id: string, type: RequestEventType) =>
    type === 'submit' && id !== firstSubmission?.id ? 'resubmitted' : EVENTS[type].verb;

  const items = events.map(({ id, type, actor, comment, at }) => ({
    ...EVENTS[type],
    id,
    title: `${actor.name} ${getVerb(id, type)}`,
    subtitle: formatDateTime(at),
    detail: comment ? (
      <Text selectable className="mt-1">
        {comment}
      </Text>
    ) : undefined,
  }));
  return (
    <>
      <SectionHeader title="History and comments" />
      <Card>
        <Timeline items={items} />
      </Card>
    </>
  );
}
