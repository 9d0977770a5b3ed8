import { getProductType, PRODUCT_TYPES } from './productTypes';

// A product is a Chemical from the inventory, or a catalog entry of the same shape without stock.

export const CATALOG_PRODUCTS = PRODUCT_TYPES.flatMap((type) =>
  type.strengthsPct.map((strengthPct) => ({
    id: `catalog:${type.id}:${strengthPct}`,
    isCatalogEntry: true,
    kind: type.kind,
    name: type.name,
    strengthPct,
    quantity: 0,
    unit: type.baseUnit,
  })),
);

/** Lists the owner's products of `kinds` in that order, then the catalog entries not owned. */
export function listProducts(kinds, chemicals) {
  const ownedProducts = kinds
    .flatMap((kind) => chemicals.filter((chemical) => chemical.kind === kind))
    .filter(({ kind, unit }) => getProductType(kind, unit))
    .map((chemical) => ({
      ...chemical,
      strengthPct:
        chemical.strengthPct ?? getProductType(chemical.kind, chemical.unit).strengthsPct[0],
    }));
  const catalogProducts = CATALOG_PRODUCTS.filter(
    (entry) =>
      kinds.includes(entry.kind) &&
      !ownedProducts.some((owned) => isEquivalentProduct(owned, entry)),
  );
  return [...ownedProducts, ...catalogProducts];
}

export function isSameProductType(left, right) {
  return getProductType(left.kind, left.unit) === getProductType(right.kind, right.unit);
}

export function isEquivalentProduct(left, right) {
  return isSameProductType(left, right) && left.strengthPct === right.strengthPct;
}

/** Returns "Muriatic acid 31.45%". The strength is left out for pure products. */
export function formatProductLabel({ name, strengthPct }, formatter) {
  if (strengthPct == null || strengthPct === 100) return name;
  const strengthText = `${formatter.formatNumber(strengthPct)}%`;
  return name.includes(strengthText) ? name : `${name} ${strengthText}`;
}
