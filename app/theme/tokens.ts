import palette from './colors.json';

export type ColorScheme = 'light' | 'dark';
export type ColorName = keyof typeof palette.light;
/** A hue with a text colour of the same name and a tinted background. */
export type Tone = keyof typeof palette.accents;

export const COLORS: Record<ColorScheme, Record<ColorName, string>> = palette;

/** The Tailwind 500 shade of each tone, for bars and map shapes. It is too light for text. */
export const ACCENTS: Record<Tone, string> = palette.accents;

/** Solid fills that keep white text legible in both schemes. */
export const FILLS: Record<Tone, string> = palette.light;

export const TINT_CLASSES: Record<Tone, string> = {
  blue: 'bg-blue-tint',
  green: 'bg-green-tint',
  amber: 'bg-amber-tint',
  orange: 'bg-orange-tint',
  red: 'bg-red-tint',
  violet: 'bg-violet-tint',
  grey: 'bg-grey-tint',
};

export const GRADIENTS = {
  brand: ['#2563EB', '#4F46E5'],
  onDuty: ['#047857', '#0F766E'],
} as const;

export const WELCOME_GRADIENTS = {
  light: ['#E0E7FF', '#F9FAFB'],
  dark: ['#1E2547', '#111827'],
} as const;

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof FONTS;

/** For a control that floats over a map. */
export const FLOATING_SHADOW = { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.16)' };
