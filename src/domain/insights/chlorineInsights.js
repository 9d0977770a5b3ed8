import { listTestsWith } from './trends';
import { calculateMean, roundTo } from '../../utils/numbers';
import { getRanges } from '../chemistry/ranges';
import { getCombinedChlorine, hasHighCombinedChlorine } from '../chemistry/readingStatus';

const MIN_FC_PER_CYA = { chlorine: 0.075, salt: 0.045 };

export function detectRepeatedCombinedChlorine({ tests, formatter }) {
  const sample = listTestsWith(tests, ['fc', 'tc'], 5);
  const highTests = sample.filter(hasHighCombinedChlorine);
  if (sample.length < 3 || highTests.length < 2) return null;

  const peakText = formatter.formatNumber(Math.max(...highTests.map(getCombinedChlorine)));
  return {
    title: 'Combined chlorine keeps coming back',
    text: `It was high in ${highTests.length} of your last ${sample.length} tests, up to ${peakText} ppm. Clean the filter, clear out leaves, and leave the cover off after a shock.`,
  };
}

export function detectFrequentLowChlorine({ pool, tests, formatter }) {
  const { min } = getRanges(pool).fc;
  const sample = listTestsWith(tests, ['fc'], 6);
  const lowCount = sample.filter(({ fc }) => fc < min).length;
  if (sample.length < 4 || lowCount < sample.length / 2) return null;

  const advice =
    pool.sanitizer === 'salt'
      ? 'Turn the salt cell up or run the pump longer.'
      : 'Add smaller doses more often, in the evening.';
  return {
    title: 'Chlorine is often low',
    text: `It was under ${formatter.formatNumber(min)} ppm in ${lowCount} of your last ${sample.length} tests. ${advice}`,
  };
}

export function detectLowChlorineForStabilizer({ pool, tests, formatter }) {
  const { formatNumber } = formatter;
  const [stabilizerTest] = listTestsWith(tests, ['cya'], 1);
  const sample = listTestsWith(tests, ['fc'], 3);
  if (!stabilizerTest || sample.length < 3) return null;

  const { cya } = stabilizerTest;
  const neededFc = roundTo(cya * MIN_FC_PER_CYA[pool.sanitizer], 1);
  const meanFc = roundTo(calculateMean(sample.map(({ fc }) => fc)), 1);
  if (meanFc >= neededFc) return null;

  // The advice never asks for more chlorine than the pool's range allows.
  const { max } = getRanges(pool).fc;
  const advice =
    neededFc <= max
      ? 'Keep chlorine at least that high to hold off algae.'
      : `Keep chlorine near ${formatNumber(max)} ppm, and lower the stabilizer with fresh water.`;
  return {
    title: 'Chlorine is low for your stabilizer',
    text: `You average ${formatNumber(meanFc)} ppm, and ${formatNumber(cya)} ppm of stabilizer calls for ${formatNumber(neededFc)}. ${advice}`,
  };
}
