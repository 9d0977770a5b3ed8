import { createPool, NOW } from '../../dev/scenarios/factories';
import { buildPlan } from '../../src/domain/plan/buildPlan';

/** Returns a plan with the inputs that it was built from. The logs are given oldest first. */
export function createPlanContext({ tests = [], treatments = [], pool, now = NOW }) {
  const inputs = {
    pool: createPool(pool),
    tests: [...tests].reverse(),
    treatments: [...treatments].reverse(),
    recommendations: [],
    chemicals: [],
    now,
  };
  return { ...inputs, plan: buildPlan(inputs) };
}

export const ACID = {
  chemicalKind: 'ph_down',
  productName: 'Muriatic acid',
  quantity: 24,
  unit: 'fl oz',
};
export const BAKING_SODA = {
  chemicalKind: 'alk_up',
  productName: 'Baking soda',
  quantity: 7,
  unit: 'lb',
};
export const STABILIZER = {
  chemicalKind: 'stabilizer',
  productName: 'Stabilizer',
  quantity: 1,
  unit: 'lb',
};
