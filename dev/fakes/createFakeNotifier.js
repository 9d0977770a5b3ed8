import { createEmitter } from './createEmitter';

/** Keeps notifications in memory. One counts as delivered once the clock passes its time. */
export function createFakeNotifier(clock) {
  const notifications = new Map();
  const responses = createEmitter();

  const notifier = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    promptCount: 0,
    settingsOpenCount: 0,
    failsScheduling: false,
    launchResponse: null,
    emitResponse: responses.emit,
    listPending: () => [...notifications.values()].filter(({ fireAt }) => fireAt > clock.getNow()),
    listDelivered: () =>
      [...notifications.values()].filter(({ fireAt }) => fireAt <= clock.getNow()),

    getNotificationId: (taskId, fireAt) => `${taskId}@${fireAt}`,
    listScheduledIds: async () => notifier.listPending().map(({ id }) => id),
    permissionStatus: async () => notifier.permission,
    cancel: async (notificationId) => void notifications.delete(notificationId),

    async schedule(taskId, fireAt, content) {
      if (notifier.failsScheduling)
        throw new Error(`Injected scheduling error for taskId=${taskId}`);
      if (notifier.permission !== 'granted') return null;
      const id = notifier.getNotificationId(taskId, fireAt);
      notifications.set(id, { id, taskId, fireAt, ...content });
      return id;
    },

    async requestPermission() {
      notifier.promptCount += 1;
      notifier.permission = notifier.promptAnswer;
    },

    async openSettings() {
      notifier.settingsOpenCount += 1;
    },

    subscribeToResponses(listener) {
      if (notifier.launchResponse) listener(notifier.launchResponse);
      notifier.launchResponse = null;
      return responses.subscribe(listener);
    },
  };
  return notifier;
}
