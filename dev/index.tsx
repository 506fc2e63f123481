import '../global.css';
import './browser.css';

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';
import { create } from 'zustand';

import { App } from '../app/App';
import { navigationRef } from '../app/navigation/NavigationRoot';
import { createRuntime } from '../app/runtime';
import { DevPanel } from './panel/DevPanel';
import { createDevServices } from './services';

// react-native-web lacks this function, which the bottom sheet's input calls on blur.
if (!TextInput.State.currentlyFocusedInput) {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
}

const services = createDevServices(process.env.EXPO_PUBLIC_API_URL || window.location.origin);
const runtime = createRuntime(services);
services.location.defineLocationTask(runtime.duty);

const usePanel = create(() => ({ isVisible: true }));

globalThis.daymarkDev = {
  services,
  runtime,
  navigationRef,
  setPanelVisible: (isVisible) => usePanel.setState({ isVisible }),
};

function DevApp() {
  const { isVisible } = usePanel();
  return (
    <App runtime={runtime}>
      {/* The panel is outside the navigator, which hosts the app's sheets. */}
      <BottomSheetModalProvider>
        {isVisible && (
          <DevPanel location={services.location} network={services.network} push={services.push} />
        )}
      </BottomSheetModalProvider>
    </App>
  );
}

registerRootComponent(DevApp);
