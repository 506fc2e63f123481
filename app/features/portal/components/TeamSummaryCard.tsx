import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import type { TeamSummary } from '../../../api/schema';
import { Icon, Notice, Text, TotalTiles } from '../../../components';
import { ATTENDANCE_STATUSES, PRESENCES } from '../../../theme';
import { formatCount } from '../../../utils/format';

function describeTeamLeave({ leave_count, leave_names }: TeamSummary): string {
  const otherCount = leave_count - leave_names.length;
  const others = otherCount > 0 ? ` and ${formatCount(otherCount, 'other')}` : '';
  return `On leave: ${leave_names.join(', ')}${others}`;
}

/** Today's counts for a manager. It opens the team's attendance. */
export function TeamSummaryCard({ team }: { team: TeamSummary }) {
  const navigation = useNavigation();
  const totals = [
    { ...PRESENCES.in, count: team.in_count },
    { ...ATTENDANCE_STATUSES.late, count: team.late_count },
    { ...PRESENCES.absent, label: 'Not in', count: team.absent_count },
  ];

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('TeamAttendance')}
      className="gap-3 rounded-card bg-surface p-4 active:opacity-70"
    >
      <View className="flex-row items-center gap-1">
        <Text variant="section" className="flex-1">
          Your team today
        </Text>
        <Text variant="secondary">{formatCount(team.member_count, 'member')}</Text>
        <Icon name="chevron-forward" size={18} color="muted" />
      </View>
      <TotalTiles totals={totals} />
      {team.leave_count > 0 && (
        <Notice tone="violet" icon="sunny-outline" message={describeTeamLeave(team)} />
      )}
    </Pressable>
  );
}
