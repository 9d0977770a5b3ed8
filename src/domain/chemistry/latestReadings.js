import { listPoolParams } from './parameters';
import { mapKeysToObject, omitNullish } from '../../utils/collections';

/** Maps each param to the newest test that measured it. `tests` is sorted newest first. */
export function findLatestTestsByParam(tests, pool) {
  return omitNullish(
    mapKeysToObject(listPoolParams(pool), (param) => tests.find((test) => test[param] != null)),
  );
}

export function extractReadings(testsByParam) {
  return mapKeysToObject(Object.keys(testsByParam), (param) => testsByParam[param][param]);
}
