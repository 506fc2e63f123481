import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ErrorBoundary, ToastHost } from './components';
import { RuntimeContext } from './hooks';
import type { Runtime } from './runtime';
import { ThemeScope } from './theme';

/** The contexts that every screen needs, apart from navigation. */
export function Providers({ runtime, children }: PropsWithChildren<{ runtime: Runtime }>) {
  const preference = useStore(runtime.preferencesStore, (state) => state.theme);
  const memberId = useStore(runtime.sessionStore, (state) => state.member?.id);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeScope scheme={scheme}>
                <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
                <ErrorBoundary onError={runtime.services.crashReports.recordError}>
                  {children}
                </ErrorBoundary>
                {/* The key discards the previous member's toast. */}
                <ToastHost key={memberId} />
              </ThemeScope>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
