import { createAdviceStep, createDoseStep, createReplacementStep } from './steps';
import { calculatePpmToReachPh, isProjectable } from '../projection';
import { getMidpoint } from '../ranges';

const MIN_PARTIAL_DOSE_PPM = 10;

export function buildStabilizerStep(context) {
  const { water, ranges, statuses, hasRecentStabilizerDose } = context;
  if (statuses.cya === 'high')
    return createReplacementStep(context, { param: 'cya', action: 'lower_stabilizer' });
  if (statuses.cya !== 'low') return null;

  const fields = { param: 'cya', action: 'raise_stabilizer', target: getMidpoint(ranges.cya) };
  const createHeldStep = (holdReason) => createAdviceStep(context, { ...fields, holdReason });
  const neededPpm = fields.target - water.cya;
  if (hasRecentStabilizerDose) return createHeldStep('recent_stabilizer_dose');
  if (neededPpm <= 0) return createHeldStep('already_covered');
  if (!isProjectable(water)) return createHeldStep('not_projectable');

  // Stabilizer is an acid, so the pH range limits the dose.
  const limitPpm = calculatePpmToReachPh(water, 'stabilizer', ranges.ph.min);
  const doseFields = { ...fields, kinds: ['stabilizer'], neededPpm };
  if (limitPpm < Math.min(neededPpm, MIN_PARTIAL_DOSE_PPM)) {
    const { totalAmount } = createDoseStep(context, { ...doseFields, deltaPpm: neededPpm });
    return { ...createHeldStep('ph_too_low'), totalAmount };
  }
  return createDoseStep(context, { ...doseFields, deltaPpm: Math.min(neededPpm, limitPpm) });
}
