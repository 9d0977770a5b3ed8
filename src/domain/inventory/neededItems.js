import { calculateShortage, isLowStock } from './stock';
import { formatProductLabel } from '../chemistry/products';
import { isOpenDose } from '../plan/scheduleSteps';
import { convertQuantity, toDoseQuantity } from '../units/quantities';

// A full shelf holds this many times the low threshold.
const FULL_STOCK_FACTOR = 4;

/**
 * Lists the pool's chemicals, then the products that the plan calls for and the owner lacks.
 * `required` is the plan's open dose of the product.
 */
export function listInventoryItems({ chemicals, plan, unitSystem }) {
  const doseSteps = plan?.steps.filter(isOpenDose) ?? [];
  const missingProducts = doseSteps
    .map(({ product }) => product)
    .filter(({ isCatalogEntry }) => isCatalogEntry);

  return [...chemicals, ...missingProducts].map((product) => {
    const step = doseSteps.find((candidate) => candidate.product.id === product.id);
    const required = step && toDoseQuantity(step, unitSystem);
    const isLow = isLowStock(product);
    return {
      product,
      required,
      shortage: required && calculateShortage(product, required),
      isLow,
      isNeeded: isLow || step !== undefined,
    };
  });
}

function getPlanQuantity({ product, required }) {
  return required ? convertQuantity(required.quantity, required.unit, product.unit) : 0;
}

/** Returns the stock as a fraction of a full shelf, or of the plan's dose when that is larger. */
export function calculateStockLevel(item) {
  const { quantity, lowThreshold = 0 } = item.product;
  if (quantity === 0) return 0;
  return quantity / Math.max(quantity, FULL_STOCK_FACTOR * lowThreshold, getPlanQuantity(item));
}

/** Returns the amount to buy so that the plan is covered and the threshold kept, or null. */
function calculatePurchase(item) {
  const { product } = item;
  const planQuantity = getPlanQuantity(item);
  return calculateShortage(product, {
    quantity: planQuantity + (product.lowThreshold ?? 0),
    unit: product.unit,
  });
}

export function formatShoppingList(pool, neededItems, formatter) {
  const lines = neededItems.map((item) => {
    const purchase = calculatePurchase(item);
    const amountText = purchase
      ? `buy at least ${formatter.formatDose(purchase)}`
      : `${formatter.formatQuantity(item.required)} needed, enough in stock`;
    return `• ${formatProductLabel(item.product, formatter)}: ${amountText}`;
  });
  return [`Shopping list for ${pool.name}`, ...lines].join('\n');
}
