/** Rounds half up, ignoring binary noise: 87.14999999999999 is treated as 87.15. */
export function roundTo(value, decimalCount) {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale * (1 + 1e-12)) / scale;
}

export function roundToStep(value, step) {
  return roundTo(value / step, 0) * step;
}

export function clampNumber(value, min, max) {
  return Math.min(max, Math.max(min, value));
}

export function calculateSum(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

export function calculateMean(values) {
  return calculateSum(values) / values.length;
}
