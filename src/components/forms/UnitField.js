import { ChoiceField } from './ChoiceField';
import { usePool } from '../../context/PoolContext';
import { listUnits } from '../../domain/units/quantities';
import { mapKeysToObject } from '../../utils/collections';
import { ChipGroup, SegmentedControl } from '../common';

/** Picks the form's `unit` among those of `baseUnit`, or among all units without it. */
export function UnitField({ baseUnit, onChange }) {
  const { pool } = usePool();
  const options = mapKeysToObject(listUnits(pool.units, baseUnit), (unit) => unit);
  return (
    <ChoiceField
      name="unit"
      label="Unit"
      component={baseUnit ? SegmentedControl : ChipGroup}
      options={options}
      onChange={onChange}
    />
  );
}
