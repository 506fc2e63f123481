import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { FONTS, useTheme, type ColorName, type FontWeight } from '../theme';

const VARIANTS = {
  hero: { fontSize: 32, lineHeight: 40, letterSpacing: -0.6, fontFamily: FONTS.bold },
  largeTitle: { fontSize: 28, lineHeight: 36, letterSpacing: -0.5, fontFamily: FONTS.bold },
  heading: { fontSize: 22, lineHeight: 28, letterSpacing: -0.3, fontFamily: FONTS.bold },
  title: { fontSize: 18, lineHeight: 24, fontFamily: FONTS.semibold },
  section: { fontSize: 16, lineHeight: 22, fontFamily: FONTS.semibold },
  body: { fontSize: 15, lineHeight: 21, fontFamily: FONTS.regular },
  label: { fontSize: 14, lineHeight: 20, fontFamily: FONTS.medium },
  secondary: { fontSize: 13, lineHeight: 18, fontFamily: FONTS.regular },
  badge: { fontSize: 12, lineHeight: 16, fontFamily: FONTS.semibold },
};

const MAX_FONT_SCALE = 2;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  /** Defaults to `muted` for the secondary variant and to `foreground` for the others. */
  color?: ColorName;
  weight?: FontWeight;
  /** Gives digits equal widths, for times and amounts. */
  isTabular?: boolean;
}

/** The height of one line of `variant` at the system's `fontScale`. */
export function getLineHeight(variant: TextProps['variant'] = 'body', fontScale: number): number {
  return VARIANTS[variant].lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
}

/** All text. Size, weight and colour are props; `className` is for layout and alignment. */
export function Text({ variant = 'body', color, weight, isTabular, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        VARIANTS[variant],
        { color: colors[color ?? (variant === 'secondary' ? 'muted' : 'foreground')] },
        weight && { fontFamily: FONTS[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
