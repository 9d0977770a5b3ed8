import { estimateWater } from './estimateWater';
import {
  findSourceTests,
  isTestExpired,
  isTreatedAfterTest,
  listDosesSinceReading,
} from './planSources';
import { scheduleSteps } from './scheduleSteps';
import { mapKeysToObject, takeWhile } from '../../utils/collections';
import { getWindowStart } from '../../utils/dates';
import { buildRecommendations, getStepSlot, STEP_SLOTS } from '../chemistry/buildRecommendations';
import { extractReadings, findLatestTestsByParam } from '../chemistry/latestReadings';
import { isChlorineMisread, listOutOfRangeParams } from '../chemistry/readingStatus';
import { calculateSaturationIndex } from '../chemistry/saturationIndex';

/** No test or treatment older than this affects a plan. */
export const PLAN_HISTORY_DAYS = 30;
const STABILIZER_DELAY_DAYS = 7;

const ACTIONS_BY_CHEMICAL_KIND = {
  alk_up: 'raise_alkalinity',
  ph_up: 'raise_ph',
  ph_down: 'lower_ph',
  calcium: 'raise_calcium',
  stabilizer: 'raise_stabilizer',
  salt: 'raise_salt',
};

function getDoseAction({ kind, chemicalKind }) {
  return ACTIONS_BY_CHEMICAL_KIND[chemicalKind] ?? (kind === 'shock' ? 'shock' : 'raise_chlorine');
}

/** Counts from the test, not from now: a reading taken too early stays too low as days pass. */
function hasUndissolvedStabilizer(treatments, stabilizerTest) {
  if (!stabilizerTest) return false;
  const windowStart = getWindowStart(stabilizerTest.takenAt, STABILIZER_DELAY_DAYS);
  return treatments.some(
    ({ chemicalKind, at }) => chemicalKind === 'stabilizer' && at > windowStart,
  );
}

/** Gathers what is known about one slot: its test, its stored record and the doses since. */
function collectSlotState({ slot, test, recommendations, treatments }) {
  const record = recommendations.find(
    (candidate) => candidate.testId === test.id && getStepSlot(candidate) === slot,
  );
  return { slot, test, record, doses: listDosesSinceReading(treatments, test, slot) };
}

function createDosedStep(slotState, pool, latestTest) {
  const { slot, test, record, doses } = slotState;
  const wasNeeded = record !== undefined || listOutOfRangeParams(test, pool).includes(slot);
  if (!wasNeeded || !isTreatedAfterTest(doses[0], latestTest)) return null;
  return {
    ...slotState,
    param: slot,
    action: getDoseAction(doses[0]),
    amount: null,
    state: 'done',
  };
}

function createUndosedStep(slotState, computedStep) {
  if (!computedStep) return null;
  const storedState = slotState.record?.state ?? 'open';
  // Without a dose, "done" means that advice was read. It lapses when the advice becomes a dose.
  const state = storedState === 'done' && computedStep.amount !== null ? 'open' : storedState;
  return { ...computedStep, ...slotState, state };
}

/**
 * Derives a pool's plan from its log, so that open amounts always follow the current volume,
 * ranges, products and poured doses. `tests` and `treatments` are newest first.
 * @returns null when the pool has no test.
 */
export function buildPlan({ pool, tests, treatments, recommendations, chemicals, now }) {
  const [latestTest] = tests;
  if (!latestTest) return null;

  const historyStart = getWindowStart(now, PLAN_HISTORY_DAYS);
  const recentTests = takeWhile(tests, ({ takenAt }) => takenAt >= historyStart);
  const recentTreatments = takeWhile(treatments, ({ at }) => at >= historyStart);
  const testsByParam = findLatestTestsByParam(recentTests, pool);
  const recentReadings = extractReadings(testsByParam);
  const sourceTests = findSourceTests(tests, pool, now);
  const slots = STEP_SLOTS.filter((slot) => sourceTests[slot]);
  const slotStates = mapKeysToObject(slots, (slot) =>
    collectSlotState({
      slot,
      test: sourceTests[slot],
      recommendations,
      treatments: recentTreatments,
    }),
  );

  const computedSteps = buildRecommendations({
    pool,
    chemicals,
    readings: extractReadings(sourceTests),
    recentReadings,
    water: estimateWater({
      testsByParam,
      latestTest,
      treatments: recentTreatments,
      volumeL: pool.volumeL,
    }),
    dosedSlots: slots.filter((slot) => slotStates[slot].doses.length > 0),
    skippedSlots: slots.filter((slot) => slotStates[slot].record?.state === 'dismissed'),
    productIds: mapKeysToObject(slots, (slot) => slotStates[slot].record?.productId),
    hasRecentStabilizerDose: hasUndissolvedStabilizer(recentTreatments, sourceTests.cya),
  });

  const steps = Object.values(slotStates)
    .map((slotState) =>
      slotState.doses.length > 0
        ? createDosedStep(slotState, pool, latestTest)
        : createUndosedStep(
            slotState,
            computedSteps.find((step) => getStepSlot(step) === slotState.slot),
          ),
    )
    .filter(Boolean);

  return {
    test: latestTest,
    isExpired: isTestExpired(latestTest, now),
    steps: scheduleSteps(steps, recentTreatments, now),
    testsByParam,
    recentTreatments,
    saturationIndex: calculateSaturationIndex({
      ...recentReadings,
      waterTempC: latestTest.waterTempC,
    }),
  };
}

/** Tells whether the plan has no steps although its total chlorine could not be judged. */
export function isPlanInconclusive({ test, steps }) {
  return steps.length === 0 && test.tc != null && (test.fc == null || isChlorineMisread(test));
}

export function listOpenSteps(plan) {
  return plan?.steps.filter(({ state }) => state === 'open') ?? [];
}
