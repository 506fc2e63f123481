import { View } from 'react-native';

import type { Member } from '../../../api/schema';
import { Badge, Card, Text } from '../../../components';
import { ROLES } from '../../../theme';
import { MemberAvatar } from '../../people/components/MemberAvatar';
import { getMembershipStatus } from '../describeMember';

/** A member's photo and name above `subtitle`, with their role or why they cannot sign in. */
export function MemberCard({ member, subtitle }: { member: Member; subtitle: string }) {
  return (
    <Card className="flex-row items-center gap-3">
      <MemberAvatar member={member} size={64} />
      <View className="flex-1">
        <Text variant="title">{member.name}</Text>
        {subtitle !== '' && (
          <Text variant="secondary" selectable>
            {subtitle}
          </Text>
        )}
        <View className="mt-1.5 flex-row">
          <Badge {...(getMembershipStatus(member) ?? ROLES[member.role])} />
        </View>
      </View>
    </Card>
  );
}
