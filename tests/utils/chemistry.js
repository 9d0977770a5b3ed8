import { BALANCED_READINGS, createPool } from '../../dev/scenarios/factories';
import { buildRecommendations } from '../../src/domain/chemistry/buildRecommendations';
import { toDoseQuantity } from '../../src/domain/units/quantities';

/** Builds the steps for the reference pool, with every reading in range except those given. */
export function buildSteps(readings, { pool, ...options } = {}) {
  return buildRecommendations({
    pool: createPool(pool),
    readings: { ...BALANCED_READINGS, ...readings },
    ...options,
  });
}

/** Returns "25.6 fl oz liquid_chlorine" for a dose, and the hold reason or action for advice. */
export function summarizeStep(step) {
  if (step.amount === null) return step.holdReason ?? step.action;
  const { quantity, unit } = toDoseQuantity(step, 'imperial');
  return `${quantity} ${unit} ${step.chemicalKind}`;
}
