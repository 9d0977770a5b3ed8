import * as Haptics from 'expo-haptics';

/**
 * @typedef {object} HapticFeedback
 * @property {() => void} playSelection
 * @property {() => void} playSuccess
 */

// A phone without a vibration motor rejects, and the action itself has succeeded.
function ignoreError() {}

/** @type {HapticFeedback} */
export const haptics = {
  playSelection: () => Haptics.selectionAsync().catch(ignoreError),
  playSuccess: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError),
};
