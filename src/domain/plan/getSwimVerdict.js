import { listOpenSteps, PLAN_HISTORY_DAYS } from './buildPlan';
import {
  isTestExpired,
  isTreatedAfterTest,
  listDosesSinceReading,
  PLAN_LIFETIME_DAYS,
} from './planSources';
import { WAITS } from './waits';
import { sortByKey, takeWhile } from '../../utils/collections';
import { getWindowStart, MS_PER_HOUR, shiftTimestamp } from '../../utils/dates';
import { getTreatedParam } from '../chemistry/productTypes';
import { hasHighCombinedChlorine } from '../chemistry/readingStatus';
import { MIN_STABILIZED_FC_PPM } from '../chemistry/rules/chlorineRule';

const SWIM_PH = { min: 7, max: 7.8 };
const MIN_FC_PPM = 1;
const EXCESSIVE_FC_PPM = 10;
export const MAX_FC_AFTER_SHOCK_PPM = 5;
const READING_NAMES = { ph: 'pH', fc: 'Chlorine' };
const DISSOLVING_KINDS = ['salt', 'stabilizer'];

/** @returns {'low' | 'high' | null} the side on which a reading is outside the swimming limits. */
function findLimitViolation(param, value, isStabilized) {
  if (param === 'ph') {
    if (value < SWIM_PH.min) return 'low';
    return value > SWIM_PH.max ? 'high' : null;
  }
  if (value < (isStabilized ? MIN_STABILIZED_FC_PPM : MIN_FC_PPM)) return 'low';
  return value >= EXCESSIVE_FC_PPM ? 'high' : null;
}

function checkReading(param, { tests, treatments, now }) {
  const name = READING_NAMES[param];
  const test = tests.find((candidate) => candidate[param] != null);
  if (!test) return { level: 'test', reason: `${name} has not been tested` };
  if (isTestExpired(test, now)) {
    return { level: 'test', reason: `${name} reading is over ${PLAN_LIFETIME_DAYS} days old` };
  }

  const isStabilized = tests.find(({ cya }) => cya != null)?.cya > 0;
  const violation = findLimitViolation(param, test[param], isStabilized);
  const neededShock = param === 'fc' && hasHighCombinedChlorine(test);
  if ((violation || neededShock) && listDosesSinceReading(treatments, test, param).length > 0) {
    return { level: 'test', reason: `${name} was dosed since the last test` };
  }
  return violation && { level: 'hold', reason: `${name} is ${violation}` };
}

function checkOpenShock({ plan }) {
  const hasOpenShock = listOpenSteps(plan).some(({ action }) => action === 'shock');
  return hasOpenShock && { level: 'hold', reason: 'Combined chlorine is high' };
}

function checkShockWait({ tests, treatments }) {
  const shock = treatments.find(({ kind }) => kind === 'shock');
  if (!shock) return null;
  const laterTests = takeWhile(tests, (test) => !isTreatedAfterTest(shock, test));
  if (laterTests.some(({ fc }) => fc <= MAX_FC_AFTER_SHOCK_PPM)) return null;
  return {
    level: 'hold',
    reason: `Shocked: wait until chlorine tests at ${MAX_FC_AFTER_SHOCK_PPM} or less`,
  };
}

function checkTimedWait({ treatments, now }) {
  const waits = treatments.flatMap((treatment) => {
    const swimHours = WAITS[getTreatedParam(treatment)]?.swimHours;
    if (!swimHours) return [];
    const until = shiftTimestamp(treatment.at, swimHours * MS_PER_HOUR);
    return until > now ? [{ level: 'hold', reason: 'Chemicals are mixing in', until }] : [];
  });
  return sortByKey(waits, 'until').pop();
}

/** The app cannot see the floor: a solid counts as dissolved after a day or a newer test. */
function checkDissolving({ tests, treatments, now }) {
  const windowStart = getWindowStart(now, 1);
  const dose = treatments.find(
    (treatment) =>
      DISSOLVING_KINDS.includes(treatment.chemicalKind) &&
      treatment.at > windowStart &&
      (!tests[0] || isTreatedAfterTest(treatment, tests[0])),
  );
  return dose && { level: 'hold', reason: `Wait until the ${dose.chemicalKind} has dissolved` };
}

/**
 * Reports on the readings and waits; it never calls water safe. `tests` and `treatments` are
 * newest first.
 * @returns {{ level: 'hold' | 'test' | 'ok', reason: string, until?: string, needsRetest?: boolean }}
 */
export function getSwimVerdict({ plan, tests, treatments, now }) {
  const historyStart = getWindowStart(now, PLAN_HISTORY_DAYS);
  const context = {
    plan,
    tests,
    now,
    treatments: takeWhile(treatments, ({ at }) => at >= historyStart),
  };
  // An open-ended reason precedes a timed wait, whose end would suggest that swimming is fine then.
  const findings = [
    checkShockWait(context),
    checkReading('ph', context),
    checkReading('fc', context),
    checkOpenShock(context),
    checkTimedWait(context),
    checkDissolving(context),
  ].filter(Boolean);
  const hold = findings.find(({ level }) => level === 'hold');
  if (hold) return { ...hold, needsRetest: findings.some(({ level }) => level === 'test') };
  return findings[0] ?? { level: 'ok', reason: 'By pH and chlorine' };
}
