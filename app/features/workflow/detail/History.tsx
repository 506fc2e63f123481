import type { RequestDetail, RequestEvent, RequestEventType } from '../../../api/schema';
import { Card, SectionHeader, Text, Timeline, type TimelineItem } from '../../../components';
import { useFormat } from '../../../hooks';
import { describeEvent } from '../describeEvent';

const EVENT_STYLES: Record<RequestEventType, Pick<TimelineItem, 'icon' | 'tone'>> = {
  submit: { icon: 'paper-plane-outline', tone: 'blue' },
  approve: { icon: 'checkmark', tone: 'green' },
  reject: { icon: 'close', tone: 'red' },
  return: { icon: 'arrow-undo-outline', tone: 'orange' },
  withdraw: { icon: 'remove-outline', tone: 'grey' },
  cancel: { icon: 'ban-outline', tone: 'grey' },
  reassign: { icon: 'arrow-redo-outline', tone: 'violet' },
  comment: { icon: 'chatbubble-outline', tone: 'blue' },
};

function isShownInChain({ type, comment }: RequestEvent): boolean {
  return !comment && (type === 'submit' || type === 'approve');
}

/** Every action and comment, oldest first. It renders nothing while the chain says it all. */
export function History({ detail }: { detail: RequestDetail }) {
  const { formatDateTime } = useFormat();
  if (detail.history.every(isShownInChain)) return null;

  const items = detail.history.map((event) => ({
    ...EVENT_STYLES[event.type],
    id: event.id,
    title: describeEvent(event, detail),
    subtitle: formatDateTime(event.at),
    detail: event.comment ? (
      <Text selectable className="mt-1">
        {event.comment}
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
