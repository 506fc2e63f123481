import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { JoinedText } from './JoinedText';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Truncates a subtitle that holds users' text. By default it wraps without limit. */
  maxSubtitleLines?: number;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon, for example with an avatar. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row, for example with a badge. */
  trailing?: ReactNode;
  onPress?: () => void;
}

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 py-3';

/** A row of a `ListCard`, a `PagedList` or a sheet. Its parent supplies the side padding. */
export function ListRow({
  title,
  subtitle,
  maxSubtitleLines,
  icon,
  tone,
  leading,
  trailing,
  onPress,
}: ListRowProps) {
  const content = (
    <>
      {leading ?? (icon && <IconCircle icon={icon} tone={tone} />)}
      <View className="flex-1">
        <JoinedText weight="semibold" numberOfLines={2}>
          {title}
        </JoinedText>
        {subtitle ? (
          <JoinedText variant="secondary" numberOfLines={maxSubtitleLines}>
            {subtitle}
          </JoinedText>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="muted" />)}
    </>
  );
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable role="button" onPress={onPress} className={`${ROW_CLASSES} active:opacity-60`}>
      {content}
    </Pressable>
  );
}
