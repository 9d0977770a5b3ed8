import {
  BALANCED_READINGS,
  createDose,
  createTest,
  getTimestamp,
} from '../../../../dev/scenarios/factories';
import { listOpenSteps } from '../../../../src/domain/plan/buildPlan';
import { calculateRetestAt } from '../../../../src/domain/plan/waits';
import { summarizeStep } from '../../../utils/chemistry';
import { ACID, BAKING_SODA, createPlanContext, STABILIZER } from '../../../utils/plan';

function summarizeOpenSteps(tests, treatments) {
  return listOpenSteps(createPlanContext({ tests, treatments }).plan).map(summarizeStep);
}

function createPastTest(dayOffset, readings) {
  return createTest({ takenAt: getTimestamp(dayOffset), ...readings });
}

describe('across tests', () => {
  test('a newer test retires only the steps for the readings it measured', () => {
    expect(
      summarizeOpenSteps([createPastTest(-1, { ph: 8.4, ch: 100 }), createTest({ ph: 7.6 })]),
    ).toEqual(['18 lb calcium']);
  });

  test('a new FC reading is not paired with an older TC reading', () => {
    expect(
      summarizeOpenSteps([createPastTest(-1, { fc: 5, tc: 5 }), createTest({ fc: 3 })]),
    ).toEqual([]);
  });

  test('a backdated test opens no step', () => {
    expect(
      summarizeOpenSteps([
        createPastTest(-1, { ch: 100, isBackdated: true }),
        createTest({ ph: 7.6 }),
      ]),
    ).toEqual([]);
  });

  test('a plan more than 3 days old has no steps and is expired', () => {
    expect(createPlanContext({ tests: [createPastTest(-3, { ph: 8.4 })] }).plan).toMatchObject({
      isExpired: true,
      steps: [],
    });
  });

  test.each([
    [-29, '28.8 fl oz ph_down'],
    [-31, '12 fl oz ph_down'],
  ])('TA 120 from day %d gives a skipped pad %s', (dayOffset, expectedStep) => {
    expect(
      summarizeOpenSteps([createPastTest(dayOffset, { ta: 120 }), createTest({ ph: 8.4 })]),
    ).toEqual([expectedStep]);
  });

  test('a skipped pad is projected through the doses since its last reading', () => {
    const tests = [createPastTest(-1, { ta: 40, cya: 40 }), createTest({ ph: 8.4 })];

    expect(
      summarizeOpenSteps(tests, [createDose({ ...BAKING_SODA, at: getTimestamp(-1, '09:00') })]),
    ).toEqual(['21.6 fl oz ph_down']);
  });

  test('a dose is not counted again after its reading was retested', () => {
    const tests = [createPastTest(-1, { ph: 8.4, ta: 40, cya: 40 }), createTest({ ta: 90 })];

    expect(
      summarizeOpenSteps(tests, [createDose({ ...BAKING_SODA, at: getTimestamp(-1, '09:00') })]),
    ).toEqual(['21.6 fl oz ph_down']);
  });
});

describe('doses logged by hand', () => {
  test('acid closes the pH step', () => {
    expect(summarizeOpenSteps([createTest({ ph: 8.4 })], [createDose(ACID)])).toEqual([]);
  });

  test('a tablet leaves the chlorine step open', () => {
    const tablet = createDose({ chemicalKind: 'trichlor', unit: 'lb' });

    expect(summarizeOpenSteps([createTest({ fc: 1 })], [tablet])).toEqual([
      '25.6 fl oz liquid_chlorine',
    ]);
  });

  test.each([
    [-6, 'recent_stabilizer_dose'],
    [-8, '1.7 lb stabilizer'],
  ])('stabilizer on day %d gives %s', (dayOffset, expectedStep) => {
    const treatments = [createDose({ ...STABILIZER, at: getTimestamp(dayOffset) })];

    expect(summarizeOpenSteps([createTest({ cya: 0, ph: 7.6, ta: 80 })], treatments)).toEqual([
      expectedStep,
    ]);
  });
});

describe('timing', () => {
  const [alkalinity, acid, chlorine, calcium] = createPlanContext({
    tests: [createTest({ ...BALANCED_READINGS, ta: 40, ph: 8.4, fc: 1, tc: 1, ch: 100 })],
  }).plan.steps;

  test('acid waits for the baking soda that its amount counts on', () => {
    expect(acid.prerequisite.slot).toBe(alkalinity.slot);
  });

  test('chlorine has no prerequisite', () => {
    expect(chlorine.prerequisite).toBeUndefined();
  });

  test('calcium moves to the day after baking soda', () => {
    expect(calcium.isForTomorrow).toBe(true);
  });

  test.each([
    ['09:00', getTimestamp(0, '15:00')],
    ['19:00', getTimestamp(1, '08:00')],
  ])('acid at %s is retested 6 h later, in daylight', (timeOfDay, expectedRetestAt) => {
    const now = getTimestamp(0, timeOfDay);
    const { plan } = createPlanContext({
      tests: [createTest({ ph: 8.4 })],
      treatments: [createDose({ ...ACID, at: now })],
      now,
    });

    expect(calculateRetestAt(plan, now)).toBe(expectedRetestAt);
  });
});
