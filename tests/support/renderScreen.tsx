import { CommonActions } from '@react-navigation/native';
import { act, configure, render, waitFor } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import { Text } from '../../app/components';
import {
  NavigationRoot,
  navigationRef,
  useSessionMemberId,
} from '../../app/navigation/NavigationRoot';
import { renderStackScreens, Stack } from '../../app/navigation/Stack';
import type { RootParams, ScreenComponents, ScreenName } from '../../app/navigation/types';
import { Providers } from '../../app/Providers';
import { startRuntime, type RuntimeOptions } from './runtime';

// The default of one second is too short for a first render on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

function EmptyTab() {
  return null;
}

async function renderStack<Names extends ScreenName>(
  Tab: ComponentType,
  screens: ScreenComponents<Names>,
  options: RuntimeOptions,
) {
  const context = await startRuntime(options);
  const initialMemberId = context.runtime.sessionStore.getState().member?.id;

  function Navigator() {
    const memberId = useSessionMemberId();
    if (memberId !== initialMemberId) return <Text>{memberId ? 'Signed in' : 'Signed out'}</Text>;
    return (
      <NavigationRoot>
        <Stack.Screen name="Tabs" component={Tab} />
        {renderStackScreens(screens)}
      </NavigationRoot>
    );
  }

  render(
    <Providers runtime={context.runtime}>
      <Navigator />
    </Providers>,
  );
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return context;
}

/**
 * Opens screen `name` above an empty "Tabs" screen. It can navigate to the rest of `screens`.
 * After a sign-in or sign-out, the text "Signed in" or "Signed out" replaces the stack.
 */
export async function renderScreen<Names extends ScreenName, Name extends Names>(
  screens: ScreenComponents<Names>,
  name: Name,
  { params, ...options }: RuntimeOptions & { params?: RootParams[Name] } = {},
) {
  const context = await renderStack(EmptyTab, screens, options);
  await act(async () => navigationRef.dispatch(CommonActions.navigate(name, params)));
  return context;
}

/** Renders a tab's screen, or any component, as the first screen. It can navigate to `screens`. */
export function renderTab<Names extends ScreenName>(
  Tab: ComponentType,
  screens: ScreenComponents<Names>,
  options: RuntimeOptions = {},
) {
  return renderStack(Tab, screens, options);
}

/** The name of the screen on top. */
export function getCurrentScreenName() {
  return navigationRef.getCurrentRoute()?.name;
}
