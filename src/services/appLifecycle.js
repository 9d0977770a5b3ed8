import { AppState } from 'react-native';

/**
 * @typedef {object} AppLifecycle
 * @property {(listener: () => void) => () => void} subscribeToForeground Returns the unsubscriber.
 */

/** @type {AppLifecycle} */
export const appLifecycle = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
