import { setDueDate } from '../../src/domain/tasks/taskTransitions';
import { COLLECTION_NAMES } from '../../src/schemas';
import { mapKeysToObject, omitNullish } from '../../src/utils/collections';
import { shiftDateKey, toLocalDate } from '../../src/utils/dates';

// Scenarios and tests share one present: Wednesday, July 14, 2027, at 10:00 local time.
export const TODAY = '2027-07-14';
export const POOL_ID = 'pool-1';

/** Returns the ISO timestamp of a local time, `dayOffset` days from TODAY. */
export function getTimestamp(dayOffset, timeOfDay = '08:00') {
  return toLocalDate(shiftDateKey(TODAY, dayOffset), timeOfDay).toISOString();
}

export const NOW = getTimestamp(0, '10:00');

let idCount = 0;

/** Has the length of a real id, so generated logs have a realistic size. */
export function createSequentialId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export const BALANCED_READINGS = { fc: 3, tc: 3, ph: 7.6, ta: 100, ch: 250, cya: 40 };

/** The reference pool: 10,000 US gal, plaster, chlorine. */
export function createPool(overrides) {
  return {
    id: POOL_ID,
    name: 'Backyard',
    sanitizer: 'chlorine',
    install: 'inground',
    surface: 'plaster',
    volumeL: 37854,
    pumpFlowLpm: 170.34,
    equipment: 'simple',
    units: 'imperial',
    createdAt: getTimestamp(-400),
    ...overrides,
  };
}

function createRecord(fields) {
  return omitNullish({ id: createSequentialId(), poolId: POOL_ID, ...fields });
}

export function createTest(overrides) {
  return createRecord({ takenAt: getTimestamp(0, '08:12'), method: 'strip', ...overrides });
}

export function createTreatment(overrides) {
  return createRecord({ at: getTimestamp(0, '09:00'), kind: 'brush', ...overrides });
}

export function createDose(overrides) {
  return createTreatment({
    kind: 'dose',
    chemicalKind: 'liquid_chlorine',
    productName: 'Liquid chlorine',
    quantity: 0.5,
    unit: 'L',
    ...overrides,
  });
}

export function createChemical(overrides) {
  return createRecord({
    kind: 'liquid_chlorine',
    name: 'Liquid chlorine',
    quantity: 2,
    unit: 'L',
    lowThreshold: 0,
    ...overrides,
  });
}

export function createTask({ dueInDays = 0, ...overrides } = {}) {
  const task = { kind: 'brush', intervalDays: 7, timeOfDay: '09:00', enabled: true, ...overrides };
  return createRecord({ ...setDueDate(task, shiftDateKey(TODAY, dueInDays)), ...overrides });
}

/** Returns every collection and the settings. The default holds the reference pool only. */
export function createData({ settings, ...collections } = {}) {
  return {
    ...mapKeysToObject(COLLECTION_NAMES, () => []),
    pools: [createPool()],
    ...collections,
    settings: { appearance: 'system', aiInsightsEnabled: false, ...settings },
  };
}
