import { getDueAt } from './taskState';
import { getDueDate, getNextOccurrenceDate, moveOutOfPast, setDueDate } from './taskTransitions';
import { getFieldSchemas } from '../../schemas';
import { shiftDateKey, toDateKey } from '../../utils/dates';
import { createFormReader } from '../forms/createFormReader';
import { createMeasure } from '../units/measures';

const TASK_FIELDS = getFieldSchemas('tasks');

export const DEFAULT_TIME_OF_DAY = '09:00';

export function createTaskValues(task, now) {
  return {
    kind: task?.kind ?? 'test',
    title: task?.title ?? '',
    intervalDays: String(task?.intervalDays ?? 7),
    timeOfDay: task?.timeOfDay ?? DEFAULT_TIME_OF_DAY,
    dueDate: task ? getDueDate(task) : getNextOccurrenceDate(DEFAULT_TIME_OF_DAY, now),
    enabled: task?.enabled ?? true,
  };
}

export function parseTaskValues(values, { task, formatter, now }) {
  const reader = createFormReader(values, formatter);
  const { kind, timeOfDay, dueDate, enabled } = values;
  let result = {
    ...task,
    kind,
    timeOfDay,
    enabled,
    title:
      kind === 'other'
        ? reader.readText('title', TASK_FIELDS.title, 'Say what needs doing.')
        : undefined,
    intervalDays: reader.readNumber('intervalDays', TASK_FIELDS.intervalDays, {
      measure: createMeasure({ symbol: 'days' }),
    }),
  };
  // An unchanged date and time keep the task's snooze.
  if (!task || dueDate !== getDueDate(task) || timeOfDay !== task.timeOfDay) {
    result = setDueDate(result, dueDate);
  }
  if (task && !task.enabled && enabled) result = moveOutOfPast(result, now);
  return { result, errors: reader.errors };
}

/** Returns the next three dates, supposing that a task whose date has passed is done today. */
export function listPreviewDates(task, pool, now) {
  const { intervalDays } = task;
  const dueDate = toDateKey(getDueAt(task, pool));
  const doneDate = dueDate > toDateKey(now) ? dueDate : toDateKey(now);
  return [dueDate, shiftDateKey(doneDate, intervalDays), shiftDateKey(doneDate, 2 * intervalDays)];
}
