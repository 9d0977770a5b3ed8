import { takeWhile } from '../../utils/collections';
import { getElapsedDays } from '../../utils/dates';
import { isTestInRange } from '../chemistry/readingStatus';

const MAX_GAP_DAYS = 8;
const MIN_STREAK_LENGTH = 3;

export function detectOverdueTest({ latestTest, now }) {
  if (!latestTest) return null;
  const dayCount = Math.floor(getElapsedDays(latestTest.takenAt, now));
  if (dayCount <= MAX_GAP_DAYS) return null;
  return {
    title: 'It has been a while',
    text: `Your last test was ${dayCount} days ago, and chlorine can run out in three. Dip a strip today.`,
  };
}

export function detectInfrequentTests({ tests }) {
  const sample = tests.slice(0, 4);
  if (sample.length < 3) return null;
  const spanDays = getElapsedDays(sample[sample.length - 1].takenAt, sample[0].takenAt);
  const gapDays = Math.round(spanDays / (sample.length - 1));
  if (gapDays <= MAX_GAP_DAYS) return null;
  return {
    title: 'Your tests are far apart',
    text: `Your last ${sample.length} tests were about ${gapDays} days apart. Test twice a week, and the doses stay small. A reminder helps.`,
  };
}

export function detectBalancedStreak({ pool, tests, formatter, now }) {
  const streak = takeWhile(tests, (test) => isTestInRange(test, pool));
  if (streak.length < MIN_STREAK_LENGTH) return null;
  return {
    title: `${streak.length} balanced tests in a row`,
    text: `Every reading has been in range since ${formatter.formatDate(streak[streak.length - 1].takenAt, now)}. Keep to the same routine.`,
  };
}
