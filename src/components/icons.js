import { getProductType } from '../domain/chemistry/productTypes';

/** By the kind of a task or treatment. */
export const WORK_ICONS = {
  test: 'test-tube',
  dose: 'beaker-plus-outline',
  shock: 'flash',
  vacuum: 'vacuum-outline',
  brush: 'broom',
  skim: 'leaf',
  filter: 'air-filter',
  backwash: 'water-sync',
  other: 'wrench-outline',
};

export const PRODUCT_TYPE_ICONS = {
  liquid_chlorine: 'water-outline',
  cal_hypo: 'flash-outline',
  dichlor: 'grain',
  trichlor: 'circle-double',
  muriatic_acid: 'bottle-tonic-outline',
  dry_acid: 'arrow-down-bold-box-outline',
  soda_ash: 'arrow-up-bold-box-outline',
  baking_soda: 'sack',
  calcium_chloride: 'cube-outline',
  stabilizer: 'shield-sun-outline',
  salt: 'shaker-outline',
  algaecide: 'sprout-outline',
  other: 'flask-outline',
};

export function getProductIcon({ kind, unit }) {
  return PRODUCT_TYPE_ICONS[getProductType(kind, unit).id];
}
