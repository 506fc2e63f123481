import { useNavigation } from '@react-navigation/native';
import { Pressable, useWindowDimensions } from 'react-native';

import { Card, IconCircle, Text } from '../../../components';
import { useMember } from '../../../hooks';
import { getShortcuts } from '../shortcuts';

/** Below this width in scaled points, four labels do not fit side by side. */
const FOUR_COLUMN_WIDTH = 350;

/** The modules that the member's role and permissions can open. */
export function ShortcutGrid() {
  const navigation = useNavigation();
  const shortcuts = getShortcuts(useMember());
  const { width, fontScale } = useWindowDimensions();
  const rowCount = Math.ceil(shortcuts.length / (width / fontScale >= FOUR_COLUMN_WIDTH ? 4 : 3));
  const columnCount = Math.ceil(shortcuts.length / rowCount);

  return (
    <Card className="flex-row flex-wrap gap-y-4 px-2">
      {shortcuts.map(({ label, icon, tone, screen }) => (
        <Pressable
          key={screen}
          role="button"
          aria-label={label}
          onPress={() => navigation.navigate(screen)}
          className="items-center gap-1.5 active:opacity-60"
          style={{ width: `${Math.floor(100 / columnCount)}%` }}
        >
          <IconCircle icon={icon} tone={tone} size={48} />
          <Text variant="badge" weight="medium" className="text-center">
            {label}
          </Text>
        </Pressable>
      ))}
    </Card>
  );
}
