import { appLifecycle } from './appLifecycle';

const TICK_INTERVAL_MS = 5000;

/**
 * @typedef {object} Clock
 * @property {() => string} getNow Returns an ISO timestamp.
 * @property {(listener: () => void) => () => void} subscribe Calls `listener` as time passes.
 */

/** @type {Clock} */
export const clock = {
  getNow: () => new Date().toISOString(),

  subscribe(listener) {
    const timerId = setInterval(listener, TICK_INTERVAL_MS);
    const unsubscribe = appLifecycle.subscribeToForeground(listener);
    return () => {
      clearInterval(timerId);
      unsubscribe();
    };
  },
};
