import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren } from 'react';

import { RootNavigator } from './navigation/RootNavigator';
import { Providers } from './Providers';
import type { Runtime } from './runtime';

const FONT_SOURCES = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Ionicons.font,
};

void SplashScreen.preventAutoHideAsync();

/** The whole app. `children` are drawn over the screens, inside the providers. */
export function App({ runtime, children }: PropsWithChildren<{ runtime: Runtime }>) {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // If a font fails to load, the system font takes its place.
    void Promise.allSettled([runtime.ready, loadAsync(FONT_SOURCES)]).then(() => setIsReady(true));
  }, [runtime]);

  useEffect(() => {
    if (!isReady) return;
    SplashScreen.hide();
    return runtime.startForegroundServices();
  }, [isReady, runtime]);

  if (!isReady) return null;
  return (
    <Providers runtime={runtime}>
      <RootNavigator />
      {children}
    </Providers>
  );
}
