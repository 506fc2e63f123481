import { View } from 'react-native';

import type { Member } from '../../../api/schema';
import { Avatar } from '../../../components';
import { StoredImage } from '../../files/StoredImage';

interface MemberAvatarProps {
  member: Pick<Member, 'name' | 'photo_file_id'>;
  size?: number;
}

/** A member's photo, or their initials when they have none. */
export function MemberAvatar({ member: { name, photo_file_id }, size = 40 }: MemberAvatarProps) {
  if (!photo_file_id) return <Avatar name={name} size={size} />;
  return (
    <View aria-hidden className="overflow-hidden rounded-full bg-raised">
      <StoredImage
        fileId={photo_file_id}
        label={name}
        isThumbnail
        style={{ width: size, height: size }}
      />
    </View>
  );
}
