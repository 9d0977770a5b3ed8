import { useState } from 'react';

import { usePool } from '../../context/PoolContext';
import { formatProductLabel } from '../../domain/chemistry/products';
import { getBaseUnit, getDoseEntryUnit } from '../../domain/units/quantities';
import { findById } from '../../utils/collections';
import { Button } from '../common';
import { FieldError, FormSection, NumberField, UnitField } from '../forms';
import { getProductIcon } from '../icons';
import { ProductSheet } from '../inventory/ProductSheet';

export function DoseSection({ values, products, onChangeValues, onAddProduct }) {
  const { pool, formatter } = usePool();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const product = findById(products, values.productId);
  const isOptional = values.kind === 'shock';

  function handleSelect({ id, unit }) {
    const hasFittingUnit = values.unit && getBaseUnit(values.unit) === getBaseUnit(unit);
    onChangeValues({
      productId: id,
      unit: hasFittingUnit ? values.unit : getDoseEntryUnit(unit, pool.units),
    });
  }

  return (
    <FormSection
      icon="flask-outline"
      title={isOptional ? 'What did you add? (optional)' : 'What did you add?'}
    >
      <Button
        variant="tonal"
        icon={product ? getProductIcon(product) : 'chevron-down'}
        title={product ? formatProductLabel(product, formatter) : 'Choose a chemical'}
        onPress={() => setIsSheetOpen(true)}
      />
      <FieldError name="productId" />
      {product && (
        <>
          <NumberField
            name="quantity"
            label="Amount added"
            suffix={values.unit}
            hint={
              product.isCatalogEntry
                ? 'Not in your inventory, so no stock is deducted.'
                : `You have ${formatter.formatQuantity(product)} in stock.`
            }
          />
          <UnitField baseUnit={getBaseUnit(product.unit)} />
          {isOptional && (
            <Button
              variant="text"
              title="Log without a chemical"
              onPress={() => onChangeValues({ productId: null })}
            />
          )}
        </>
      )}
      {isSheetOpen && (
        <ProductSheet
          products={products}
          selectedId={values.productId}
          onSelect={handleSelect}
          onAddProduct={onAddProduct}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FormSection>
  );
}
