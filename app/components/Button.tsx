import { clsx } from 'clsx';
import { ActivityIndicator, Pressable } from 'react-native';

import { useTheme, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { background: 'bg-primary', color: 'white' },
  secondary: { background: 'border border-border bg-surface', color: 'foreground' },
  danger: { background: 'bg-red-tint', color: 'red' },
  text: { background: '', color: 'blue' },
} satisfies Record<string, { background: string; color: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** A 44-point pill for headers and empty states. */
  isCompact?: boolean;
  /** Replaces `label` for a screen reader, where several buttons share one. */
  accessibleLabel?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

/** A labelled button. It ignores presses while loading. */
export function Button({
  label,
  accessibleLabel = label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  isDisabled,
  className,
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibleLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={clsx(
        'flex-row items-center justify-center gap-2 py-2 active:opacity-70',
        isCompact ? 'min-h-11 min-w-11 rounded-full' : 'min-h-[52px] rounded-control',
        variant === 'text' ? 'px-1' : 'px-4',
        background,
        isDisabled ? 'opacity-50' : 'opacity-100',
        className,
      )}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text
        variant={isCompact ? 'label' : 'section'}
        weight="semibold"
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
