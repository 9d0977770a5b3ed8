import { findById } from '../../../utils/collections';
import { convertQuantity } from '../../units/quantities';
import { calculateDose } from '../calculateDose';
import {
  CATALOG_PRODUCTS,
  isEquivalentProduct,
  isSameProductType,
  listProducts,
} from '../products';
import { projectDose } from '../projection';

/** Returns a step without an amount. `holdReason` says why a reading gets no dose for now. */
export function createAdviceStep(context, fields) {
  return {
    status: context.statuses[fields.param],
    reading: context.readings[fields.param],
    chemicalKind: null,
    amount: null,
    unit: null,
    waterBefore: context.water,
    waterAfter: context.water,
    ...fields,
  };
}

export function createReplacementStep(context, { param, action }) {
  const reading = context.readings[param];
  const target = context.ranges[param].max;
  return createAdviceStep(context, {
    param,
    action,
    target,
    replacementFraction: (reading - target) / reading,
  });
}

function findChosenProduct(products, productId) {
  if (!productId) return undefined;
  // A chosen catalog entry stays chosen after the owner adds it to the inventory.
  const catalogEntry = findById(CATALOG_PRODUCTS, productId);
  return catalogEntry
    ? products.find((product) => isEquivalentProduct(product, catalogEntry))
    : findById(products, productId);
}

function selectProduct({ products, kinds, avoidedKinds, getDose }) {
  const hasEnoughStock = (product) => {
    const { amount, unit } = getDose(product);
    return convertQuantity(product.quantity, product.unit, unit) >= amount;
  };
  const stockedProducts = products.filter(
    ({ kind, quantity }) => quantity > 0 && !avoidedKinds.includes(kind),
  );
  const defaultProduct = CATALOG_PRODUCTS.find(({ kind }) => kind === kinds[0]);
  return (
    stockedProducts.find(hasEnoughStock) ??
    stockedProducts[0] ??
    products.find((product) => isSameProductType(product, defaultProduct))
  );
}

/**
 * Returns a step that doses `deltaPpm` with a product of `kinds`, whose first is the default.
 * `neededPpm` is the dose that would reach the target; the step is capped when it is larger.
 */
export function createDoseStep(
  context,
  { kinds, avoidedKinds = [], deltaPpm, neededPpm = deltaPpm, ...fields },
) {
  const getDose = (product, ppm = deltaPpm) =>
    calculateDose({
      chemicalKind: product.kind,
      strengthPct: product.strengthPct,
      stockUnit: product.unit,
      volumeL: context.pool.volumeL,
      deltaPpm: ppm,
    });
  const products = listProducts(kinds, context.chemicals);
  const product =
    findChosenProduct(products, context.productId) ??
    selectProduct({ products, kinds, avoidedKinds, getDose });

  return createAdviceStep(context, {
    ...fields,
    ...getDose(product),
    chemicalKind: product.kind,
    product,
    products,
    avoidedKinds,
    deltaPpm,
    isCapped: neededPpm - deltaPpm > 1e-6,
    totalAmount: getDose(product, neededPpm).amount,
    waterAfter: projectDose(context.water, product.kind, deltaPpm),
  });
}
