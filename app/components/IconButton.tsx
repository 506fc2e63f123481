import { clsx } from 'clsx';
import { Pressable } from 'react-native';

import { FLOATING_SHADOW, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader announces. */
  label: string;
  onPress: () => void;
  /** `floating` casts a shadow, for use over a map. `plain` has no circle. */
  variant?: 'surface' | 'floating' | 'plain';
  color?: ColorName;
  isDisabled?: boolean;
}

/** A round 44-point button. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color,
  isDisabled,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={variant === 'floating' ? FLOATING_SHADOW : undefined}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-60',
        variant !== 'plain' && 'bg-surface',
        isDisabled ? 'opacity-40' : 'opacity-100',
      )}
    >
      <Icon name={icon} size={22} color={color} />
    </Pressable>
  );
}
