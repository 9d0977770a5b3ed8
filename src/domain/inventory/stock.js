import { getFieldSchemas } from '../../schemas';
import { findById } from '../../utils/collections';
import { roundTo } from '../../utils/numbers';
import { convertQuantity, getBaseUnit } from '../units/quantities';

const MAX_QUANTITY = getFieldSchemas('chemicals').quantity.maximum;
const STOCK_DECIMAL_COUNT = 6;

export function isLowStock({ quantity, lowThreshold }) {
  return quantity < lowThreshold;
}

export function addToStock(chemical, quantity) {
  const total = roundTo(chemical.quantity + quantity, STOCK_DECIMAL_COUNT);
  return { ...chemical, quantity: Math.min(total, MAX_QUANTITY) };
}

function toStockQuantity({ quantity, unit }, chemical) {
  return roundTo(convertQuantity(quantity, unit, chemical.unit), STOCK_DECIMAL_COUNT);
}

/** Returns the `{ amount, unit }` by which `required` exceeds the product's stock, or null. */
export function calculateShortage(product, required) {
  const amount = roundTo(
    toStockQuantity(required, product) - product.quantity,
    STOCK_DECIMAL_COUNT,
  );
  return amount > 0 ? { amount, unit: product.unit } : null;
}

/** The chemical may have been deleted, or changed between liquid and solid, since the dose. */
function findStockedChemical(chemicals, treatment) {
  const chemical = treatment?.chemicalId && findById(chemicals, treatment.chemicalId);
  return chemical && getBaseUnit(chemical.unit) === getBaseUnit(treatment.unit)
    ? chemical
    : undefined;
}

function isSameDose(left, right) {
  return ['chemicalId', 'quantity', 'unit'].every((field) => left?.[field] === right?.[field]);
}

/**
 * Moves stock for a treatment that is created (`next` only), deleted (`previous` only) or edited.
 * What `previous` really deducted is returned first; then `next` takes what it can, down to 0.
 * @returns {{ treatment, changedChemicals, shortage }} `treatment` is `next` with its deduction.
 */
export function reconcileStock({ chemicals, previous, next }) {
  if (isSameDose(previous, next)) {
    return {
      treatment: next && { ...next, deducted: previous?.deducted },
      changedChemicals: [],
      shortage: null,
    };
  }

  const changedChemicals = new Map();
  const refundedChemical = previous?.deducted && findStockedChemical(chemicals, previous);
  if (refundedChemical) {
    const refund = toStockQuantity(previous.deducted, refundedChemical);
    changedChemicals.set(refundedChemical.id, addToStock(refundedChemical, refund));
  }

  const chemical = findStockedChemical([...chemicals, ...changedChemicals.values()], next);
  let deducted;
  if (chemical) {
    deducted = {
      quantity: Math.min(toStockQuantity(next, chemical), chemical.quantity),
      unit: chemical.unit,
    };
    changedChemicals.set(chemical.id, addToStock(chemical, -deducted.quantity));
  }
  return {
    treatment: next && { ...next, deducted },
    changedChemicals: [...changedChemicals.values()],
    shortage: chemical ? calculateShortage(chemical, next) : null,
  };
}

export function describeStockout(productName, shortage, formatter) {
  return `${productName}: that was ${formatter.formatDose(shortage)} more than you had in stock, so it is now at 0.`;
}
