import { createAdviceStep, createDoseStep } from './steps';
import { getMidpoint } from '../ranges';

export function buildCalciumStep(context) {
  const { pool, water, ranges, statuses } = context;
  if (statuses.ch === 'high')
    return createAdviceStep(context, { param: 'ch', action: 'lower_calcium' });
  if (statuses.ch !== 'low') return null;

  const fields = { param: 'ch', action: 'raise_calcium', target: getMidpoint(ranges.ch) };
  const deltaPpm = fields.target - water.ch;
  if (deltaPpm <= 0) return createAdviceStep(context, { ...fields, holdReason: 'already_covered' });

  return createDoseStep(context, {
    ...fields,
    kinds: ['calcium'],
    deltaPpm,
    isOptional: pool.surface === 'vinyl',
  });
}
