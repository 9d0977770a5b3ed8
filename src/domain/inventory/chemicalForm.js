import { formatQuantityInput, getQuantityMeasure } from './quantityForm';
import { getFieldSchemas } from '../../schemas';
import { findById, mapKeysToObject } from '../../utils/collections';
import { getProductType, PRODUCT_TYPES } from '../chemistry/productTypes';
import { createFormReader } from '../forms/createFormReader';
import { createMeasure } from '../units/measures';
import { getBaseUnit, listUnits } from '../units/quantities';

const CHEMICAL_FIELDS = getFieldSchemas('chemicals');

function getTypeDefaults(type, formatter) {
  return {
    typeId: type.id,
    name: type.id === 'other' ? '' : type.name,
    strengthPct: formatter.formatInput(type.strengthsPct[0]),
    unit: listUnits(formatter.unitSystem, type.baseUnit)[0],
  };
}

function formatAmounts(chemical, unit, formatter) {
  const formatAmount = (amount) =>
    formatQuantityInput({ quantity: amount, unit: chemical.unit }, unit, formatter);
  return {
    unit,
    quantity: formatAmount(chemical.quantity),
    lowThreshold: formatAmount(chemical.lowThreshold),
  };
}

/** Starts from the `chemical` to edit, or from a `template` of `{ kind, unit, strengthPct }`. */
export function createChemicalValues({ chemical, template, formatter }) {
  const product = chemical ?? template;
  const type = product ? getProductType(product.kind, product.unit) : PRODUCT_TYPES[0];
  const values = {
    ...getTypeDefaults(type, formatter),
    strengthPct: formatter.formatInput(product?.strengthPct ?? type.strengthsPct[0]),
    quantity: '',
    lowThreshold: '',
  };
  return chemical
    ? { ...values, name: chemical.name, ...formatAmounts(chemical, chemical.unit, formatter) }
    : values;
}

/** Returns the values that follow a new type. A typed name and a unit that fits are kept. */
export function changeChemicalType(values, typeId, formatter) {
  if (typeId === values.typeId) return {};
  const type = findById(PRODUCT_TYPES, typeId);
  const defaults = getTypeDefaults(type, formatter);
  const hasTypedName =
    values.name !== '' && values.name !== findById(PRODUCT_TYPES, values.typeId).name;
  const hasFittingUnit = getProductType(type.kind, values.unit) === type;
  return {
    ...defaults,
    name: hasTypedName ? values.name : defaults.name,
    unit: hasFittingUnit ? values.unit : defaults.unit,
  };
}

/** Saved amounts are converted to the new unit. Amounts just typed are taken to be meant in it. */
export function changeChemicalUnit(values, unit, { chemical, formatter }) {
  const isConvertible =
    chemical &&
    [values.unit, unit].every((name) => getBaseUnit(name) === getBaseUnit(chemical.unit));
  if (!isConvertible) return { unit };

  const shownAmounts = formatAmounts(chemical, values.unit, formatter);
  const convertedAmounts = formatAmounts(chemical, unit, formatter);
  return mapKeysToObject(Object.keys(convertedAmounts), (name) =>
    values[name] === shownAmounts[name] ? convertedAmounts[name] : values[name],
  );
}

export function parseChemicalValues(values, { chemical, formatter }) {
  const reader = createFormReader(values, formatter);
  const type = findById(PRODUCT_TYPES, values.typeId);
  const measure = getQuantityMeasure(values.unit);
  const result = {
    kind: type.kind,
    name: reader.readText('name', CHEMICAL_FIELDS.name, 'Give this product a name.'),
    strengthPct: reader.readNumber('strengthPct', CHEMICAL_FIELDS.strengthPct, {
      measure: createMeasure({ symbol: '%' }),
      isOptional: !type.param,
    }),
    unit: values.unit,
    quantity: reader.readNumber('quantity', CHEMICAL_FIELDS.quantity, {
      measure,
      storedValue: chemical?.quantity,
    }),
    lowThreshold:
      reader.readNumber('lowThreshold', CHEMICAL_FIELDS.lowThreshold, {
        measure,
        isOptional: true,
      }) ?? 0,
  };
  return { result, errors: reader.errors };
}
