import { COLLECTION_NAMES, findSchemaViolation } from '../../schemas';
import { getProductType } from '../chemistry/productTypes';
import { getBaseUnit } from '../units/quantities';

const RECORD_NAMES = {
  pools: 'pool',
  tests: 'test',
  recommendations: 'plan step',
  treatments: 'treatment',
  chemicals: 'chemical',
  tasks: 'reminder',
  pumpPlans: 'pump plan',
  weatherCaches: 'forecast',
  insights: 'insight',
};

const REFERENCED_COLLECTIONS = Object.entries({
  poolId: 'pools',
  testId: 'tests',
  recommendationId: 'recommendations',
  chemicalId: 'chemicals',
});

function findUnitProblem(kind, unit) {
  return getProductType(kind, unit) ? null : `cannot be measured in ${unit}`;
}

/** Rules that span fields, which the schemas cannot state. */
const RECORD_RULES = {
  pools: ({ customRanges = {} }) =>
    Object.values(customRanges).some(({ min, max }) => min >= max) &&
    'has a target range that ends before it starts',
  chemicals: ({ kind, unit }) => findUnitProblem(kind, unit),
  treatments: ({ chemicalId, chemicalKind, unit, deducted }) => {
    if (!chemicalKind) return (chemicalId || deducted) && 'names no product or amount';
    if (deducted && getBaseUnit(deducted.unit) !== getBaseUnit(unit))
      return 'mixes a volume with a weight';
    return findUnitProblem(chemicalKind, unit);
  },
};

function findRecordProblem(name, record, recordsById) {
  const violation = findSchemaViolation(name, record);
  if (violation) return `is not valid (${violation})`;
  if (recordsById.has(record.id)) return 'appears twice';
  return RECORD_RULES[name]?.(record);
}

function findReferenceProblem(record, indexes) {
  for (const [field, name] of REFERENCED_COLLECTIONS) {
    if (record[field] === undefined) continue;
    const target = indexes[name].get(record[field]);
    if (!target || (target.poolId ?? target.id) !== record.poolId) {
      return `belongs to a ${RECORD_NAMES[name]} that is missing`;
    }
  }
  return null;
}

/** Checks every record and reference. Returns the first problem in the owner's words, or null. */
export function findDataProblem(data) {
  const indexes = {};
  for (const name of COLLECTION_NAMES) {
    if (!Array.isArray(data?.[name])) return `the ${RECORD_NAMES[name]} list is missing`;
    indexes[name] = new Map();
    for (const [index, record] of data[name].entries()) {
      const problem = findRecordProblem(name, record, indexes[name]);
      if (problem) return `${RECORD_NAMES[name]} ${index + 1} ${problem}`;
      indexes[name].set(record.id, record);
    }
  }

  for (const name of COLLECTION_NAMES) {
    for (const [index, record] of data[name].entries()) {
      const problem = findReferenceProblem(record, indexes);
      if (problem) return `${RECORD_NAMES[name]} ${index + 1} ${problem}`;
    }
  }

  const violation = findSchemaViolation('settings', data.settings);
  if (violation) return `the settings are not valid (${violation})`;
  const { currentPoolId } = data.settings;
  return currentPoolId && !indexes.pools.has(currentPoolId) ? 'the selected pool is missing' : null;
}
