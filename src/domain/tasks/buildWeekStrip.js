import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfWeek } from 'date-fns/startOfWeek';

import { isTaskScheduled } from './taskState';
import { takeWhile } from '../../utils/collections';
import { shiftDateKey, toDateKey, toLocalDate } from '../../utils/dates';

function isDueOn({ task, state, dueAt }, dateKey) {
  const dayCount = differenceInCalendarDays(toLocalDate(dateKey), dueAt);
  // An overdue task has no later dates until it is done.
  if (state === 'overdue') return dayCount === 0;
  return dayCount >= 0 && dayCount % task.intervalDays === 0;
}

function getDayStatus(dueItems, hasLoggedWork) {
  if (dueItems.some(({ state }) => state === 'overdue')) return 'overdue';
  if (dueItems.length > 0) return 'planned';
  return hasLoggedWork ? 'done' : 'free';
}

/** Returns the seven days of the current week. `tests` and `treatments` are newest first. */
export function buildWeekStrip({ taskItems, pool, tests, treatments, firstWeekday, now }) {
  const startAt = startOfWeek(now, { weekStartsOn: firstWeekday }).toISOString();
  const startKey = toDateKey(startAt);
  const loggedDateKeys = new Set([
    ...takeWhile(tests, ({ takenAt }) => takenAt >= startAt).map(({ takenAt }) =>
      toDateKey(takenAt),
    ),
    ...takeWhile(treatments, ({ at }) => at >= startAt).map(({ at }) => toDateKey(at)),
  ]);
  const scheduledItems = taskItems.filter(({ task }) => isTaskScheduled(task, pool));

  return Array.from({ length: 7 }, (_, index) => {
    const dateKey = shiftDateKey(startKey, index);
    const dueItems = scheduledItems.filter((item) => isDueOn(item, dateKey));
    return {
      dateKey,
      isToday: dateKey === toDateKey(now),
      taskCount: dueItems.length,
      status: getDayStatus(dueItems, loggedDateKeys.has(dateKey)),
    };
  });
}
