import { listPoolParams } from './parameters';
import { roundTo } from '../../utils/numbers';

export function getDefaultRanges({ sanitizer, surface }) {
  const isSaltPool = sanitizer === 'salt';
  return {
    fc: isSaltPool ? { min: 1, max: 3 } : { min: 2, max: 4 },
    ph: { min: 7.2, max: 7.8 },
    ta: { min: 80, max: 120 },
    ch: surface === 'plaster' ? { min: 200, max: 400 } : { min: 150, max: 250 },
    cya: isSaltPool ? { min: 60, max: 80 } : { min: 30, max: 50 },
    salt: { min: 2700, max: 3400 },
  };
}

export function getRanges(pool) {
  return { ...getDefaultRanges(pool), ...pool.customRanges };
}

/** Total chlorine has no range of its own: it is judged against free chlorine. */
export function listRangeParams(pool) {
  return listPoolParams(pool).filter((param) => param !== 'tc');
}

export function getMidpoint({ min, max }) {
  return roundTo((min + max) / 2, 4);
}
