import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(state: AppStateStatus) => void>();

// React Native's mock of AppState has no state and emits nothing.
beforeEach(() => {
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
});

/** Moves the app to the foreground or the background. */
export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await act(async () => listeners.forEach((listener) => listener(state)));
}
