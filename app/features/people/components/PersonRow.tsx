import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Member } from '../../../api/schema';
import { ListRow } from '../../../components';
import { describePosition } from '../describePosition';
import { MemberAvatar } from './MemberAvatar';

interface PersonRowProps {
  member: Member;
  /** Buttons beside the row. They replace its chevron. */
  actions?: ReactNode;
}

/** A member in a list. It opens their profile. */
export function PersonRow({ member, actions }: PersonRowProps) {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <ListRow
          title={member.name}
          subtitle={describePosition(member)}
          maxSubtitleLines={2}
          leading={<MemberAvatar member={member} />}
          trailing={actions === undefined ? undefined : false}
          // `navigate` would replace the profile that lists this row.
          onPress={() => navigation.dispatch(StackActions.push('Person', { id: member.id }))}
        />
      </View>
      {actions ? <View className="-mr-2 flex-row">{actions}</View> : null}
    </View>
  );
}
