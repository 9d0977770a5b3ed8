import { useWatch } from 'react-hook-form';

import { FormSheet, NumberField, UnitField } from '../../components/forms';
import { usePool } from '../../context/PoolContext';
import { parseQuantityValues } from '../../domain/inventory/chemicalForm';
import { getBaseUnit } from '../../domain/units/quantities';
import { useValidatedForm } from '../../hooks/useValidatedForm';

/** Asks for a `{ quantity, unit }` in any unit of the same kind as `initialValue.unit`. */
export function QuantitySheet({ label, hint, initialValue, onSubmit, onClose, ...sheetProps }) {
  const { formatter } = usePool();
  const form = useValidatedForm({
    defaultValues: {
      quantity: formatter.formatInput(initialValue.quantity),
      unit: initialValue.unit,
    },
    parseValues: (values) => parseQuantityValues(values, formatter),
    onSubmit: (result) => {
      onClose();
      onSubmit(result);
    },
  });
  const unit = useWatch({ control: form.methods.control, name: 'unit' });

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
      <UnitField baseUnit={getBaseUnit(unit)} />
    </FormSheet>
  );
}
