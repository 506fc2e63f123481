import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { Activity, ActivityType } from '../../../api/schema';
import {
  Button,
  IconButton,
  IconCircle,
  JoinedText,
  Text,
  type IconName,
} from '../../../components';
import { useFormat, useMember } from '../../../hooks';
import { OPPORTUNITY_STAGES, type Tone } from '../../../theme';
import { formatDuration } from '../../../utils/format';
import { joinParts } from '../../../utils/text';

const ACTIVITY_TYPES: Record<ActivityType, { label: string; icon: IconName; tone: Tone }> = {
  call: { label: 'Call', icon: 'call-outline', tone: 'green' },
  note: { label: 'Note', icon: 'document-text-outline', tone: 'blue' },
  visit: { label: 'Visit', icon: 'location-outline', tone: 'violet' },
  stage_change: { label: 'Stage changed', icon: 'flag-outline', tone: 'amber' },
};

function getTitle({ type, stage, duration_s }: Activity): string {
  if (stage) return `Moved to ${OPPORTUNITY_STAGES[stage].label}`;
  const { label } = ACTIVITY_TYPES[type];
  return joinParts(label, duration_s !== undefined && formatDuration(duration_s / 60));
}

interface ActivityRowProps {
  activity: Activity;
  shouldNameOpportunity: boolean;
  onEditVisitNote: () => void;
}

/** A call, note, visit or stage change. A visit links to its route. */
export function ActivityRow({
  activity,
  shouldNameOpportunity,
  onEditVisitNote,
}: ActivityRowProps) {
  const navigation = useNavigation();
  const { formatDateTime } = useFormat();
  const { type, member, body, at, opportunity_title, work_date } = activity;
  const isOwn = member.id === useMember().id;
  const { icon, tone } = ACTIVITY_TYPES[type];
  const routeParams = { memberId: member.id, memberName: member.name, date: work_date };

  return (
    <View className="flex-row gap-3 py-3">
      <IconCircle icon={icon} tone={tone} />
      <View className="flex-1">
        <Text weight="semibold">{getTitle(activity)}</Text>
        <JoinedText variant="secondary">
          {joinParts(shouldNameOpportunity && opportunity_title, member.name, formatDateTime(at))}
        </JoinedText>
        {body ? (
          <Text selectable className="pt-1">
            {body}
          </Text>
        ) : null}
        {type === 'visit' && isOwn && (
          <Button
            label={body ? 'Edit visit note' : 'Add visit note'}
            variant="text"
            isCompact
            className="-mb-2 -ml-1 self-start"
            onPress={onEditVisitNote}
          />
        )}
      </View>
      {type === 'visit' && (
        <View className="-mx-2">
          <IconButton
            icon="map-outline"
            label="View route"
            variant="plain"
            color="blue"
            onPress={() => navigation.navigate('Route', routeParams)}
          />
        </View>
      )}
    </View>
  );
}
