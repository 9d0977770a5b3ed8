import { getBaseUnit } from '../units/quantities';

/**
 * A product type is a chemical kind in one physical form. `param` is the reading that it corrects.
 * `baseUnit` is 'L' for a liquid and 'kg' for a solid; a type without one comes in both forms.
 * `strengthsPct` lists common strengths, the default first. The types of a param are in order of
 * preference.
 */
export const PRODUCT_TYPES = [
  {
    id: 'liquid_chlorine',
    kind: 'liquid_chlorine',
    name: 'Liquid chlorine',
    aliases: 'sodium hypochlorite or plain bleach',
    param: 'fc',
    baseUnit: 'L',
    strengthsPct: [10, 12.5, 6],
  },
  {
    id: 'cal_hypo',
    kind: 'cal_hypo',
    name: 'Cal-hypo',
    aliases: 'calcium hypochlorite',
    param: 'fc',
    baseUnit: 'kg',
    strengthsPct: [65],
  },
  {
    id: 'dichlor',
    kind: 'dichlor',
    name: 'Dichlor',
    aliases: 'stabilized chlorine granules',
    param: 'fc',
    baseUnit: 'kg',
    strengthsPct: [56],
  },
  {
    id: 'trichlor',
    kind: 'trichlor',
    name: 'Trichlor tablets',
    aliases: 'chlorine tablets or pucks',
    param: 'fc',
    baseUnit: 'kg',
    strengthsPct: [90],
  },
  {
    id: 'muriatic_acid',
    kind: 'ph_down',
    name: 'Muriatic acid',
    aliases: 'hydrochloric acid',
    param: 'ph',
    baseUnit: 'L',
    strengthsPct: [31.45, 20, 14.5],
  },
  {
    id: 'dry_acid',
    kind: 'ph_down',
    name: 'Dry acid',
    aliases: 'pH down or sodium bisulfate',
    param: 'ph',
    baseUnit: 'kg',
    strengthsPct: [93.2],
  },
  {
    id: 'soda_ash',
    kind: 'ph_up',
    name: 'Soda ash',
    aliases: 'pH up or sodium carbonate',
    param: 'ph',
    baseUnit: 'kg',
    strengthsPct: [100],
  },
  {
    id: 'baking_soda',
    kind: 'alk_up',
    name: 'Baking soda',
    aliases: 'alkalinity up or sodium bicarbonate',
    param: 'ta',
    baseUnit: 'kg',
    strengthsPct: [100],
  },
  {
    id: 'calcium_chloride',
    kind: 'calcium',
    name: 'Calcium chloride',
    aliases: 'hardness increaser',
    param: 'ch',
    baseUnit: 'kg',
    strengthsPct: [100, 77],
  },
  {
    id: 'stabilizer',
    kind: 'stabilizer',
    name: 'Stabilizer',
    aliases: 'conditioner or cyanuric acid (CYA)',
    param: 'cya',
    baseUnit: 'kg',
    strengthsPct: [100],
  },
  {
    id: 'salt',
    kind: 'salt',
    name: 'Pool salt',
    param: 'salt',
    baseUnit: 'kg',
    strengthsPct: [100],
  },
  { id: 'algaecide', kind: 'algaecide', name: 'Algaecide', strengthsPct: [] },
  { id: 'other', kind: 'other', name: 'Other', strengthsPct: [] },
];

/**
 * Returns the type of `kind` that is measured in `unit`, or its first type without `unit`.
 * Returns undefined when the kind does not come in that form.
 */
export function getProductType(kind, unit) {
  const baseUnit = unit && getBaseUnit(unit);
  return PRODUCT_TYPES.find(
    (type) => type.kind === kind && (!baseUnit || !type.baseUnit || type.baseUnit === baseUnit),
  );
}

/** Returns the param that a treatment changes, or undefined. A shock may name no product. */
export function getTreatedParam(treatment) {
  if (treatment.chemicalKind) {
    const { param } = getProductType(treatment.chemicalKind);
    if (param) return param;
  }
  return treatment.kind === 'shock' ? 'fc' : undefined;
}
