import { getProductType } from './productTypes';
import {
  KILOGRAMS_PER_OUNCE,
  KILOGRAMS_PER_POUND,
  LITERS_PER_FLUID_OUNCE,
} from '../units/quantities';

/** 10,000 US gal. */
const REFERENCE_VOLUME_L = 37854;
export const ACID_FLUID_OUNCES_PER_PPM = 2.56;
export const SODA_ASH_PPM_PER_OUNCE = 0.7072;

const DRY_ACID_OUNCES_PER_FLUID_OUNCE = 1.345;
const PURE_KILOGRAMS_PER_PPM = REFERENCE_VOLUME_L / 1e6;

/**
 * Liters or kilograms of each product type, at its default strength, that change the reference
 * volume by 1 ppm. For acids and soda ash that is 1 ppm of alkalinity.
 */
const AMOUNTS_PER_PPM = {
  liquid_chlorine: 12.8 * LITERS_PER_FLUID_OUNCE,
  cal_hypo: PURE_KILOGRAMS_PER_PPM / 0.65,
  dichlor: PURE_KILOGRAMS_PER_PPM / 0.56,
  trichlor: PURE_KILOGRAMS_PER_PPM / 0.9,
  muriatic_acid: ACID_FLUID_OUNCES_PER_PPM * LITERS_PER_FLUID_OUNCE,
  dry_acid: ACID_FLUID_OUNCES_PER_PPM * DRY_ACID_OUNCES_PER_FLUID_OUNCE * KILOGRAMS_PER_OUNCE,
  soda_ash: KILOGRAMS_PER_OUNCE / SODA_ASH_PPM_PER_OUNCE,
  baking_soda: 0.14 * KILOGRAMS_PER_POUND,
  calcium_chloride: 0.09 * KILOGRAMS_PER_POUND,
  stabilizer: 0.083 * KILOGRAMS_PER_POUND,
  salt: 0.083 * KILOGRAMS_PER_POUND,
};

const ACID_DENSITIES = [
  { strengthPct: 0, gramsPerMl: 1 },
  { strengthPct: 14.5, gramsPerMl: 1.07 },
  { strengthPct: 20, gramsPerMl: 1.1 },
  { strengthPct: 28, gramsPerMl: 1.14 },
  { strengthPct: 31.45, gramsPerMl: 1.16 },
];

/** Interpolates linearly; above the table, its last segment is extended. */
function getAcidDensity(strengthPct) {
  const lowerIndex = ACID_DENSITIES.slice(0, -1).findLastIndex(
    (row) => row.strengthPct <= strengthPct,
  );
  const [lower, upper] = ACID_DENSITIES.slice(lowerIndex);
  const fraction = (strengthPct - lower.strengthPct) / (upper.strengthPct - lower.strengthPct);
  return lower.gramsPerMl + fraction * (upper.gramsPerMl - lower.gramsPerMl);
}

function getConcentration(type, strengthPct) {
  // Muriatic acid is labelled by mass but poured by volume.
  return type.id === 'muriatic_acid' ? strengthPct * getAcidDensity(strengthPct) : strengthPct;
}

/**
 * Returns the unrounded `{ amount, unit }`, in 'L' or 'kg', that changes `volumeL` by `deltaPpm`.
 * `stockUnit` tells dry acid from muriatic acid.
 */
export function calculateDose({ chemicalKind, strengthPct, volumeL, deltaPpm, stockUnit }) {
  const type = getProductType(chemicalKind, stockUnit);
  if (!type?.param) {
    throw new Error(`No dose formula for chemicalKind=${chemicalKind}, stockUnit=${stockUnit}`);
  }
  const [defaultStrengthPct] = type.strengthsPct;
  const strengthFactor =
    getConcentration(type, defaultStrengthPct) /
    getConcentration(type, strengthPct ?? defaultStrengthPct);
  const amount =
    AMOUNTS_PER_PPM[type.id] * deltaPpm * strengthFactor * (volumeL / REFERENCE_VOLUME_L);
  return { amount, unit: type.baseUnit };
}
