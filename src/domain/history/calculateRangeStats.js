import { mapKeysToObject } from '../../utils/collections';
import { listPoolParams } from '../chemistry/parameters';
import { getRanges } from '../chemistry/ranges';
import { getReadingStatus, isTestInRange } from '../chemistry/readingStatus';

function calculatePercent(outcomes) {
  if (outcomes.length === 0) return null;
  return Math.round((100 * outcomes.filter(Boolean).length) / outcomes.length);
}

/** Returns the percent of tests in range, overall and per reading; null where nothing counts. */
export function calculateRangeStats(tests, pool) {
  const ranges = getRanges(pool);
  return {
    overallPercent: calculatePercent(tests.map((test) => isTestInRange(test, pool))),
    percentByParam: mapKeysToObject(listPoolParams(pool), (param) => {
      const statuses = tests.map((test) => getReadingStatus(param, test, ranges)).filter(Boolean);
      return calculatePercent(statuses.map((status) => status === 'ok'));
    }),
  };
}
