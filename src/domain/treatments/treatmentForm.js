import { toProductFields } from './treatmentKinds';
import { getFieldSchemas } from '../../schemas';
import { findById } from '../../utils/collections';
import { isEquivalentProduct, listProducts } from '../chemistry/products';
import { PRODUCT_TYPES } from '../chemistry/productTypes';
import { createFormReader } from '../forms/createFormReader';
import { readPositiveQuantity } from '../inventory/quantityForm';
import { getBaseUnit } from '../units/quantities';

const TREATMENT_FIELDS = getFieldSchemas('treatments');
const CHEMICAL_KINDS = [...new Set(PRODUCT_TYPES.map(({ kind }) => kind))];
const RECORDED_PRODUCT_ID = 'recorded';

export const MAX_NOTES_LENGTH = TREATMENT_FIELDS.notes.maxLength;

export function acceptsProduct(kind) {
  return kind === 'dose' || kind === 'shock';
}

/** Returns the product as the treatment recorded it, whatever became of the chemical since. */
function getRecordedProduct(treatment, chemicals) {
  const chemical = findById(chemicals, treatment.chemicalId);
  const hasStock = chemical && getBaseUnit(chemical.unit) === getBaseUnit(treatment.unit);
  return {
    id: hasStock ? chemical.id : RECORDED_PRODUCT_ID,
    isCatalogEntry: !hasStock,
    kind: treatment.chemicalKind,
    name: treatment.productName,
    strengthPct: treatment.strengthPct,
    quantity: hasStock ? chemical.quantity : 0,
    unit: hasStock ? chemical.unit : treatment.unit,
  };
}

/** Lists the products that a treatment can name. An edited treatment's own product is first. */
export function listTreatmentProducts(chemicals, treatment) {
  const products = listProducts(CHEMICAL_KINDS, chemicals);
  if (!treatment?.chemicalKind) return products;

  const recordedProduct = getRecordedProduct(treatment, chemicals);
  const isDuplicate = (product) =>
    product.isCatalogEntry
      ? isEquivalentProduct(product, recordedProduct)
      : product.id === recordedProduct.id;
  return [recordedProduct, ...products.filter((product) => !isDuplicate(product))];
}

export function createTreatmentValues({ treatment, products, formatter }) {
  return {
    kind: treatment?.kind ?? 'dose',
    productId: treatment?.chemicalKind ? products[0].id : null,
    quantity: formatter.formatInput(treatment?.quantity),
    unit: treatment?.unit ?? null,
    title: treatment?.title ?? '',
    at: treatment?.at ?? null,
    notes: treatment?.notes ?? '',
  };
}

export function parseTreatmentValues(values, { products, formatter, now }) {
  const reader = createFormReader(values, formatter);
  const { kind, unit } = values;
  const product = acceptsProduct(kind) ? findById(products, values.productId) : undefined;
  if (kind === 'dose' && !product) reader.addError('productId', 'Choose the chemical you added.');

  const result = {
    kind,
    ...toProductFields(product),
    quantity: product && readPositiveQuantity(reader, unit),
    unit: product && unit,
    title: kind === 'other' ? reader.readText('title', TREATMENT_FIELDS.title) : undefined,
    at: reader.readPastTimestamp('at', now),
    notes: reader.readText('notes', TREATMENT_FIELDS.notes),
  };
  return { result, errors: reader.errors };
}
