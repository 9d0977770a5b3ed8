import { getFieldSchemas } from '../../schemas';
import { getDefaultRanges, listRangeParams } from '../chemistry/ranges';
import { createFormReader } from '../forms/createFormReader';

const RANGE_FIELDS = getFieldSchemas('pools').customRanges.properties;

export function createRangeValues(ranges, formatter) {
  return Object.fromEntries(
    Object.entries(ranges).flatMap(([param, { min, max }]) => [
      [`${param}Min`, formatter.formatInput(min)],
      [`${param}Max`, formatter.formatInput(max)],
    ]),
  );
}

/** Returns only the ranges that differ from the defaults, so the rest follow the pool's type. */
export function parseRangeValues(values, pool, formatter) {
  const reader = createFormReader(values, formatter);
  const defaultRanges = getDefaultRanges(pool);
  const result = {};
  for (const param of listRangeParams(pool)) {
    const min = reader.readNumber(`${param}Min`, RANGE_FIELDS[param].properties.min);
    const max = reader.readNumber(`${param}Max`, RANGE_FIELDS[param].properties.max);
    if (max <= min) reader.addError(`${param}Max`, 'Enter more than the minimum.');
    if (min !== defaultRanges[param].min || max !== defaultRanges[param].max) {
      result[param] = { min, max };
    }
  }
  return { result, errors: reader.errors };
}
