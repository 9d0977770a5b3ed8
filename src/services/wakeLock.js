import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/**
 * @typedef {object} WakeLock
 * @property {() => () => void} acquireLock Keeps the screen on. Returns the function that releases it.
 */

// Android rejects both calls once the activity is gone, when there is no screen to keep on.
function ignoreError() {}

/** @type {WakeLock} */
export const wakeLock = {
  acquireLock() {
    activateKeepAwakeAsync().catch(ignoreError);
    return () => {
      deactivateKeepAwake().catch(ignoreError);
    };
  },
};
