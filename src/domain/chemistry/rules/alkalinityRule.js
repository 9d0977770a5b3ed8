import { createAdviceStep, createDoseStep } from './steps';
import { getMidpoint } from '../ranges';

const MAX_INCREASE_PPM = 50;

export function buildAlkalinityStep(context) {
  const { readings, ranges, statuses } = context;
  if (statuses.ta === 'high')
    return createAdviceStep(context, { param: 'ta', action: 'lower_alkalinity' });
  if (statuses.ta !== 'low') return null;

  // Soda ash follows when pH is low, and adds alkalinity of its own.
  const target = statuses.ph === 'low' ? ranges.ta.min : getMidpoint(ranges.ta);
  const neededPpm = target - readings.ta;
  return createDoseStep(context, {
    param: 'ta',
    action: 'raise_alkalinity',
    kinds: ['alk_up'],
    target,
    neededPpm,
    deltaPpm: Math.min(neededPpm, MAX_INCREASE_PPM),
  });
}
