import { vars } from 'nativewind';
import { createContext, useContext, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { COLORS, type ColorScheme } from './tokens';

const SchemeContext = createContext<ColorScheme>('light');

function toChannels(hex: string): string {
  return [1, 3, 5].map((index) => parseInt(hex.slice(index, index + 2), 16)).join(' ');
}

function createVariables(scheme: ColorScheme) {
  const colors = Object.entries(COLORS[scheme]);
  return vars(
    Object.fromEntries(colors.map(([name, hex]) => [`--color-${name}`, toChannels(hex)])),
  );
}

const VARIABLES = { light: createVariables('light'), dark: createVariables('dark') };

/** The active scheme and its colours, for props that take no class. */
export function useTheme() {
  const scheme = useContext(SchemeContext);
  return { scheme, colors: COLORS[scheme] };
}

/** Gives the colour classes below it their values. A `Modal` needs a scope of its own. */
export function ThemeScope({ scheme, children }: PropsWithChildren<{ scheme: ColorScheme }>) {
  return (
    <SchemeContext value={scheme}>
      <View className="flex-1" style={VARIABLES[scheme]}>
        {children}
      </View>
    </SchemeContext>
  );
}
