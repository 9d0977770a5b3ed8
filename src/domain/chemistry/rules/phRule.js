import { createAdviceStep, createDoseStep } from './steps';
import { ACID_FLUID_OUNCES_PER_PPM, SODA_ASH_PPM_PER_OUNCE } from '../calculateDose';
import { calculatePpmToReachPh, isProjectable } from '../projection';
import { getMidpoint } from '../ranges';

// Amounts are per 10,000 US gal, converted to ppm of alkalinity.
const MAX_SODA_ASH_PPM = 24 * SODA_ASH_PPM_PER_OUNCE;
const MAX_ACID_PPM = 32 / ACID_FLUID_OUNCES_PER_PPM;
const ACID_TABLE_STEP = { ppm: 12 / ACID_FLUID_OUNCES_PER_PPM, phDrop: 0.2, ta: 100 };
const MAX_PH_DROP = 2 * ACID_TABLE_STEP.phDrop;
// The projection is accurate to about this much pH.
const PH_MARGIN = 0.1;
const PH_OVERSHOOT_TOLERANCE = 0.05;

function getTableDosePpm(phDrop, ta) {
  return ACID_TABLE_STEP.ppm * (phDrop / ACID_TABLE_STEP.phDrop) * (ta / ACID_TABLE_STEP.ta);
}

function buildAcidStep(context, fields) {
  const { water, ranges, statuses } = context;
  const neededPpm = getTableDosePpm(water.ph - fields.target, water.ta);
  // In a very narrow custom range, the margin above the minimum would lie above the target.
  const floorPh = Math.min(ranges.ph.min + PH_MARGIN, fields.target);
  const deltaPpm = Math.min(
    neededPpm,
    getTableDosePpm(MAX_PH_DROP, water.ta),
    MAX_ACID_PPM,
    calculatePpmToReachPh(water, 'ph_down', floorPh),
  );
  if (deltaPpm <= 0) return createAdviceStep(context, { ...fields, holdReason: 'already_covered' });

  const offsetsBakingSoda = statuses.ph !== 'high';
  return createDoseStep(context, {
    ...fields,
    kinds: ['ph_down'],
    neededPpm,
    deltaPpm,
    offsetsBakingSoda,
  });
}

function buildSodaAshStep(context, fields) {
  const { water, ranges } = context;
  if (water.ph >= Math.max(ranges.ph.min, fields.target - PH_MARGIN)) {
    return createAdviceStep(context, { ...fields, holdReason: 'covered_by_baking_soda' });
  }
  const neededPpm = calculatePpmToReachPh(water, 'ph_up', fields.target);
  const deltaPpm = Math.min(neededPpm, MAX_SODA_ASH_PPM);
  return createDoseStep(context, { ...fields, kinds: ['ph_up'], neededPpm, deltaPpm });
}

export function buildPhStep(context) {
  const { water, ranges, statuses } = context;
  if (statuses.ph === null) return null;

  const needsAcid = statuses.ph === 'high' || water.ph > ranges.ph.max + PH_OVERSHOOT_TOLERANCE;
  if (!needsAcid && statuses.ph === 'ok') return null;

  const fields = {
    param: 'ph',
    action: needsAcid ? 'lower_ph' : 'raise_ph',
    target: getMidpoint(ranges.ph),
  };
  if (!isProjectable(water))
    return createAdviceStep(context, { ...fields, holdReason: 'not_projectable' });
  return needsAcid ? buildAcidStep(context, fields) : buildSodaAshStep(context, fields);
}
