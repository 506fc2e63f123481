import { Pressable, View } from 'react-native';

import type { MemberRef } from '../../../api/schema';
import { Avatar, Text } from '../../../components';
import { suggestMentions } from '../mentions';

/** As many as fit between the header and the keyboard of a small phone. */
const MAX_SUGGESTION_COUNT = 4;

interface MentionPickerProps {
  members: MemberRef[];
  query: string;
  onSelect: (name: string) => void;
}

/** The best matches of `query` among `members`. */
export function MentionPicker({ members, query, onSelect }: MentionPickerProps) {
  const matches = suggestMentions(members, query);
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
