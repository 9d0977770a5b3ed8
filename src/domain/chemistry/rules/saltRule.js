import { createDoseStep, createReplacementStep } from './steps';
import { getMidpoint } from '../ranges';

export function buildSaltStep(context) {
  const { readings, ranges, statuses } = context;
  if (statuses.salt === 'high')
    return createReplacementStep(context, { param: 'salt', action: 'lower_salt' });
  if (statuses.salt !== 'low') return null;

  const target = getMidpoint(ranges.salt);
  return createDoseStep(context, {
    param: 'salt',
    action: 'raise_salt',
    kinds: ['salt'],
    target,
    deltaPpm: target - readings.salt,
  });
}
