import { mapKeysToObject } from '../../utils/collections';
import { listMeasuredParams } from '../chemistry/parameters';
import { getRanges, listRangeParams } from '../chemistry/ranges';

/** Builds all that leaves the phone: the ranges, and the last ten tests' readings, oldest first. */
export function buildInsightRequest(pool, tests) {
  const ranges = getRanges(pool);
  return {
    ranges: mapKeysToObject(listRangeParams(pool), (param) => ranges[param]),
    last10: tests
      .slice(0, 10)
      .map((test) => mapKeysToObject(listMeasuredParams(test), (param) => test[param]))
      .reverse(),
  };
}
