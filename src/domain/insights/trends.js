import { getElapsedDays } from '../../utils/dates';
import { formatCount } from '../../utils/text';

/** Lists the newest `count` tests that measured every one of `params`, newest first. */
export function listTestsWith(tests, params, count) {
  return tests.filter((test) => params.every((param) => test[param] != null)).slice(0, count);
}

/** Summarizes how `param` moved across `tests`, which are newest first and all measured it. */
export function measureTrend(tests, param) {
  const oldestTest = tests[tests.length - 1];
  const changes = tests.slice(1).map((olderTest, index) => tests[index][param] - olderTest[param]);
  return {
    start: oldestTest[param],
    end: tests[0][param],
    startAt: oldestTest.takenAt,
    dayCount: Math.round(getElapsedDays(oldestTest.takenAt, tests[0].takenAt)),
    riseCount: changes.filter((change) => change > 0).length,
    fallCount: changes.filter((change) => change < 0).length,
  };
}

/** Returns "from 120 to 40 in 8 days". */
export function describeTrend({ start, end, dayCount }, { formatNumber }) {
  return `from ${formatNumber(start)} to ${formatNumber(end)} in ${formatCount(dayCount, 'day')}`;
}
