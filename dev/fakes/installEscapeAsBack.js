import { BackHandler } from 'react-native';

/** A browser has no back button for the app, so Escape stands in for Android's. */
export function installEscapeAsBack() {
  const listeners = new Set();
  BackHandler.addEventListener = (eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  window.addEventListener('keyup', ({ key }) => {
    if (key === 'Escape') [...listeners].findLast((listener) => listener());
  });
}
