import { Pressable, View } from 'react-native';

import type { MemberRef } from '../../../api/schema';
import { Avatar, Text } from '../../../components';
import { matchesSearch } from '../../../utils/text';

/** As many as fit between the header and the keyboard of a small phone. */
const MAX_SUGGESTION_COUNT = 4;

interface MentionPickerProps {
  members: MemberRef[];
  query: string;
  onSelect: (name: string) => void;
}

/** The first of `members` whose names contain `query`. */
export function MentionPicker({ members, query, onSelect }: MentionPickerProps) {
  const matches = members.filter(({ name }) => matchesSearch(name, query));
  return (
    <View>
      {matches.slice(0, MAX_SUGGESTION_COUNT).map(({ id, name }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={`Mention ${name}`}
          onPress={() => onSelect(name)}
          className="min-h-11 flex-row items-center gap-3 px-2 active:opacity-60"
        >
          <Avatar name={name} size={30} />
          <Text weight="medium" numberOfLines={1} className="flex-1">
            {name}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
