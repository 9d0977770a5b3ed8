import { shiftDateKey, toDateKey, toLocalDate } from '../../utils/dates';

/** Returns the local date of `doneAt` plus the interval, at `timeOfDay`, as an ISO timestamp. */
export function calculateNextDueAt({ doneAt, intervalDays, timeOfDay }) {
  return toLocalDate(shiftDateKey(toDateKey(doneAt), intervalDays), timeOfDay).toISOString();
}
