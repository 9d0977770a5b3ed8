import { commitChanges } from './commitChanges';
import { listNotificationRequests } from '../../domain/tasks/listNotificationRequests';
import { realignToTimeZone } from '../../domain/tasks/taskTransitions';
import { sessionUpdated } from '../slices/sessionSlice';

function updateTasksSilently(dispatch, tasks) {
  if (tasks.length > 0)
    dispatch({ ...commitChanges({ updated: { tasks } }), meta: { isReconciliation: true } });
}

async function replaceScheduledSet(dispatch, getState, { clock, notifier }) {
  updateTasksSilently(dispatch, realignToTimeZone(getState().tasks));
  const notificationPermission = await notifier.permissionStatus();
  dispatch(sessionUpdated({ notificationPermission }));

  const scheduledIds = await notifier.listScheduledIds();
  const { pools, tasks } = getState();
  const requests =
    notificationPermission === 'granted'
      ? listNotificationRequests({ pools, tasks, now: clock.getNow() })
      : [];
  const expectedIds = requests.map(({ reminderId, fireAt }) =>
    notifier.getNotificationId(reminderId, fireAt),
  );

  // Cancelling first keeps the count within the system's limit. Every request is sent again: its
  // id replaces the pending one, which renews the text and alarms that a force stop has cleared.
  const cancellations = await Promise.allSettled(
    scheduledIds.filter((id) => !expectedIds.includes(id)).map((id) => notifier.cancel(id)),
  );
  const schedulings = await Promise.allSettled(
    requests.map(({ reminderId, fireAt, content }) =>
      notifier.schedule(reminderId, fireAt, content),
    ),
  );

  const changedTasks = getState().tasks.flatMap((task) => {
    const requestIndex = requests.findIndex(({ reminderId }) => reminderId === task.id);
    const notificationId = schedulings[requestIndex]?.value ?? undefined;
    return notificationId === task.notificationId ? [] : [{ ...task, notificationId }];
  });
  updateTasksSilently(dispatch, changedTasks);

  const failure = [...cancellations, ...schedulings].find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
}

/** The one step that makes the scheduled notifications match the tasks. It never rejects. */
export function reconcileNotifications() {
  return (dispatch, getState, services) =>
    services.enqueueNotificationJob(async () => {
      // After a failed load the store is empty, and the stored tasks' notifications must stay.
      if (getState().session.loadStatus !== 'ready') return;
      try {
        await replaceScheduledSet(dispatch, getState, services);
        dispatch(sessionUpdated({ hasSchedulingError: false }));
      } catch {
        dispatch(sessionUpdated({ hasSchedulingError: true }));
      }
    });
}

/** Shows the system's prompt if it can still be shown. */
export function requestNotificationPermission() {
  return async (dispatch, getState, { notifier }) => {
    try {
      if ((await notifier.permissionStatus()) !== 'undetermined') return;
      await notifier.requestPermission();
      await dispatch(reconcileNotifications());
    } catch {
      dispatch(sessionUpdated({ hasSchedulingError: true }));
    }
  };
}

/** Prompts, or opens the system settings once the owner has denied permission. */
export function enableNotifications() {
  return (dispatch, getState, { notifier }) =>
    getState().session.notificationPermission === 'undetermined'
      ? dispatch(requestNotificationPermission())
      : notifier.openSettings();
}
