import { memo, useState } from 'react';
import { Pressable } from 'react-native';

import { Icon, ListRow, PagedList, type FieldProps } from '../../../components';
import { useMember } from '../../../hooks';
import { useMembers } from '../../organisation/queries';
import { MemberAvatar } from '../../people/components/MemberAvatar';
import { describePosition } from '../../people/describePosition';

/** The caller's colleagues as a searchable list of checkboxes. `value` holds the checked ids. */
export const MemberChecklist = memo(function MemberChecklist({
  value,
  onChange,
}: Pick<FieldProps<string[]>, 'value' | 'onChange'>) {
  const { id: callerId } = useMember();
  const [search, setSearch] = useState('');
  const members = useMembers({ q: search || undefined });

  return (
    <PagedList
      query={{ ...members, data: members.data?.filter(({ id }) => id !== callerId) }}
      search={{ placeholder: 'Search people', onSearch: setSearch }}
      getKey={({ id }) => id}
      renderItem={(member) => {
        const isChecked = value.includes(member.id);
        return (
          <Pressable
            role="checkbox"
            aria-checked={isChecked}
            onPress={() =>
              onChange(isChecked ? value.filter((id) => id !== member.id) : [...value, member.id])
            }
            className="active:opacity-60"
          >
            <ListRow
              title={member.name}
              subtitle={describePosition(member)}
              maxSubtitleLines={1}
              leading={<MemberAvatar member={member} />}
              trailing={
                <Icon
                  name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
                  size={22}
                  color={isChecked ? 'blue' : 'muted'}
                />
              }
            />
          </Pressable>
        );
      }}
      empty={{
        icon: 'people-outline',
        title: 'No colleagues yet',
        message: 'People show here once they have joined.',
      }}
    />
  );
});
