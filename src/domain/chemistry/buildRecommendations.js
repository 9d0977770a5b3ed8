import { listPoolParams } from './parameters';
import { createWater } from './projection';
import { getRanges } from './ranges';
import { getReadingStatus } from './readingStatus';
import { buildAlkalinityStep } from './rules/alkalinityRule';
import { buildCalciumStep } from './rules/calciumRule';
import { buildChlorineStep } from './rules/chlorineRule';
import { buildPhStep } from './rules/phRule';
import { buildSaltStep } from './rules/saltRule';
import { buildStabilizerStep } from './rules/stabilizerRule';
import { mapKeysToObject } from '../../utils/collections';

/** A plan has at most one step per slot, in this order. A slot is named after its reading. */
const RULES_BY_SLOT = {
  ta: buildAlkalinityStep,
  ph: buildPhStep,
  fc: buildChlorineStep,
  ch: buildCalciumStep,
  cya: buildStabilizerStep,
  salt: buildSaltStep,
};

export const STEP_SLOTS = Object.keys(RULES_BY_SLOT);

export function getStepSlot({ param }) {
  return param === 'tc' ? 'fc' : param;
}

/**
 * Returns the ordered steps for `readings`. Each dose is computed on the water that the earlier
 * steps leave. `amount` is unrounded, in 'L' or 'kg', and null for advice.
 *
 * @param {object} options
 * @param {object} [options.recentReadings] `readings`, with skipped pads filled from earlier tests.
 * @param {object} [options.water] The water now, after the doses that are already poured.
 * @param {string[]} [options.skippedSlots] Steps that are returned but do not change the water.
 * @param {string[]} [options.dosedSlots] Steps that are left out because they were poured.
 * @param {object} [options.productIds] The owner's product choice, by slot.
 */
export function buildRecommendations({
  pool,
  readings,
  chemicals = [],
  recentReadings = readings,
  water = createWater(recentReadings),
  skippedSlots = [],
  dosedSlots = [],
  productIds = {},
  hasRecentStabilizerDose = false,
}) {
  const ranges = getRanges(pool);
  const statuses = mapKeysToObject(listPoolParams(pool), (param) =>
    getReadingStatus(param, readings, ranges),
  );
  const context = {
    pool,
    readings,
    recentReadings,
    ranges,
    statuses,
    chemicals,
    hasRecentStabilizerDose,
  };

  const steps = [];
  let projectedWater = water;
  for (const slot of STEP_SLOTS) {
    if (dosedSlots.includes(slot)) continue;
    const step = RULES_BY_SLOT[slot]({
      ...context,
      water: projectedWater,
      productId: productIds[slot],
    });
    if (!step) continue;
    steps.push(step);
    if (!skippedSlots.includes(slot)) projectedWater = step.waterAfter;
  }
  return steps;
}
