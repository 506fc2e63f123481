import { CommonActions, useNavigation } from '@react-navigation/native';
import { Pressable, useWindowDimensions } from 'react-native';

import { Card, IconCircle, Text } from '../../../components';
import type { CatalogueEntry } from '../catalogueGroups';

/** Below this width in scaled points, four labels do not fit side by side. */
const FOUR_COLUMN_WIDTH = 350;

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
          {/* A single word shrinks, because it would otherwise break across lines. */}
          <Text
            variant="badge"
            weight="medium"
            numberOfLines={title.includes(' ') ? 2 : 1}
            adjustsFontSizeToFit
            className="text-center"
            style={{ letterSpacing: -0.3 }}
          >
            {title}
          </Text>
        </Pressable>
      ))}
    </Card>
  );
}
