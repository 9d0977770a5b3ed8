import { createAdviceStep, createDoseStep } from './steps';
import { roundTo } from '../../../utils/numbers';
import { getMidpoint } from '../ranges';
import { getCombinedChlorine } from '../readingStatus';

const SHOCK_KINDS = ['liquid_chlorine', 'cal_hypo'];
export const STABILIZED_KINDS = ['dichlor', 'trichlor'];
const SHOCK_MULTIPLIER = 10;
const MAX_SHOCK_PPM = 20;
const MAX_UNSTABILIZED_SHOCK_PPM = 10;
const MIN_CYA_FOR_FULL_SHOCK_PPM = 30;
const HIGH_CYA_PPM = 50;
export const MIN_STABILIZED_FC_PPM = 2;

function listAvoidedKinds({ recentReadings, ranges }) {
  return [
    ...(recentReadings.cya >= ranges.cya.max ? STABILIZED_KINDS : []),
    ...(recentReadings.ch >= ranges.ch.max ? ['cal_hypo'] : []),
  ];
}

function buildShockStep(context, cya) {
  const { fc } = context.readings;
  const combinedPpm = getCombinedChlorine(context.readings);
  const fullTarget = roundTo(SHOCK_MULTIPLIER * combinedPpm, 6);
  const limitPpm = cya < MIN_CYA_FOR_FULL_SHOCK_PPM ? MAX_UNSTABILIZED_SHOCK_PPM : MAX_SHOCK_PPM;
  const target = Math.min(fullTarget, limitPpm);
  const fields = { param: 'tc', action: 'shock', reading: fc, target, combinedPpm };
  if (target <= fc) return createAdviceStep(context, { ...fields, holdReason: 'at_shock_level' });

  return createDoseStep(context, {
    ...fields,
    kinds: SHOCK_KINDS,
    avoidedKinds: listAvoidedKinds(context),
    neededPpm: fullTarget - fc,
    deltaPpm: target - fc,
  });
}

/** Covers free and total chlorine together, so a plan never has two chlorine steps. */
export function buildChlorineStep(context) {
  const { readings, recentReadings, ranges, statuses } = context;
  const cya = recentReadings.cya ?? 0;
  if (statuses.tc === 'high') return buildShockStep(context, cya);
  if (statuses.fc === 'high')
    return createAdviceStep(context, { param: 'fc', action: 'lower_chlorine' });

  const target = cya > HIGH_CYA_PPM ? ranges.fc.max : getMidpoint(ranges.fc);
  const isTopUp =
    statuses.fc === 'ok' && cya > 0 && readings.fc < Math.min(MIN_STABILIZED_FC_PPM, target);
  if (statuses.fc !== 'low' && !isTopUp) return null;

  return createDoseStep(context, {
    param: 'fc',
    action: isTopUp ? 'top_up_chlorine' : 'raise_chlorine',
    isOptional: isTopUp,
    kinds: [...SHOCK_KINDS, ...STABILIZED_KINDS],
    avoidedKinds: listAvoidedKinds(context),
    target,
    deltaPpm: target - readings.fc,
  });
}
