import { act, render, waitFor } from '@testing-library/react-native';

import { App } from '../../app/App';
import { navigationRef } from '../../app/navigation/NavigationRoot';
import { startRuntime, type RuntimeOptions } from './runtime';

/** Renders the whole app. It loads every feature, so a screen test uses `renderScreen`. */
export async function renderApp(options?: RuntimeOptions) {
  const context = await startRuntime(options);
  const { unmount } = render(<App runtime={context.runtime} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));

  /** Ends this launch of the app and starts another on the same storage, stand-ins and server. */
  async function restartApp(): Promise<typeof context> {
    unmount();
    await act(async () => context.runtime.dispose());
    return renderApp({ ...context, shouldSignIn: false });
  }

  return { ...context, restartApp };
}
