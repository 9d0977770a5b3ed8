import { formatCount } from '../../../utils/text';
import { listOpenSteps } from '../buildPlan';

export const VERDICT_TITLES = {
  hold: 'Hold off on swimming',
  test: 'Test first, then swim',
  ok: 'Looks good for a swim',
};

export const MISREAD_MESSAGE =
  'Total chlorine cannot be lower than free chlorine, so one pad was misread. Try another strip.';

export const SATURATION_TEXTS = {
  corrosive: { title: 'Corrosive', text: 'This water can etch plaster and wear metal parts.' },
  balanced: { title: 'Balanced', text: 'This water neither wears surfaces nor leaves scale.' },
  scaling: {
    title: 'Scaling',
    text: 'This water can leave scale on tile, heaters and salt cells.',
  },
};

export function describeVerdict({ reason, until, needsRetest }, formatter) {
  if (!until) return reason;
  return `${reason} until ${formatter.formatTime(until)}${needsRetest ? ', then test' : ''}`;
}

/** Returns "2 of 3 steps left", or null when none is. */
export function describeProgress(plan) {
  const openCount = listOpenSteps(plan).length;
  return openCount > 0 ? `${openCount} of ${formatCount(plan.steps.length, 'step')} left` : null;
}
