import { describeTrend, listTestsWith, measureTrend } from './trends';
import { roundTo } from '../../utils/numbers';
import { formatCount } from '../../utils/text';
import { PARAMETERS } from '../chemistry/parameters';
import { getMidpoint, getRanges } from '../chemistry/ranges';
import { STABILIZED_KINDS } from '../chemistry/rules/chlorineRule';

const MIN_TREND_DAYS = 3;
const MIN_PH_RISE = 0.3;
const MIN_CYA_RISE_PPM = 15;
const MIN_TA_FALL_PPM = 30;
const MAX_DILUTED_RATIO = 0.85;

export function detectPhRise({ pool, tests, formatter }) {
  const sample = listTestsWith(tests, ['ph'], 4);
  if (sample.length < 4) return null;

  const ranges = getRanges(pool);
  const trend = measureTrend(sample, 'ph');
  const isSteady =
    trend.fallCount === 0 && trend.riseCount >= 2 && trend.dayCount >= MIN_TREND_DAYS;
  // A rise that ends at or below the target is a correction, not a drift.
  const isDrift =
    roundTo(trend.end - trend.start, 2) >= MIN_PH_RISE && trend.end > getMidpoint(ranges.ph);
  if (!isSteady || !isDrift) return null;
  return {
    title: 'Your pH keeps rising',
    text: `It climbed ${describeTrend(trend, formatter)}. Keep alkalinity near ${formatter.formatNumber(ranges.ta.min)} ppm and run fountains less, and it will rise more slowly.`,
  };
}

export function detectFallingAlkalinity({ pool, tests, formatter }) {
  const sample = listTestsWith(tests, ['ta'], 3);
  if (sample.length < 3) return null;

  const trend = measureTrend(sample, 'ta');
  const isFalling = trend.riseCount === 0 && trend.start - trend.end >= MIN_TA_FALL_PPM;
  if (!isFalling || trend.dayCount < MIN_TREND_DAYS || trend.end >= getRanges(pool).ta.min)
    return null;
  return {
    title: 'Alkalinity is slipping',
    text: `It fell ${describeTrend(trend, formatter)}. Raise it first, and pH will hold steadier.`,
  };
}

export function detectStabilizerRise({ pool, tests, treatments, formatter }) {
  const sample = listTestsWith(tests, ['cya'], Infinity);
  if (sample.length < 3) return null;

  const trend = measureTrend(sample, 'cya');
  const doseCount = treatments.filter(
    ({ chemicalKind, at }) => STABILIZED_KINDS.includes(chemicalKind) && at >= trend.startAt,
  ).length;
  const isRising =
    trend.end - trend.start >= MIN_CYA_RISE_PPM && trend.end > getMidpoint(getRanges(pool).cya);
  if (!isRising || doseCount === 0) return null;
  return {
    title: 'Stabilizer is creeping up',
    text: `It rose ${describeTrend(trend, formatter)}, over ${formatCount(doseCount, 'dose')} of tablets or dichlor. Switch to liquid chlorine, which adds none.`,
  };
}

function isDiluted({ start, end, dayCount }) {
  return start > 0 && end <= start * MAX_DILUTED_RATIO && dayCount >= MIN_TREND_DAYS;
}

export function detectDilution({ tests, formatter }) {
  const { formatNumber } = formatter;
  for (const param of ['ch', 'salt']) {
    const sample = listTestsWith(tests, ['cya', param], 5);
    if (sample.length < 3) continue;

    const stabilizerTrend = measureTrend(sample, 'cya');
    const trend = measureTrend(sample, param);
    if (!isDiluted(stabilizerTrend) || !isDiluted(trend)) continue;
    const name = PARAMETERS[param].shortLabel.toLowerCase();
    return {
      title: 'You may be losing water',
      text: `Stabilizer fell ${describeTrend(stabilizerTrend, formatter)}, and ${name} from ${formatNumber(trend.start)} to ${formatNumber(trend.end)}. Neither evaporates. Unless you drained or had heavy rain, check for a leak.`,
    };
  }
  return null;
}
