import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

/**
 * @typedef {object} Notifier
 * @property {(taskId: string, fireAt: string, content: NotificationContent) => Promise<string | null>} schedule
 *   Resolves to the notification's id, or to null without permission or for a past `fireAt`.
 *   Scheduling the same `taskId` and `fireAt` again replaces the pending notification.
 * @property {(taskId: string, fireAt: string) => string} getNotificationId The id that `schedule` uses.
 * @property {(notificationId: string) => Promise<void>} cancel
 * @property {() => Promise<string[]>} listScheduledIds
 * @property {() => Promise<'granted' | 'denied' | 'undetermined'>} permissionStatus
 *   'undetermined' means that the system's prompt can be shown.
 * @property {() => Promise<void>} requestPermission
 * @property {() => Promise<void>} openSettings
 * @property {(listener: (response: NotificationResponse) => void) => () => void} subscribeToResponses
 *   Also delivers the response that launched the app. Returns the unsubscriber.
 *
 * @typedef {{ title: string, body: string, hasTaskActions: boolean, data: object }} NotificationContent
 * @typedef {{ action: 'open' | 'done' | 'snooze', data: object }} NotificationResponse
 */

const CHANNEL_ID = 'reminders';
const TASK_CATEGORY_ID = 'task';
// An action that does not open the app is lost while the app is not running.
const TASK_ACTIONS = [
  { identifier: 'done', buttonTitle: 'Done', options: { opensAppToForeground: true } },
  { identifier: 'snooze', buttonTitle: 'Snooze 1 hour', options: { opensAppToForeground: true } },
];

async function registerChannelAndCategory() {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Pool reminders',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  await Notifications.setNotificationCategoryAsync(TASK_CATEGORY_ID, TASK_ACTIONS);
}

async function getPermissionStatus() {
  const { granted, canAskAgain, ios } = await Notifications.getPermissionsAsync();
  if (granted || ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL) return 'granted';
  // Android 13 and later report the status "denied" before the first prompt.
  return canAskAgain ? 'undetermined' : 'denied';
}

function getNotificationId(taskId, fireAt) {
  return `${taskId}_${Date.parse(fireAt)}`;
}

function subscribeToResponses(listener) {
  function handleResponse({ actionIdentifier, notification: { request } }) {
    Notifications.clearLastNotificationResponse();
    // Android leaves a notification in the tray after one of its buttons is pressed.
    Notifications.dismissNotificationAsync(request.identifier).catch(() => {});
    const isDefaultAction = actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER;
    listener({
      action: isDefaultAction ? 'open' : actionIdentifier,
      data: request.content.data ?? {},
    });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

/** @returns {Notifier} */
export function createNotifier() {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  let registration;
  function ensureRegistration() {
    registration ??= registerChannelAndCategory().catch((error) => {
      registration = undefined;
      throw error;
    });
    return registration;
  }

  async function scheduleNotification(taskId, fireAt, { title, body, hasTaskActions, data }) {
    await ensureRegistration();
    const date = new Date(fireAt);
    if ((await getPermissionStatus()) !== 'granted' || date <= new Date()) return null;
    return Notifications.scheduleNotificationAsync({
      identifier: getNotificationId(taskId, fireAt),
      content: {
        title,
        body,
        data,
        sound: true,
        ...(hasTaskActions && { categoryIdentifier: TASK_CATEGORY_ID }),
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: CHANNEL_ID,
      },
    });
  }

  async function requestPermission() {
    // Android shows its prompt only once a channel exists.
    await ensureRegistration();
    await Notifications.requestPermissionsAsync();
  }

  async function listScheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier }) => identifier);
  }

  return {
    schedule: scheduleNotification,
    cancel: (notificationId) => Notifications.cancelScheduledNotificationAsync(notificationId),
    permissionStatus: getPermissionStatus,
    openSettings: () => Linking.openSettings(),
    getNotificationId,
    listScheduledIds,
    requestPermission,
    subscribeToResponses,
  };
}
