import {
  detectDilution,
  detectFallingAlkalinity,
  detectPhRise,
  detectStabilizerRise,
} from './balanceInsights';
import {
  detectFrequentLowChlorine,
  detectLowChlorineForStabilizer,
  detectRepeatedCombinedChlorine,
} from './chlorineInsights';
import { detectBalancedStreak, detectInfrequentTests, detectOverdueTest } from './routineInsights';
import { takeWhile } from '../../utils/collections';
import { getWindowStart } from '../../utils/dates';
import { isPoolClosed } from '../tasks/taskState';

const INSIGHT_WINDOW_DAYS = 90;

/** Most useful first: outdated data, then sanitation, then cost, then routine. */
const RULES = [
  detectOverdueTest,
  detectRepeatedCombinedChlorine,
  detectFrequentLowChlorine,
  detectDilution,
  detectStabilizerRise,
  detectFallingAlkalinity,
  detectPhRise,
  detectLowChlorineForStabilizer,
  detectInfrequentTests,
  detectBalancedStreak,
];

/** Returns the most useful `{ title, text }`, or null. The logs are newest first. */
export function findInsight({ pool, tests, treatments, formatter, now }) {
  const windowStart = getWindowStart(now, INSIGHT_WINDOW_DAYS);
  const context = {
    pool,
    formatter,
    now,
    // Nobody tests a pool that is closed for winter.
    latestTest: isPoolClosed(pool) ? undefined : tests[0],
    tests: takeWhile(tests, ({ takenAt }) => takenAt >= windowStart),
    treatments: takeWhile(treatments, ({ at }) => at >= windowStart),
  };
  return RULES.map((detectInsight) => detectInsight(context)).find(Boolean) ?? null;
}
