import {
  BALANCED_READINGS,
  createDose,
  createTest,
  getTimestamp,
} from '../../../../dev/scenarios/factories';
import { describeAdvice } from '../../../../src/domain/plan/text/describeAdvice';
import {
  describeCap,
  describeSideEffects,
  listDoseCautions,
} from '../../../../src/domain/plan/text/describeDose';
import { usFormatter } from '../../../utils/formatters';
import { ACID, createPlanContext } from '../../../utils/plan';

const SALT_POOL = { sanitizer: 'salt' };

function getFirstStep(readings, pool, treatments) {
  const context = createPlanContext({
    tests: [createTest({ ...BALANCED_READINGS, ...readings })],
    pool,
    treatments,
  });
  return { step: context.plan.steps[0], context: { ...context, formatter: usFormatter } };
}

test.each([
  [{ ta: 180 }, {}, /aerate/],
  [{ fc: 10, tc: 10 }, {}, /Stop adding chlorine/],
  [{ fc: 5, tc: 5 }, SALT_POOL, /Turn the salt cell down/],
  [{ ch: 1000 }, {}, /saturation index is 0\.\d+, so scale can form/],
  [{ cya: 100 }, {}, /50% of the pool, or 5,000 gal.*at most a third/],
  [{ cya: 70, salt: 4000 }, SALT_POOL, /15% of the pool/],
  [{ cya: 0, ph: 7.2 }, {}, /3\.3 lb of stabilizer in all/],
])('advice for %j in pool %j matches %s', (readings, pool, expectedText) => {
  const { step, context } = getFirstStep(readings, pool);

  expect(describeAdvice(step, context).text).toMatch(expectedText);
});

test.each([
  [{ ph: 6.2 }, {}, /aerate/],
  [{ fc: 1, tc: 3 }, {}, /second strip/],
  [{ cya: 70, salt: 2000 }, SALT_POOL, /Add half first \(43\.6 lb\)/],
  [{ ph: 8.4, ta: null }, {}, /assumes alkalinity 50 ppm/],
])('the caution for %j in pool %j matches %s', (readings, pool, expectedText) => {
  const { step, context } = getFirstStep(readings, pool);

  expect(listDoseCautions(step, context)).toEqual([expect.stringMatching(expectedText)]);
});

test('a test taken minutes after a dose is flagged as too early', () => {
  const { step, context } = getFirstStep({ ph: 8.4 }, {}, [
    createDose({ ...ACID, at: getTimestamp(0, '08:00') }),
  ]);

  expect(listDoseCautions(step, context)).toEqual([
    expect.stringMatching(/8:00 AM dose may not have mixed/),
  ]);
});

test('a capped alkalinity step gives the total and the retest time', () => {
  expect(describeCap(getFirstStep({ ta: 40 }).step, usFormatter)).toBe(
    'Partial dose, of 8.4 lb in all: retest in 6 h',
  );
});

test('acid names its effect on alkalinity', () => {
  expect(describeSideEffects(getFirstStep({ ph: 8.4 }).step, usFormatter)).toBe(
    'Also lowers alkalinity by about 9 ppm',
  );
});
