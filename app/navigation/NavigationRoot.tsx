import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createNavigationContainerRef,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { useState, type PropsWithChildren } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { ConfirmProvider } from '../components';
import { useRuntime } from '../hooks';
import { useTheme } from '../theme';
import { SIGNED_IN_LINKING, SIGNED_OUT_LINKING } from './linking';
import { PushTapHandler, RecordReadHandler } from './notificationHandlers';
import { Stack } from './Stack';
import type { RootParams } from './types';

/** Navigates from outside a component. */
export const navigationRef = createNavigationContainerRef<RootParams>();

/** The signed-in member's id, or undefined when signed out. */
export function useSessionMemberId() {
  return useStore(useRuntime().sessionStore, (state) => state.member?.id);
}

/** The stack of `children`, which are its screens, with the hosts of sheets and dialogs. */
export function NavigationRoot({ children }: PropsWithChildren) {
  const memberId = useSessionMemberId();
  const { scheme, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [isLaunchUrlHandled, setIsLaunchUrlHandled] = useState(false);
  const [readyMemberId, setReadyMemberId] = useState<string>();
  const linking = memberId ? SIGNED_IN_LINKING : SIGNED_OUT_LINKING;

  return (
    <NavigationContainer
      // Unmounts every screen, sheet and dialog at sign-out, so none renders without its member.
      key={memberId}
      ref={navigationRef}
      linking={isLaunchUrlHandled ? { ...linking, getInitialURL: () => null } : linking}
      onReady={() => {
        setIsLaunchUrlHandled(true);
        setReadyMemberId(memberId);
      }}
      theme={{
        fonts: DefaultTheme.fonts,
        dark: scheme === 'dark',
        colors: {
          primary: colors.blue,
          background: colors.background,
          card: colors.surface,
          text: colors.foreground,
          border: colors.border,
          notification: colors.danger,
        },
      }}
    >
      <ConfirmProvider>
        <BottomSheetModalProvider>
          <Stack.Navigator
            screenOptions={{
              headerShown: false,
              cardStyle: { flex: 1 },
              animation: isMotionReduced ? 'none' : undefined,
            }}
          >
            {children}
          </Stack.Navigator>
          {memberId && memberId === readyMemberId && (
            <>
              <PushTapHandler navigationRef={navigationRef} />
              <RecordReadHandler navigationRef={navigationRef} />
            </>
          )}
        </BottomSheetModalProvider>
      </ConfirmProvider>
    </NavigationContainer>
  );
}
