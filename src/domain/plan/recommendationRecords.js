import { buildPlan } from './buildPlan';
import { findById } from '../../utils/collections';
import { getStepSlot } from '../chemistry/buildRecommendations';

/** Returns the Recommendation that stores a plan step as it is shown now. */
export function toRecommendation(step, createId) {
  const { test, record, param, status, action, chemicalKind, amount, unit, state } = step;
  return {
    id: record?.id ?? createId(),
    poolId: test.poolId,
    testId: test.id,
    param,
    status,
    action,
    chemicalKind,
    amount,
    unit,
    state,
    productId: record?.productId,
  };
}

/** Tells whether saving `test`, which was `previousTest` before an edit, outdates a record. */
function isOutdated(record, { test, previousTest, tests, treatments }) {
  if (record.testId === test.id) {
    const params = [record.param, getStepSlot(record)];
    const hasChangedReading = params.some((param) => test[param] !== previousTest[param]);
    return (
      hasChangedReading &&
      !treatments.some(({ recommendationId }) => recommendationId === record.id)
    );
  }
  return (
    record.state === 'open' &&
    (test[record.param] != null || test[getStepSlot(record)] != null) &&
    tests.find(({ id }) => id === record.testId).takenAt <= test.takenAt
  );
}

function insertTest(tests, test, previousTest) {
  const otherTests = previousTest ? tests.filter(({ id }) => id !== test.id) : tests;
  const index = otherTests.findIndex(({ takenAt }) => takenAt <= test.takenAt);
  return index === -1
    ? [...otherTests, test]
    : otherTests.slice(0, index).concat(test, otherTests.slice(index));
}

/**
 * Returns the Recommendations that saving `test` adds, updates and removes. Open steps of earlier
 * tests are retired for the readings that it measured. `planInputs` is the state before saving.
 */
export function reconcileRecommendations({ planInputs, test, previousTest, createId }) {
  const { tests, treatments, recommendations } = planInputs;
  const context = { test, previousTest, tests, treatments };
  const outdatedRecords = recommendations.filter((record) => isOutdated(record, context));
  const keptRecords = recommendations.filter((record) => !outdatedRecords.includes(record));

  const plan = buildPlan({
    ...planInputs,
    tests: insertTest(tests, test, previousTest),
    recommendations: keptRecords,
  });
  const steps = plan.steps.filter((step) => step.test === test && step.state === 'open');
  const createRecord = (step) => toRecommendation(step, createId);
  const added = steps.filter(({ record }) => !record).map(createRecord);
  const updated = steps.filter(({ record }) => record).map(createRecord);
  const unneededRecords = keptRecords.filter(
    ({ id, testId, state }) => testId === test.id && state === 'open' && !findById(updated, id),
  );
  return { added, updated, removed: [...outdatedRecords, ...unneededRecords] };
}
