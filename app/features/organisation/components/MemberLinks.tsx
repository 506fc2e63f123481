import { useNavigation } from '@react-navigation/native';

import type { Member } from '../../../api/schema';
import { ListCard, ListRow } from '../../../components';
import { useMember } from '../../../hooks';

/** Links to a member's attendance, route, leave and shifts. HR gets neither route nor shifts. */
export function MemberLinks({ member }: { member: Member }) {
  const navigation = useNavigation();
  const isAdmin = useMember().role === 'admin';
  const params = { memberId: member.id, memberName: member.name };
  return (
    <ListCard>
      <ListRow
        title="Attendance"
        icon="time-outline"
        tone="green"
        onPress={() => navigation.navigate('Attendance', params)}
      />
      {isAdmin && (member.is_field || !member.active) && (
        <ListRow
          title="Route"
          icon="navigate-outline"
          tone="violet"
          onPress={() => navigation.navigate('Route', params)}
        />
      )}
      <ListRow
        title="Leave"
        icon="sunny-outline"
        tone="violet"
        onPress={() => navigation.navigate('Leave', params)}
      />
      {isAdmin && member.active && (
        <ListRow
          title="Shifts"
          icon="calendar-outline"
          onPress={() => navigation.navigate('Schedule', { memberId: member.id })}
        />
      )}
    </ListCard>
  );
}
