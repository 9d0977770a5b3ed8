import { classifySaturationIndex } from '../../chemistry/saturationIndex';

function describeHold(step, { plan, formatter }) {
  switch (step.holdReason) {
    case 'not_projectable':
      return plan.steps.some(({ action }) => action === 'raise_alkalinity')
        ? {
            summary: 'Retest after the alkalinity step',
            text: 'With this little alkalinity, pH can swing too far to predict. Do the alkalinity step, then retest in 6 h to get an amount.',
          }
        : {
            summary: 'Retest to get an amount',
            text: 'From the alkalinity and stabilizer on record, the effect on pH cannot be predicted. Retest pH, alkalinity and stabilizer together, with a drop test if you can.',
          };
    case 'covered_by_baking_soda':
      return {
        summary: 'The baking soda covers it',
        text: `The baking soda alone should lift pH to about ${formatter.formatNumber(step.waterBefore.ph, 1)}. Add nothing more, and retest in 6 h.`,
      };
    case 'at_shock_level':
      return {
        summary: 'Already at shock level: add nothing',
        text: 'Free chlorine is already at shock level. Add no more, keep the pump on and the cover off, and retest tomorrow.',
      };
    case 'recent_stabilizer_dose':
      return {
        summary: 'Wait for the last dose to show',
        text: 'You added stabilizer less than 7 days before this test, and it takes that long to show. Add no more, and retest once the week is up.',
      };
    case 'ph_too_low':
      return {
        summary: 'Not today: pH would drop too far',
        text: `Your pool needs ${formatter.formatDose({ amount: step.totalAmount, unit: 'kg' })} of stabilizer in all. It is an acid and would push pH out of range today, so add it once pH and alkalinity are higher.`,
      };
    default:
      return {
        summary: 'Your other doses cover it',
        text: 'Your other doses should bring this reading into range. Add nothing more, and retest tomorrow.',
      };
  }
}

function describeReplacement(step, { pool, formatter }) {
  const percent = Math.max(1, Math.round(step.replacementFraction * 100));
  const volumeText = formatter.formatVolume(step.replacementFraction * pool.volumeL);
  const prevention =
    step.param === 'cya' ? 'Stop using tablets and dichlor, which add more.' : 'Add no more salt.';
  return {
    summary: `Replace about ${percent}% of the water`,
    text: `Only fresh water lowers it: about ${percent}% of the pool, or ${volumeText}. Confirm with a drop test first. Replace at most a third at a time, because a full drain can ruin a liner or lift a shell. ${prevention}`,
  };
}

function describeHighCalcium({ plan, formatter }) {
  const { saturationIndex } = plan;
  let outlook = 'Test pH and alkalinity too, to see whether scale is likely.';
  if (saturationIndex !== null) {
    const consequence =
      classifySaturationIndex(saturationIndex) === 'scaling'
        ? 'so scale can form: keep pH and alkalinity at the low end of their ranges'
        : 'so scale is unlikely for now';
    outlook = `Your saturation index is ${formatter.formatNumber(saturationIndex)}, ${consequence}.`;
  }
  return {
    summary: 'Watch for scale',
    text: `${outlook} Avoid cal-hypo, which adds calcium. Strips read total hardness, so confirm with a calcium drop test before replacing any water.`,
  };
}

/** Returns `{ summary, text }` for a step without an amount. */
export function describeAdvice(step, context) {
  if (step.holdReason) return describeHold(step, context);
  if (step.replacementFraction) return describeReplacement(step, context);
  if (step.action === 'lower_calcium') return describeHighCalcium(context);
  if (step.action === 'lower_alkalinity') {
    return {
      summary: 'It falls with each acid dose',
      text: 'Alkalinity falls a little with each acid dose for pH. Between doses, aerate by pointing the jets up or running a fountain. Never try to fix it with one large dose of acid.',
    };
  }
  const instruction =
    context.pool.sanitizer === 'salt' ? 'Turn the salt cell down' : 'Stop adding chlorine';
  return {
    summary: `${instruction} and wait`,
    text: `${instruction}, take out any tablets and leave the cover off. Sunlight brings chlorine down in a day or two. Retest tomorrow.`,
  };
}
