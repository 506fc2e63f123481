import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme, type ColorName } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control around it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'foreground' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
