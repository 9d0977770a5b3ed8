import { listPoolParams, PARAMETERS } from './parameters';
import { getRanges } from './ranges';
import { roundTo } from '../../utils/numbers';

const MAX_COMBINED_CHLORINE_PPM = 0.5;
export const STATUS_LABELS = { low: 'Low', ok: 'In range', high: 'High' };

/** Returns TC − FC, or null unless both were measured. Rounding makes 1.1 − 0.6 exactly 0.5. */
export function getCombinedChlorine({ fc, tc }) {
  return fc == null || tc == null ? null : roundTo(tc - fc, 6);
}

export function hasHighCombinedChlorine(readings) {
  return getCombinedChlorine(readings) > MAX_COMBINED_CHLORINE_PPM;
}

/** Total chlorine includes free chlorine, so it cannot be the lower of the two. */
export function isChlorineMisread(readings) {
  return getCombinedChlorine(readings) < 0;
}

/** @returns {'low' | 'ok' | 'high' | null} null for a skipped pad, or TC that cannot be judged. */
export function getReadingStatus(param, readings, ranges) {
  const value = readings[param];
  if (value == null) return null;
  if (param === 'tc') {
    if (readings.fc == null || isChlorineMisread(readings)) return null;
    return hasHighCombinedChlorine(readings) ? 'high' : 'ok';
  }
  if (value < ranges[param].min) return 'low';
  return value > ranges[param].max ? 'high' : 'ok';
}

export function isOutOfRange(status) {
  return status === 'low' || status === 'high';
}

export function listOutOfRangeParams(readings, pool) {
  const ranges = getRanges(pool);
  return listPoolParams(pool).filter((param) =>
    isOutOfRange(getReadingStatus(param, readings, ranges)),
  );
}

export function isTestInRange(test, pool) {
  return listOutOfRangeParams(test, pool).length === 0;
}

/** Returns "80–120 ppm". */
export function describeTarget(param, ranges, formatter) {
  if (param === 'tc')
    return `Within ${formatter.formatNumber(MAX_COMBINED_CHLORINE_PPM)} of free chlorine`;
  return `${formatter.formatRange(ranges[param])} ${PARAMETERS[param].unit}`.trim();
}
