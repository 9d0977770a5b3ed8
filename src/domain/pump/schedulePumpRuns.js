import { MINUTES_PER_DAY, toMinuteOfDay } from '../../utils/dates';

function createPeakPredicate(peakTariff) {
  if (!peakTariff) return () => false;
  const startMinute = toMinuteOfDay(peakTariff.startTime);
  const getOffset = (minute) => (minute - startMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  const durationMinutes = getOffset(toMinuteOfDay(peakTariff.endTime));
  return (minute) => getOffset(minute) < durationMinutes;
}

function listMinutes(startMinute, minuteCount) {
  return Array.from({ length: minuteCount }, (_, index) => startMinute + index);
}

/**
 * Returns the day's runs as `{ startMinute, endMinute }`, counted from the first midnight. Peak
 * hours are used only for the time that does not fit outside them.
 */
export function schedulePumpRuns({ startTime, hours, peakTariff }) {
  const startMinute = toMinuteOfDay(startTime);
  const minuteCount = Math.round(hours * 60);
  if (!peakTariff) return [{ startMinute, endMinute: startMinute + minuteCount }];

  const isPeak = createPeakPredicate(peakTariff);
  const dayMinutes = listMinutes(startMinute, MINUTES_PER_DAY);
  const runningMinutes = [
    ...dayMinutes.filter((minute) => !isPeak(minute)),
    ...dayMinutes.filter(isPeak),
  ]
    .slice(0, minuteCount)
    .sort((left, right) => left - right);

  const runs = [];
  for (const minute of runningMinutes) {
    const lastRun = runs[runs.length - 1];
    if (lastRun?.endMinute === minute) lastRun.endMinute += 1;
    else runs.push({ startMinute: minute, endMinute: minute + 1 });
  }
  return runs;
}

export function calculatePeakHours(runs, peakTariff) {
  const runningMinutes = runs.flatMap(({ startMinute, endMinute }) =>
    listMinutes(startMinute, endMinute - startMinute),
  );
  return runningMinutes.filter(createPeakPredicate(peakTariff)).length / 60;
}
