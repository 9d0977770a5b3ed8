import { getCyanurateCharge } from './projection';
import { roundTo } from '../../utils/numbers';

export const ASSUMED_WATER_TEMP_C = 25;
const BALANCED_LIMIT = 0.3;

/** Returns the calcite saturation index, or null when the readings do not allow one. */
export function calculateSaturationIndex({
  ph,
  ta,
  ch,
  cya = 0,
  salt = 0,
  waterTempC = ASSUMED_WATER_TEMP_C,
}) {
  if (ph == null || ta == null || ch == null) return null;
  const carbonateAlkalinity = ta - 0.38772 * cya * getCyanurateCharge(ph);
  if (ch <= 0 || carbonateAlkalinity <= 0) return null;

  const ionicStrength = (1.5 * ch + ta) / 50045 + Math.max(0, salt - 1.168 * ch) / 58440;
  const activityTerm = (2.56 * Math.sqrt(ionicStrength)) / (1 + 1.65 * Math.sqrt(ionicStrength));
  const temperatureTerm = 1412.5 / (waterTempC + 273.15);
  return (
    ph - 6.9395 + Math.log10(ch) + Math.log10(carbonateAlkalinity) - activityTerm - temperatureTerm
  );
}

/** @returns {'corrosive' | 'balanced' | 'scaling'} judged on the two decimals that are shown. */
export function classifySaturationIndex(saturationIndex) {
  if (Math.abs(roundTo(saturationIndex, 2)) <= BALANCED_LIMIT) return 'balanced';
  return saturationIndex < 0 ? 'corrosive' : 'scaling';
}
