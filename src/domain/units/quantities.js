import { roundTo } from '../../utils/numbers';

export const LITERS_PER_GALLON = 3.785411784;
export const LITERS_PER_FLUID_OUNCE = LITERS_PER_GALLON / 128;
export const KILOGRAMS_PER_POUND = 0.45359237;
export const KILOGRAMS_PER_OUNCE = KILOGRAMS_PER_POUND / 16;

/** `factor` is the unit's size in its base unit. */
const UNITS = {
  L: { baseUnit: 'L', factor: 1, system: 'metric', doseDecimalCount: 1 },
  mL: { baseUnit: 'L', factor: 0.001, system: 'metric', doseDecimalCount: 0 },
  gal: { baseUnit: 'L', factor: LITERS_PER_GALLON, system: 'imperial', doseDecimalCount: 1 },
  'fl oz': {
    baseUnit: 'L',
    factor: LITERS_PER_FLUID_OUNCE,
    system: 'imperial',
    doseDecimalCount: 1,
  },
  kg: { baseUnit: 'kg', factor: 1, system: 'metric', doseDecimalCount: 1 },
  g: { baseUnit: 'kg', factor: 0.001, system: 'metric', doseDecimalCount: 0 },
  lb: { baseUnit: 'kg', factor: KILOGRAMS_PER_POUND, system: 'imperial', doseDecimalCount: 1 },
  oz: { baseUnit: 'kg', factor: KILOGRAMS_PER_OUNCE, system: 'imperial', doseDecimalCount: 1 },
};

/** An amount under `threshold` large units is shown in the small unit. */
const DISPLAY_SCALES = {
  metric: {
    L: { largeUnit: 'L', smallUnit: 'mL', threshold: 0.5 },
    kg: { largeUnit: 'kg', smallUnit: 'g', threshold: 0.5 },
  },
  imperial: {
    L: { largeUnit: 'gal', smallUnit: 'fl oz', threshold: 1 },
    kg: { largeUnit: 'lb', smallUnit: 'oz', threshold: 1 },
  },
};

/** Returns 'L' for a unit of volume and 'kg' for a unit of mass. */
export function getBaseUnit(unit) {
  return UNITS[unit].baseUnit;
}

/** Lists the units of `baseUnit`, or all units without it, those of `unitSystem` first. */
export function listUnits(unitSystem, baseUnit) {
  const units = Object.keys(UNITS).filter((unit) => !baseUnit || getBaseUnit(unit) === baseUnit);
  const isPreferred = (unit) => UNITS[unit].system === unitSystem;
  return [...units.filter(isPreferred), ...units.filter((unit) => !isPreferred(unit))];
}

/** Returns the unit in which owners usually measure a dose of a product stocked in `unit`. */
export function getDoseEntryUnit(unit, unitSystem) {
  return toDoseQuantity({ amount: 1, unit: getBaseUnit(unit) }, unitSystem).unit;
}

export function convertQuantity(quantity, sourceUnit, targetUnit) {
  if (sourceUnit === targetUnit) return quantity;
  if (getBaseUnit(sourceUnit) !== getBaseUnit(targetUnit)) {
    throw new Error(`Cannot convert sourceUnit=${sourceUnit} to targetUnit=${targetUnit}`);
  }
  return (quantity * UNITS[sourceUnit].factor) / UNITS[targetUnit].factor;
}

/** Returns the rounded `{ quantity, unit }` that is shown, logged and deducted. It is never 0. */
export function toDoseQuantity({ amount, unit: sourceUnit }, unitSystem) {
  const { largeUnit, smallUnit, threshold } = DISPLAY_SCALES[unitSystem][getBaseUnit(sourceUnit)];
  const isSmall = roundTo(convertQuantity(amount, sourceUnit, largeUnit), 3) < threshold;
  const unit = isSmall ? smallUnit : largeUnit;
  const { doseDecimalCount } = UNITS[unit];
  const quantity = roundTo(convertQuantity(amount, sourceUnit, unit), doseDecimalCount);
  return { quantity: Math.max(quantity, 1 / 10 ** doseDecimalCount), unit };
}
