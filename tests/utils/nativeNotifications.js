const DEFAULT_METHODS = {
  scheduleNotificationAsync: async (identifier) => identifier,
  cancelScheduledNotificationAsync: async () => {},
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse: () => {},
  getPermissionsAsync: async () => ({ granted: true }),
  requestPermissionsAsync: async () => {},
  dismissNotificationAsync: async () => {},
  setNotificationCategoryAsync: async () => {},
  setNotificationChannelAsync: async () => {},
};

/** Stands in for the native modules of expo-notifications; tests/setup.js installs it. */
export const nativeNotifications = { addListener: () => {}, removeListeners: () => {} };

export function resetNativeNotifications() {
  for (const [name, method] of Object.entries(DEFAULT_METHODS))
    nativeNotifications[name] = jest.fn(method);
}
