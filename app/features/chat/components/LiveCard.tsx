import { View } from 'react-native';

import type { Card, CardType } from '../../../api/schema';
import { Badge, IconCircle, Text, type IconName } from '../../../components';
import { useMoney } from '../../../hooks';
import {
  OPPORTUNITY_STAGES,
  REQUEST_STATES,
  TASK_STATES,
  type StatusStyle,
  type Tone,
} from '../../../theme';
import { joinParts } from '../../../utils/text';
import { CARD_LABELS } from '../describeMessage';

const CARD_ICONS: Record<CardType, { icon: IconName; tone: Tone }> = {
  request: { icon: 'document-text-outline', tone: 'blue' },
  task: { icon: 'checkbox-outline', tone: 'violet' },
  opportunity: { icon: 'trending-up-outline', tone: 'green' },
};

const LOCK_ICON = { icon: 'lock-closed-outline', tone: 'grey' } as const;

/** The current status of a card's record. An unavailable card has none. */
export function getCardStatus({ request_state, task_state, stage }: Card): StatusStyle | undefined {
  if (request_state) return REQUEST_STATES[request_state];
  if (task_state) return TASK_STATES[task_state];
  return stage && OPPORTUNITY_STAGES[stage];
}

/** A shared record with its current status, or a lock for a member who may not open it. */
export function LiveCard({ card }: { card: Card }) {
  const money = useMoney();
  const status = getCardStatus(card);
  const details = joinParts(
    card.subtitle,
    card.amount_minor ? money.formatShort(card.amount_minor) : null,
  );

  return (
    <View className="gap-1 rounded-control border border-border p-2.5">
      <View className="flex-row flex-wrap items-center gap-2">
        <IconCircle {...(card.is_available ? CARD_ICONS[card.type] : LOCK_ICON)} size={28} />
        <Text variant="secondary" weight="medium" className="grow">
          {CARD_LABELS[card.type]}
        </Text>
        {status && <Badge {...status} />}
      </View>
      <Text weight="semibold" numberOfLines={3}>
        {card.is_available ? card.title : 'Not available'}
      </Text>
      {details ? (
        <Text variant="secondary" numberOfLines={2}>
          {details}
        </Text>
      ) : null}
    </View>
  );
}
