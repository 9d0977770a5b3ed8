import { useWatch } from 'react-hook-form';

import { FormSheet, NumberField, UnitField } from '../../components/forms';
import { usePool } from '../../context/PoolContext';
import { formatQuantityInput, parseQuantityValues } from '../../domain/inventory/quantityForm';
import { getBaseUnit } from '../../domain/units/quantities';
import { useValidatedForm } from '../../hooks/useValidatedForm';

/** Asks for a `{ quantity, unit }` in any unit of the same kind as `initialValue.unit`. */
export function QuantitySheet({ label, hint, initialValue, onSubmit, onClose, ...sheetProps }) {
  const { formatter } = usePool();
  const formatInitialQuantity = (targetUnit) =>
    initialValue.quantity === undefined
      ? ''
      : formatQuantityInput(initialValue, targetUnit, formatter);
  const form = useValidatedForm({
    defaultValues: {
      quantity: formatInitialQuantity(initialValue.unit),
      unit: initialValue.unit,
    },
    parseValues: (values) => parseQuantityValues(values, formatter),
    onSubmit: (result) => {
      onClose();
      onSubmit(result);
    },
  });
  const unit = useWatch({ control: form.methods.control, name: 'unit' });

  // A suggested amount is converted. A typed one is taken to be meant in the new unit.
  function handleUnitChange(nextUnit) {
    const typedText = form.methods.getValues('quantity');
    const isUnchanged = typedText === formatInitialQuantity(unit);
    form.setValues({
      unit: nextUnit,
      quantity: isUnchanged ? formatInitialQuantity(nextUnit) : typedText,
    });
  }

  return (
    <FormSheet form={form} onClose={onClose} {...sheetProps}>
      <NumberField
        name="quantity"
        label={label}
        suffix={unit}
        hint={hint}
        autoFocus
        selectTextOnFocus
      />
      <UnitField baseUnit={getBaseUnit(unit)} onChange={handleUnitChange} />
    </FormSheet>
  );
}
