import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { View } from 'react-native';

import type { Member } from '../../../api/schema';
import { Button, Icon, ListRow, PagedList, Sheet, useBottomInset } from '../../../components';
import { MemberAvatar } from '../../people/components/MemberAvatar';
import { describePosition } from '../../people/describePosition';
import { useMembers, type MemberFilter } from '../queries';

/** Which members a picker offers. */
export interface MemberSource {
  filter?: Omit<MemberFilter, 'q'>;
  excludedIds?: string[];
}

interface MemberOptionsProps extends MemberSource {
  selectedIds: string[];
  onSelect: (member: Member) => void;
  /** A first row that selects nobody, for example "No manager". */
  clearOption?: { label: string; onPress: () => void };
}

interface MemberSheetProps extends MemberOptionsProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Adds a Done button, for a sheet that stays open after each selection. */
  isMultiple?: boolean;
}

function SelectionMark({ isSelected }: { isSelected: boolean }) {
  if (!isSelected) return <Icon name="ellipse-outline" size={22} color="muted" />;
  return (
    <View accessible role="img" aria-label="Selected">
      <Icon name="checkmark-circle" size={22} color="blue" />
    </View>
  );
}

function MemberOptions({
  filter,
  excludedIds = [],
  selectedIds,
  onSelect,
  clearOption,
}: MemberOptionsProps) {
  const [search, setSearch] = useState('');
  const members = useMembers({ ...filter, q: search || undefined });
  const sheetScrollable = useBottomSheetScrollableCreator();

  return (
    <PagedList
      query={{ ...members, data: members.data?.filter(({ id }) => !excludedIds.includes(id)) }}
      search={{ placeholder: 'Search people', onSearch: setSearch }}
      sheetScrollable={sheetScrollable}
      header={
        clearOption &&
        search === '' && (
          <View className="-mb-3 border-b border-border">
            <ListRow
              title={clearOption.label}
              icon="remove-outline"
              tone="grey"
              trailing={<SelectionMark isSelected={selectedIds.length === 0} />}
              onPress={clearOption.onPress}
            />
          </View>
        )
      }
      getKey={(member) => member.id}
      renderItem={(member) => (
        <ListRow
          title={member.name}
          subtitle={describePosition(member)}
          maxSubtitleLines={1}
          leading={<MemberAvatar member={member} />}
          trailing={<SelectionMark isSelected={selectedIds.includes(member.id)} />}
          onPress={() => onSelect(member)}
        />
      )}
      empty={{
        icon: 'people-outline',
        title: 'Nobody to choose',
        message: 'People show here once they have joined.',
      }}
    />
  );
}

/** A searchable, paged sheet of members. It sends no request until it opens. */
export function MemberSheet({ title, isOpen, onClose, isMultiple, ...options }: MemberSheetProps) {
  const bottomInset = useBottomInset();
  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose} isTall>
      <MemberOptions {...options} />
      {isMultiple && (
        <View
          className="border-t border-border px-4 pt-3"
          style={{ paddingBottom: bottomInset + 12 }}
        >
          <Button label="Done" onPress={onClose} />
        </View>
      )}
    </Sheet>
  );
}
