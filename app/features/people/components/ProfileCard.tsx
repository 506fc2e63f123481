import { Pressable, View } from 'react-native';

import type { Member } from '../../../api/schema';
import { Badge, Card, IconCircle, JoinedText, Skeleton, Text } from '../../../components';
import { getMembershipStatus } from '../../organisation/describeMember';
import { describePosition } from '../describePosition';
import { useContactActions } from '../useContactActions';
import { MemberAvatar } from './MemberAvatar';

/** A colleague's photo, name and position, above the ways to reach them. */
export function ProfileCard({ member }: { member: Member }) {
  const listContactActions = useContactActions();
  const actions = listContactActions(member);
  const status = getMembershipStatus(member);
  return (
    <Card className="items-center gap-1 pt-6">
      <MemberAvatar member={member} size={88} />
      <Text variant="heading" role="heading" className="mt-2 text-center">
        {member.name}
      </Text>
      <JoinedText color="muted" className="self-stretch text-center">
        {describePosition(member)}
      </JoinedText>
      {status && <Badge {...status} />}
      <View className="mt-2 flex-row justify-center gap-4">
        {actions.map(({ label, icon, isDisabled, onPress }) => (
          <Pressable
            key={label}
            role="button"
            aria-label={label}
            disabled={isDisabled}
            onPress={onPress}
            className="min-w-16 items-center gap-1.5 pt-1 active:opacity-60"
          >
            <IconCircle icon={icon} tone={isDisabled ? 'grey' : 'blue'} size={48} />
            <Text variant="badge" weight="medium">
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
    </Card>
  );
}

/** The loading state of a `ProfileCard`. */
export function ProfileCardSkeleton() {
  return (
    <Card className="items-center gap-3 py-6">
      <Skeleton className="h-[88px] w-[88px] rounded-full" />
      <Skeleton className="h-5 w-1/2 rounded-full" />
      <Skeleton className="h-3 w-2/3 rounded-full" />
      <View className="mt-2 flex-row gap-8">
        <Skeleton className="h-12 w-12 rounded-full" />
        <Skeleton className="h-12 w-12 rounded-full" />
        <Skeleton className="h-12 w-12 rounded-full" />
      </View>
    </Card>
  );
}
