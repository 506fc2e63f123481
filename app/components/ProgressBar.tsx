import { clsx } from 'clsx';
import { View } from 'react-native';

interface ProgressBarProps {
  /** From 0 to 1. Other values are clamped. */
  progress: number;
  /** What a screen reader announces. */
  label: string;
  /** White, for a coloured card. */
  isInverted?: boolean;
}

/** A horizontal bar. */
export function ProgressBar({ progress, label, isInverted }: ProgressBarProps) {
  const percent = Math.round(Math.min(1, Math.max(0, progress || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={clsx(
        'h-1.5 overflow-hidden rounded-full',
        isInverted ? 'bg-white/25' : 'bg-raised',
      )}
    >
      <View
        className={clsx('h-full rounded-full', isInverted ? 'bg-white' : 'bg-primary')}
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
