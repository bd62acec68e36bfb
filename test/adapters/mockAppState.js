import { AppState } from 'react-native';

/** Makes the app active, and returns a function that changes its state. */
export function mockAppState() {
  const listeners = new Set();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

  return function setAppState(appState) {
    AppState.currentState = appState;
    listeners.forEach((listener) => listener(appState));
  };
}
