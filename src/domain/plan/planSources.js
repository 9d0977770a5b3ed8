import { takeWhile } from '../../utils/collections';
import { getWindowStart } from '../../utils/dates';
import { findLatestTestsByParam } from '../chemistry/latestReadings';
import { getTreatedParam } from '../chemistry/productTypes';

export const PLAN_LIFETIME_DAYS = 3;

export function isTestExpired(test, now) {
  return test.takenAt < getWindowStart(now, PLAN_LIFETIME_DAYS);
}

/**
 * Maps each param to the test whose reading can open a step: the newest one that measured it,
 * unless that test is expired or was entered behind a later one. `tests` is newest first.
 */
export function findSourceTests(tests, pool, now) {
  const currentTests = takeWhile(tests, (test) => !isTestExpired(test, now));
  const latestTests = findLatestTestsByParam(currentTests, pool);
  const entries = Object.entries(latestTests)
    .filter(([, test]) => !test.isBackdated || test === tests[0])
    // Combined chlorine is meaningful only when both pads come from one sample.
    .filter(([param, test]) => param !== 'tc' || test === latestTests.fc);
  return Object.fromEntries(entries);
}

/** The link by testId holds even when either record's time is edited afterwards. */
export function isTreatedAfterTest(treatment, test) {
  return treatment.at > test.takenAt || treatment.testId === test.id;
}

/** Lists the treatments, logged from the plan or by hand, that outdate a reading of `test`. */
export function listDosesSinceReading(treatments, test, param) {
  return treatments.filter((treatment) => {
    // A routine tablet takes days to dissolve and does not replace a dose of the plan.
    const isRoutineTablet = treatment.chemicalKind === 'trichlor' && !treatment.testId;
    return (
      isTreatedAfterTest(treatment, test) &&
      getTreatedParam(treatment) === param &&
      !isRoutineTablet
    );
  });
}
