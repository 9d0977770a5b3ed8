import { addDays } from 'date-fns/addDays';

import { sortByKey } from '../../utils/collections';
import { toDateKey, toLocalDate } from '../../utils/dates';

export function isPoolPaused({ pause }, now) {
  return pause !== undefined && (!pause.resumeDate || toDateKey(now) < pause.resumeDate);
}

export function isPoolClosed({ pause }) {
  return pause?.reason === 'winter';
}

/** Returns when the task is due, after its snooze and the pool's dated pause. */
export function getDueAt(task, pool) {
  const dueAt = task.snoozedUntil ?? task.nextDueAt;
  const resumeDate = pool.pause?.resumeDate;
  if (!resumeDate || toDateKey(dueAt) >= resumeDate) return dueAt;
  return toLocalDate(resumeDate, task.timeOfDay).toISOString();
}

export function getOverdueAt(dueAt) {
  return addDays(dueAt, 1).toISOString();
}

/** @returns {'off' | 'paused' | 'upcoming' | 'due' | 'overdue'} */
export function getTaskState(task, pool, now) {
  if (!task.enabled) return 'off';
  if (isPoolPaused(pool, now)) return 'paused';
  const dueAt = getDueAt(task, pool);
  if (now < dueAt) return 'upcoming';
  return now < getOverdueAt(dueAt) ? 'due' : 'overdue';
}

/** Tells whether the task has a due date: it is on, and its pool is not paused indefinitely. */
export function isTaskScheduled(task, { pause }) {
  return task.enabled && (!pause || pause.resumeDate !== undefined);
}

/** Tells whether the task is overdue, due, or due later today. */
export function isDueByToday(task, pool, now) {
  return isTaskScheduled(task, pool) && toDateKey(getDueAt(task, pool)) <= toDateKey(now);
}

/** Returns `{ task, state, dueAt }` for each task, soonest first, with those that are off last. */
export function listTaskItems(tasks, pool, now) {
  const items = sortByKey(
    tasks.map((task) => ({
      task,
      state: getTaskState(task, pool, now),
      dueAt: getDueAt(task, pool),
    })),
    'dueAt',
  );
  return [
    ...items.filter(({ task }) => task.enabled),
    ...items.filter(({ task }) => !task.enabled),
  ];
}
