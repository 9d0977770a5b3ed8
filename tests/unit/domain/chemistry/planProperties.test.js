import * as fc from 'fast-check';

import { createPool } from '../../../../dev/scenarios/factories';
import {
  buildRecommendations,
  getStepSlot,
} from '../../../../src/domain/chemistry/buildRecommendations';
import { createWater } from '../../../../src/domain/chemistry/projection';
import { listOutOfRangeParams } from '../../../../src/domain/chemistry/readingStatus';
import { convertQuantity } from '../../../../src/domain/units/quantities';
import { simulatePh } from '../../../utils/simulatePh';

function createReadingArbitrary(min, max, divisor = 1) {
  const values = fc
    .noBias(fc.integer({ min: min * divisor, max: max * divisor }))
    .map((value) => value / divisor);
  return fc.option(values, { nil: undefined });
}

const scenarios = fc.record({
  pool: fc
    .record({
      sanitizer: fc.constantFrom('chlorine', 'salt'),
      surface: fc.constantFrom('plaster', 'vinyl', 'fiberglass'),
      volumeL: fc.integer({ min: 1000, max: 500000 }),
    })
    .map(createPool),
  readings: fc.record({
    fc: createReadingArbitrary(0, 12, 10),
    tc: createReadingArbitrary(0, 12, 10),
    ph: createReadingArbitrary(6, 9, 10),
    ta: fc.oneof(createReadingArbitrary(0, 120), createReadingArbitrary(0, 500)),
    ch: createReadingArbitrary(0, 1000),
    cya: fc.oneof(createReadingArbitrary(0, 60), createReadingArbitrary(0, 500)),
    salt: createReadingArbitrary(0, 6000),
  }),
});

function assertForEveryPlan(checkPlan) {
  fc.assert(
    fc.property(scenarios, (scenario) => checkPlan(buildRecommendations(scenario), scenario)),
    { numRuns: 1500 },
  );
}

test('steps are in the order alkalinity, pH, chlorine, calcium, stabilizer, salt', () => {
  assertForEveryPlan((steps) => {
    const slots = steps.map(getStepSlot);
    expect(slots).toEqual(
      ['ta', 'ph', 'fc', 'ch', 'cya', 'salt'].filter((slot) => slots.includes(slot)),
    );
  });
});

test('a plan has at most one chlorine step', () => {
  assertForEveryPlan((steps) => {
    expect(
      steps.filter(({ param }) => param === 'fc' || param === 'tc').length,
    ).toBeLessThanOrEqual(1);
  });
});

test('every out-of-range reading has a step', () => {
  assertForEveryPlan((steps, { pool, readings }) => {
    const expectedSlots = listOutOfRangeParams(readings, pool).map((param) =>
      getStepSlot({ param }),
    );
    expect(steps.map(getStepSlot)).toEqual(expect.arrayContaining(expectedSlots));
  });
});

test('a skipped pad has no step', () => {
  assertForEveryPlan((steps, { readings }) => {
    expect(steps.filter(({ param }) => readings[param] === undefined)).toEqual([]);
  });
});

test('amounts are finite and positive', () => {
  assertForEveryPlan((steps) => {
    expect(
      steps.filter(({ amount }) => amount !== null && !(Number.isFinite(amount) && amount > 0)),
    ).toEqual([]);
  });
});

test('amounts stay within their caps per 10,000 gal', () => {
  const caps = {
    alk_up: [7, 'lb'],
    ph_up: [24, 'oz'],
    ph_down: [32, 'fl oz'],
    liquid_chlorine: [256, 'fl oz'],
  };
  assertForEveryPlan((steps, { pool }) => {
    for (const { chemicalKind, amount, unit } of steps.filter((step) => caps[step.chemicalKind])) {
      const [limit, limitUnit] = caps[chemicalKind];
      expect((convertQuantity(amount, unit, limitUnit) * 37854) / pool.volumeL).toBeLessThan(
        limit + 1e-6,
      );
    }
  });
});

test('amounts are linear in volume', () => {
  assertForEveryPlan((steps, { pool, readings }) => {
    const halvedSteps = buildRecommendations({
      pool: { ...pool, volumeL: pool.volumeL / 2 },
      readings,
    });
    expect(halvedSteps.map(({ amount }) => amount * 2)).toEqual(
      steps.map(({ amount }) => expect.closeTo(amount ?? 0, 8)),
    );
  });
});

test('no plan pushes pH out of range, beyond the 0.05 that baking soda may add', () => {
  assertForEveryPlan((steps, { pool, readings }) => {
    const finalPh = simulatePh(createWater(readings), steps, pool.volumeL);
    fc.pre(readings.ph >= 7.2 && readings.ph <= 7.8 && finalPh !== null);
    expect(finalPh).toBeGreaterThanOrEqual(7.2);
    expect(finalPh).toBeLessThanOrEqual(7.85);
  });
});

test('no plan overshoots pH to the other side of the range', () => {
  assertForEveryPlan((steps, { pool, readings }) => {
    const finalPh = simulatePh(createWater(readings), steps, pool.volumeL);
    fc.pre((readings.ph < 7.2 || readings.ph > 7.8) && finalPh !== null);
    expect(readings.ph < 7.2 ? finalPh <= 7.85 : finalPh >= 7.2).toBe(true);
  });
});

describe('a grid of 400 waters, 240 of them with pH out of range', () => {
  const pool = createPool();
  const isInRange = (ph) => ph >= 7.2 && ph <= 7.8;
  const outcomes = [6.2, 6.5, 6.8, 7, 7.2, 7.4, 7.6, 7.8, 8.1, 8.4]
    .flatMap((ph) => [40, 60, 80, 100, 120, 150, 180, 240].map((ta) => ({ ph, ta })))
    .flatMap((water) => [0, 20, 40, 70, 100].map((cya) => ({ ...water, cya })))
    .map((readings) => ({
      ph: readings.ph,
      finalPh: simulatePh(readings, buildRecommendations({ pool, readings }), pool.volumeL),
    }));

  test('no plan pushes pH out of range', () => {
    expect(outcomes.filter(({ ph, finalPh }) => isInRange(ph) && !isInRange(finalPh))).toEqual([]);
  });

  test('one plan corrects 110; the caps leave the rest to a retest', () => {
    expect(outcomes.filter(({ ph, finalPh }) => !isInRange(ph) && isInRange(finalPh))).toHaveLength(
      110,
    );
  });
});
