import { calculateNextDueAt } from './calculateNextDueAt';
import { getDueAt } from './taskState';
import {
  MS_PER_HOUR,
  shiftDateKey,
  shiftTimestamp,
  toDateKey,
  toLocalDate,
} from '../../utils/dates';

export function setDueDate(task, dateKey) {
  return {
    ...task,
    nextDueDate: dateKey,
    nextDueAt: toLocalDate(dateKey, task.timeOfDay).toISOString(),
    snoozedUntil: undefined,
  };
}

export function getDueDate(task) {
  return task.nextDueDate ?? toDateKey(task.nextDueAt);
}

/** Returns today while `timeOfDay` is still ahead, and tomorrow after it. */
export function getNextOccurrenceDate(timeOfDay, now) {
  const todayKey = toDateKey(now);
  return toLocalDate(todayKey, timeOfDay).toISOString() > now
    ? todayKey
    : shiftDateKey(todayKey, 1);
}

export function markTaskDone(task, doneAt) {
  const nextDueAt = calculateNextDueAt({ ...task, doneAt });
  return { ...setDueDate(task, toDateKey(nextDueAt)), lastDoneAt: doneAt };
}

/** Moves the task to its next date after today, keeping its rhythm. */
export function skipOccurrence(task, pool, now) {
  let dateKey = toDateKey(getDueAt({ ...task, snoozedUntil: undefined }, pool));
  const skippedKey = toDateKey(getDueAt(task, pool));
  while (dateKey <= skippedKey || dateKey <= toDateKey(now)) {
    dateKey = shiftDateKey(dateKey, task.intervalDays);
  }
  return setDueDate(task, dateKey);
}

/** @param {'hour' | 'tomorrow'} duration A snooze never makes a task due earlier. */
export function snoozeOccurrence(task, pool, duration, now) {
  const dueAt = getDueAt(task, pool);
  const startAt = dueAt > now ? dueAt : now;
  const snoozedUntil =
    duration === 'hour'
      ? shiftTimestamp(startAt, MS_PER_HOUR)
      : calculateNextDueAt({ doneAt: startAt, intervalDays: 1, timeOfDay: task.timeOfDay });
  return { ...task, snoozedUntil };
}

/** For a task that resumes or is switched on: a date that passed meanwhile is not overdue. */
export function moveOutOfPast(task, now) {
  if ((task.snoozedUntil ?? task.nextDueAt) > now) return task;
  return setDueDate(task, getNextOccurrenceDate(task.timeOfDay, now));
}

/** Lists the tasks whose local time moved with the time zone, set back to their time of day. */
export function realignToTimeZone(tasks) {
  return tasks.flatMap((task) => {
    if (!task.nextDueDate) return [];
    const { nextDueAt } = setDueDate(task, task.nextDueDate);
    return nextDueAt === task.nextDueAt ? [] : [{ ...task, nextDueAt }];
  });
}
