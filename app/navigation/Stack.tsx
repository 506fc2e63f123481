import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import type { RootParams, ScreenComponents, ScreenName } from './types';

export const Stack = createStackNavigator<RootParams>();

/** Turns a feature's screens into children of `Stack.Navigator`. */
export function renderStackScreens<Names extends ScreenName>(screens: ScreenComponents<Names>) {
  const elements: ReactElement[] = [];
  for (const name in screens) {
    elements.push(<Stack.Screen<typeof name> key={name} name={name} component={screens[name]} />);
  }
  return elements;
}
