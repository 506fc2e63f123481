const { light, accents } = require('./app/theme/colors.json');

const TINT_ALPHA_HEX = '1F'; // 12%

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute paths, because dev/ loads this file from its own project root.
  content: ['app/**/*.{ts,tsx}', 'dev/**/*.tsx'].map((glob) => `${__dirname}/${glob}`),
  presets: [require('nativewind/preset')],
  // Each weight of Inter is its own family, so `font-semibold` selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: Object.fromEntries([
      ['transparent', 'transparent'],
      ...Object.keys(light).map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
      ...Object.entries(accents).map(([tone, hex]) => [`${tone}-tint`, hex + TINT_ALPHA_HEX]),
    ]),
    extend: {
      fontFamily: {
        regular: 'Inter_400Regular',
        medium: 'Inter_500Medium',
        semibold: 'Inter_600SemiBold',
        bold: 'Inter_700Bold',
      },
      borderRadius: { control: '12px', card: '16px', hero: '20px', sheet: '24px' },
    },
  },
};
