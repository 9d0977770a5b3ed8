import { takeWhile } from '../../utils/collections';
import { getElapsedDays, getWindowStart } from '../../utils/dates';
import { calculateSum } from '../../utils/numbers';
import { formatCount } from '../../utils/text';
import { convertQuantity, getBaseUnit } from '../units/quantities';

const RATE_WINDOW_DAYS = 60;
const MIN_DOSE_COUNT = 2;
const MIN_SPAN_DAYS = 7;

/** Returns how long the stock lasts at the recent rate, or null without enough doses. */
export function estimateDaysLeft(chemical, treatments, now) {
  const windowStart = getWindowStart(now, RATE_WINDOW_DAYS);
  const doses = takeWhile(treatments, ({ at }) => at >= windowStart).filter(
    ({ chemicalId, unit }) =>
      chemicalId === chemical.id && getBaseUnit(unit) === getBaseUnit(chemical.unit),
  );
  if (doses.length < MIN_DOSE_COUNT) return null;

  // The oldest dose opens the measured span, so it is not part of the use within it.
  const spanDays = getElapsedDays(doses[doses.length - 1].at, now);
  const usedQuantity = calculateSum(
    doses.slice(0, -1).map(({ quantity, unit }) => convertQuantity(quantity, unit, chemical.unit)),
  );
  if (spanDays < MIN_SPAN_DAYS || usedQuantity === 0) return null;
  return chemical.quantity / (usedQuantity / spanDays);
}

export function describeDaysLeft(daysLeft) {
  if (daysLeft < 1) return 'Lasts less than a day';
  if (daysLeft < 14) return `Lasts about ${formatCount(Math.round(daysLeft), 'day')}`;
  if (daysLeft < 60) return `Lasts about ${Math.round(daysLeft / 7)} weeks`;
  return daysLeft < 365 ? `Lasts about ${Math.round(daysLeft / 30)} months` : 'Lasts over a year';
}
