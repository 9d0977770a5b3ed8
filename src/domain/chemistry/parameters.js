export const PARAMETERS = {
  fc: { label: 'Free chlorine', shortLabel: 'Free chlorine', unit: 'ppm' },
  tc: { label: 'Total chlorine', shortLabel: 'Total chlorine', unit: 'ppm' },
  ph: { label: 'pH', shortLabel: 'pH', unit: '' },
  ta: { label: 'Total alkalinity', shortLabel: 'Alkalinity', unit: 'ppm' },
  ch: { label: 'Calcium hardness', shortLabel: 'Hardness', unit: 'ppm' },
  cya: { label: 'Stabilizer (CYA)', shortLabel: 'Stabilizer', unit: 'ppm' },
  salt: { label: 'Salt', shortLabel: 'Salt', unit: 'ppm' },
};

export const ALL_PARAMS = Object.keys(PARAMETERS);
const CHLORINE_POOL_PARAMS = ALL_PARAMS.filter((param) => param !== 'salt');

export function listPoolParams(pool) {
  return pool.sanitizer === 'salt' ? ALL_PARAMS : CHLORINE_POOL_PARAMS;
}

export function listMeasuredParams(readings) {
  return ALL_PARAMS.filter((param) => readings[param] != null);
}

/** Lists every pad of the pool, hidden ones too, in the order of the owner's strip. */
export function listOrderedPads(pool) {
  const poolParams = listPoolParams(pool);
  const orderedParams = new Set([...(pool.padOrder ?? []), ...poolParams]);
  return [...orderedParams].filter((param) => poolParams.includes(param));
}

export function listVisiblePads(pool) {
  const orderedPads = listOrderedPads(pool);
  const visiblePads = orderedPads.filter((param) => !pool.hiddenPads?.includes(param));
  // A pool that showed only the salt pad has none left after its sanitizer changes.
  return visiblePads.length > 0 ? visiblePads : orderedPads;
}

/** Returns "80 ppm", or "7.4" for pH. */
export function formatReading(param, value, formatter) {
  return `${formatter.formatNumber(value)} ${PARAMETERS[param].unit}`.trim();
}
