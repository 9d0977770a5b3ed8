import { commitChanges, commitRecord } from './commitChanges';
import { requestNotificationPermission } from './notificationThunks';
import { updatePool } from './poolThunks';
import { buildStarterRoutine } from '../../domain/tasks/buildStarterRoutine';
import { recordTaskDates } from '../../domain/tasks/taskCompletion';
import { getDueAt } from '../../domain/tasks/taskState';
import {
  markTaskDone,
  moveOutOfPast,
  skipOccurrence,
  snoozeOccurrence,
} from '../../domain/tasks/taskTransitions';
import { toDateKey } from '../../utils/dates';
import { selectPool, selectPoolTasks, selectRecord } from '../selectors/recordSelectors';

// A thunk that can be undone returns `{ previousTask, treatment }` for undoTaskChange, or null
// when it changed nothing.

export function addTasks(poolId, fieldsList) {
  return (dispatch, getState, { createId }) => {
    const tasks = fieldsList.map((fields) => ({ id: createId(), poolId, ...fields }));
    dispatch(commitChanges({ added: { tasks } }));
    return dispatch(requestNotificationPermission());
  };
}

/** Adds the routine only to a pool without tasks, so a double tap adds it once. */
export function addStarterRoutine(poolId) {
  return (dispatch, getState, { clock }) => {
    if (selectPoolTasks(getState(), poolId).length > 0) return;
    dispatch(addTasks(poolId, buildStarterRoutine(selectPool(getState(), poolId), clock.getNow())));
  };
}

export const updateTask = (task) => commitChanges({ updated: { tasks: [task] } });

function changeTask(taskId, getChangedTask) {
  return (dispatch, getState, { clock }) => {
    const task = selectRecord(getState(), 'tasks', taskId);
    if (!task) return null;
    dispatch(updateTask(getChangedTask(task, selectPool(getState(), task.poolId), clock.getNow())));
    return { previousTask: task };
  };
}

export const skipTask = (taskId) => changeTask(taskId, skipOccurrence);

export function snoozeTask(taskId, duration) {
  return changeTask(taskId, (task, pool, now) => snoozeOccurrence(task, pool, duration, now));
}

export function completeTask(taskId) {
  return (dispatch, getState, { clock, createId }) => {
    const task = selectRecord(getState(), 'tasks', taskId);
    if (!task) return null;

    const now = clock.getNow();
    const doneTask = markTaskDone(task, now);
    const wasDoneToday = task.lastDoneAt && toDateKey(task.lastDoneAt) === toDateKey(now);
    if (wasDoneToday && doneTask.nextDueAt === task.nextDueAt) return null;

    const treatment = {
      id: createId(),
      poolId: task.poolId,
      at: now,
      kind: task.kind,
      title: task.title,
    };
    dispatch(
      commitChanges({
        added: { treatments: [recordTaskDates(treatment, [task])] },
        updated: { tasks: [doneTask] },
      }),
    );
    return { previousTask: task, treatment };
  };
}

export function deleteTask(taskId) {
  return (dispatch, getState) => {
    const task = selectRecord(getState(), 'tasks', taskId);
    if (!task) return null;
    dispatch(commitChanges({ removed: { tasks: [task] } }));
    return { previousTask: task };
  };
}

export function undoTaskChange({ previousTask, treatment }) {
  return (dispatch, getState) => {
    if (!selectPool(getState(), previousTask.poolId)) return;
    if (treatment) {
      dispatch(
        commitChanges({ updated: { tasks: [previousTask] }, removed: { treatments: [treatment] } }),
      );
    } else {
      dispatch(
        commitRecord('tasks', previousTask, !selectRecord(getState(), 'tasks', previousTask.id)),
      );
    }
  };
}

export const pauseReminders = (poolId, pause) => updatePool(poolId, { pause, retestAt: undefined });

export function resumeReminders(poolId) {
  return (dispatch, getState, { clock }) => {
    const pool = { ...selectPool(getState(), poolId), pause: undefined };
    const tasks = selectPoolTasks(getState(), poolId).map((task) =>
      moveOutOfPast(task, clock.getNow()),
    );
    dispatch(commitChanges({ updated: { pools: [pool], tasks } }));
  };
}

export function setRetestReminder(poolId, retestAt) {
  return (dispatch) => {
    dispatch(updatePool(poolId, { retestAt }));
    return dispatch(requestNotificationPermission());
  };
}

/**
 * Applies a tap on a notification or one of its buttons, and selects its pool.
 * @returns {'tasks' | 'test' | null} what to open; null when the pool no longer exists.
 */
export function applyNotificationResponse({ action, data: { poolId, taskId, dueAt } }) {
  return (dispatch, getState) => {
    const pool = selectPool(getState(), poolId);
    if (!pool) return null;
    dispatch(commitChanges({ settings: { currentPoolId: poolId } }));
    if (!taskId) return 'test';

    // A response that is delivered twice, or after the task has moved on, changes nothing.
    const task = selectRecord(getState(), 'tasks', taskId);
    if (!task || getDueAt(task, pool) !== dueAt) return 'tasks';

    if (action === 'done' && task.kind === 'test') return 'test';
    if (action === 'done') dispatch(completeTask(taskId));
    if (action === 'snooze') dispatch(snoozeTask(taskId, 'hour'));
    return 'tasks';
  };
}
