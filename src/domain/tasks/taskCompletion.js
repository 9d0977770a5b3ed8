import { isDueByToday } from './taskState';
import { getDueDate, markTaskDone, setDueDate } from './taskTransitions';
import { findById } from '../../utils/collections';

/** Marks tasks done, except those that a backdated `doneAt` would move backwards. */
function advanceTasks(tasks, doneAt) {
  return tasks.flatMap((task) => {
    const doneTask = markTaskDone(task, doneAt);
    const isLatestCompletion = !task.lastDoneAt || doneAt >= task.lastDoneAt;
    return isLatestCompletion && doneTask.nextDueAt > task.nextDueAt ? [doneTask] : [];
  });
}

function isSameWork(task, treatment) {
  if (task.kind !== treatment.kind) return false;
  if (task.kind !== 'other') return true;
  return task.title !== undefined && task.title.toLowerCase() === treatment.title?.toLowerCase();
}

export function completeTasksByTreatment({ tasks, pool, treatment, now }) {
  const matchingTasks = tasks.filter(
    (task) => isSameWork(task, treatment) && isDueByToday(task, pool, now),
  );
  return advanceTasks(matchingTasks, treatment.at);
}

export function completeTasksByTest(tasks, test) {
  return advanceTasks(
    tasks.filter(({ kind, enabled }) => kind === 'test' && enabled),
    test.takenAt,
  );
}

/** Returns the treatment with the dates that `tasks` had before it completed them. */
export function recordTaskDates(treatment, tasks) {
  if (tasks.length === 0) return treatment;
  const taskDatesBefore = tasks.map((task) => ({
    taskId: task.id,
    dueDate: getDueDate(task),
    lastDoneAt: task.lastDoneAt,
  }));
  return { ...treatment, taskDatesBefore };
}

/** Lists the tasks whose latest completion was `treatment`, with their earlier dates. */
export function restoreTaskDates({ at, taskDatesBefore = [] }, tasks) {
  return taskDatesBefore.flatMap(({ taskId, dueDate, lastDoneAt }) => {
    const task = findById(tasks, taskId);
    return task?.lastDoneAt === at ? [{ ...setDueDate(task, dueDate), lastDoneAt }] : [];
  });
}
