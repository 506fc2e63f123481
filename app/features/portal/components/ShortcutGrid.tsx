import { CommonActions, useNavigation } from '@react-navigation/native';
import { Pressable, useWindowDimensions } from 'react-native';

import { Card, IconCircle, Text } from '../../../components';
import type { CatalogueEntry } from '../catalogueGroups';

/** Below this width in scaled points, four labels do not fit side by side. */
const FOUR_COLUMN_WIDTH = 350;
/** A word with more letters fills its column, and gets a smaller font. */
const MAX_WORD_LENGTH = 12;

/** Several words wrap. A single word shrinks, because it would otherwise break across lines. */
function ShortcutLabel({ title }: { title: string }) {
  const isSingleWord = !title.includes(' ');
  return (
    <Text
      variant="badge"
      weight="medium"
      numberOfLines={isSingleWord ? 1 : 2}
      adjustsFontSizeToFit
      className={isSingleWord ? 'text-center' : 'px-1 text-center'}
      style={isSingleWord && title.length > MAX_WORD_LENGTH ? { fontSize: 11 } : undefined}
    >
      {title}
    </Text>
  );
}

/** A card of icons, each of which opens its entry's screen. */
export function ShortcutGrid({ entries }: { entries: CatalogueEntry[] }) {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width / fontScale >= FOUR_COLUMN_WIDTH ? 4 : 3;

  return (
    <Card className="flex-row flex-wrap gap-y-4 px-0">
      {entries.map(({ title, icon, tone, screen }) => (
        <Pressable
          key={screen}
          role="button"
          aria-label={title}
          onPress={() => navigation.dispatch(CommonActions.navigate(screen))}
          className="items-center gap-1.5 active:opacity-60"
          style={{ width: `${Math.floor(100 / columnCount)}%` }}
        >
          <IconCircle icon={icon} tone={tone} size={48} />
          <ShortcutLabel title={title} />
        </Pressable>
      ))}
    </Card>
  );
}
