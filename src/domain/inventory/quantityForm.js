import { getFieldSchemas } from '../../schemas';
import { createFormReader } from '../forms/createFormReader';
import { createMeasure } from '../units/measures';
import { convertQuantity } from '../units/quantities';

const POSITIVE_QUANTITY_SCHEMA = { ...getFieldSchemas('chemicals').quantity, exclusiveMinimum: 0 };

export function getQuantityMeasure(unit) {
  return createMeasure({ symbol: unit, decimalCount: 4 });
}

export function formatQuantityInput({ quantity, unit }, targetUnit, formatter) {
  return formatter.formatInput(
    convertQuantity(quantity, unit, targetUnit),
    getQuantityMeasure(targetUnit),
  );
}

export function readPositiveQuantity(reader, unit) {
  return reader.readNumber('quantity', POSITIVE_QUANTITY_SCHEMA, {
    measure: getQuantityMeasure(unit),
  });
}

export function parseQuantityValues(values, formatter) {
  const reader = createFormReader(values, formatter);
  const { unit } = values;
  return { result: { quantity: readPositiveQuantity(reader, unit), unit }, errors: reader.errors };
}
