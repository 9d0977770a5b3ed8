import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';

import { groupItems, takeWhile } from '../../utils/collections';
import { calculateSum } from '../../utils/numbers';
import { convertQuantity, getBaseUnit } from '../units/quantities';

/**
 * Returns each product's use in each of the last `monthCount` calendar months, in its base unit.
 * The base unit is part of a product's key, so volumes are never added to masses.
 */
export function calculateMonthlyUsage({ treatments, monthCount, now }) {
  const monthStarts = Array.from({ length: monthCount }, (_, index) =>
    addMonths(startOfMonth(now), index + 1 - monthCount).toISOString(),
  );
  const doses = takeWhile(treatments, ({ at }) => at >= monthStarts[0]).filter(
    ({ quantity }) => quantity > 0,
  );
  const dosesByProduct = groupItems(doses, (dose) =>
    [dose.chemicalKind, dose.strengthPct, getBaseUnit(dose.unit), dose.productName].join('|'),
  );

  return [...dosesByProduct].map(([key, productDoses]) => {
    const { productName, strengthPct } = productDoses[0];
    const unit = getBaseUnit(productDoses[0].unit);
    const months = monthStarts.map((startAt) => ({ startAt, amount: 0 }));
    for (const dose of productDoses) {
      months.findLast(({ startAt }) => startAt <= dose.at).amount += convertQuantity(
        dose.quantity,
        dose.unit,
        unit,
      );
    }
    return {
      key,
      name: productName,
      strengthPct,
      unit,
      months,
      amount: calculateSum(months.map(({ amount }) => amount)),
    };
  });
}
