import { DEFAULT_TIME_OF_DAY } from './taskForm';
import { getNextOccurrenceDate, setDueDate } from './taskTransitions';
import { shiftDateKey } from '../../utils/dates';

/** Returns task fields suited to the pool, with first dates spread over a week. */
export function buildStarterRoutine(pool, now) {
  const routine = [
    { kind: 'test', intervalDays: 3, offsetDays: 0 },
    { kind: 'skim', intervalDays: 2, offsetDays: 1 },
    { kind: 'vacuum', intervalDays: 7, offsetDays: 2 },
    // Algae take hold faster on porous plaster.
    { kind: 'brush', intervalDays: pool.surface === 'plaster' ? 7 : 14, offsetDays: 4 },
    // Above-ground pools have small cartridges that clog sooner.
    { kind: 'filter', intervalDays: pool.install === 'aboveground' ? 14 : 30, offsetDays: 6 },
  ];
  if (pool.sanitizer === 'salt') {
    routine.push({
      kind: 'other',
      title: 'Inspect the salt cell',
      intervalDays: 90,
      offsetDays: 30,
    });
  }

  const startDate = getNextOccurrenceDate(DEFAULT_TIME_OF_DAY, now);
  return routine.map(({ offsetDays, ...fields }) =>
    setDueDate(
      { ...fields, timeOfDay: DEFAULT_TIME_OF_DAY, enabled: true },
      shiftDateKey(startDate, offsetDays),
    ),
  );
}
