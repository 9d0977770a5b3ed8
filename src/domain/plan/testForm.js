import { getFieldSchemas } from '../../schemas';
import { mapKeysToObject } from '../../utils/collections';
import { ALL_PARAMS, PARAMETERS } from '../chemistry/parameters';
import { createFormReader } from '../forms/createFormReader';
import { createMeasure, TEMPERATURE_MEASURES } from '../units/measures';

const TEST_FIELDS = getFieldSchemas('tests');

/** `takenAt` is null until the owner picks a time, and then means the moment of saving. */
export function createTestValues(test, formatter) {
  return {
    method: test?.method ?? 'strip',
    takenAt: test?.takenAt ?? null,
    waterTemp: formatter.formatInput(test?.waterTempC, TEMPERATURE_MEASURES[formatter.unitSystem]),
    ...mapKeysToObject(ALL_PARAMS, (param) => formatter.formatInput(test?.[param])),
  };
}

export function listEnteredParams(values) {
  return ALL_PARAMS.filter((param) => values[param].trim() !== '');
}

export function parseTestValues(values, { test, formatter, now }) {
  const reader = createFormReader(values, formatter);
  const readings = mapKeysToObject(ALL_PARAMS, (param) =>
    reader.readNumber(param, TEST_FIELDS[param], {
      measure: createMeasure({ symbol: PARAMETERS[param].unit }),
      isOptional: true,
    }),
  );
  const waterTempC = reader.readNumber('waterTemp', TEST_FIELDS.waterTempC, {
    measure: TEMPERATURE_MEASURES[formatter.unitSystem],
    storedValue: test?.waterTempC,
    isOptional: true,
  });
  if (listEnteredParams(values).length === 0) {
    reader.addError('form', 'Add at least one reading.');
  }
  const takenAt = reader.readPastTimestamp('takenAt', now);
  return {
    result: { ...readings, method: values.method, takenAt, waterTempC },
    errors: reader.errors,
  };
}
