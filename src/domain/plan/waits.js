import { isOpenDose } from './scheduleSteps';
import {
  MS_PER_HOUR,
  shiftDateKey,
  shiftTimestamp,
  toDateKey,
  toLocalDate,
  toTimeOfDay,
} from '../../utils/dates';

/** Hours to wait after a dose, by the param it treats. Without `swimHours`: until dissolved. */
export const WAITS = {
  ta: { swimHours: 1, retestHours: 6 },
  ph: { swimHours: 1, retestHours: 6 },
  fc: { swimHours: 4, retestHours: 24 },
  ch: { swimHours: 4, retestHours: 24 },
  salt: { retestHours: 24 },
  cya: { retestHours: 7 * 24 },
};

const ADVICE_RETEST_HOURS = 24;
const ROUTINE_RETEST_HOURS = 72;
const DAYTIME = { start: '08:00', end: '21:00' };

/** Strips are read in daylight, so a retest that falls at night moves to the next morning. */
function moveToDaytime(timestamp) {
  const timeOfDay = toTimeOfDay(timestamp);
  if (timeOfDay >= DAYTIME.start && timeOfDay < DAYTIME.end) return timestamp;
  const dateKey = shiftDateKey(toDateKey(timestamp), timeOfDay < DAYTIME.start ? 0 : 1);
  return toLocalDate(dateKey, DAYTIME.start).toISOString();
}

/** Returns when the quickest dose of the plan can be retested. The result may be in the past. */
export function calculateRetestAt(plan, now) {
  const doseSteps = plan.steps.filter((step) => isOpenDose(step) || step.doses.length > 0);
  if (doseSteps.length === 0) {
    const hours = plan.steps.length > 0 ? ADVICE_RETEST_HOURS : ROUTINE_RETEST_HOURS;
    return moveToDaytime(shiftTimestamp(plan.test.takenAt, hours * MS_PER_HOUR));
  }

  const hours = Math.min(...doseSteps.map(({ slot }) => WAITS[slot].retestHours));
  const doseTimes = doseSteps
    .filter(({ slot }) => WAITS[slot].retestHours === hours)
    .map(({ doses }) => Date.parse(doses[0]?.at ?? now));
  return moveToDaytime(shiftTimestamp(Math.max(...doseTimes), hours * MS_PER_HOUR));
}
