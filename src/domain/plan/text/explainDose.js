import { listInputParams } from './describeDose';
import { lowerFirstLetter } from '../../../utils/text';
import { formatReading, PARAMETERS } from '../../chemistry/parameters';
import { formatProductLabel } from '../../chemistry/products';
import { getRanges } from '../../chemistry/ranges';

const CAP_REASONS = {
  raise_alkalinity:
    'One dose raises alkalinity by at most 50 ppm, so a misread pad cannot overshoot far.',
  raise_ph: 'More soda ash at once can cloud the water, so one dose is limited.',
  lower_ph: 'One dose of acid is limited, because pH falls faster the more you add.',
  shock:
    'A shock stops at 20 ppm, or at 10 ppm with little stabilizer, to protect the pool’s surface.',
  raise_stabilizer: 'Stabilizer is an acid. This is the most that keeps your pH in range today.',
};

function describeGoal(step, { pool, formatter }) {
  const { slot } = step;
  const readingText = formatReading(slot, step.reading, formatter);
  const targetText = formatReading(slot, step.target, formatter);
  if (step.action === 'shock') {
    return `Combined chlorine, total minus free, is ${formatter.formatNumber(step.combinedPpm)} ppm. Clearing it takes ten times as much free chlorine, so this step raises it from ${readingText} to ${targetText}.`;
  }
  return `${PARAMETERS[slot].shortLabel} read ${readingText}. Your range is ${formatter.formatRange(getRanges(pool)[slot])}, and this step aims for ${targetText}.`;
}

function describeEffect(step, { pool, formatter }) {
  const { formatNumber } = formatter;
  const productText = lowerFirstLetter(formatProductLabel(step.product, formatter));
  const doseText = `${formatter.formatDose(step)} of ${productText}`;
  const volumeText = formatter.formatVolume(pool.volumeL);
  if (step.slot !== 'ph') {
    return `In your ${volumeText}, ${doseText} adds ${formatNumber(step.deltaPpm, 1)} ppm.`;
  }
  const { waterBefore, waterAfter } = step;
  return `In your ${volumeText}, with alkalinity at ${formatNumber(waterBefore.ta, 0)} ppm by this step, ${doseText} moves pH from about ${formatNumber(waterBefore.ph, 1)} to about ${formatNumber(waterAfter.ph, 1)}.`;
}

function listEarlierReadings(step, { plan, formatter }) {
  return listInputParams(step).flatMap((param) => {
    const test = plan.testsByParam[param];
    if (!test || test.id === step.test.id) return [];
    return [
      `${PARAMETERS[param].shortLabel} is projected from your ${formatter.formatMonthDay(test.takenAt)} reading of ${formatReading(param, test[param], formatter)}.`,
    ];
  });
}

/** Returns the paragraphs of "Why this amount?". */
export function explainDose(step, context) {
  return [
    describeGoal(step, context),
    describeEffect(step, context),
    ...(step.isCapped ? [CAP_REASONS[step.action]] : []),
    ...listEarlierReadings(step, context),
  ];
}
