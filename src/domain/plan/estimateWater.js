import { isTreatedAfterTest } from './planSources';
import { mapKeysToObject } from '../../utils/collections';
import { calculateDose } from '../chemistry/calculateDose';
import { extractReadings } from '../chemistry/latestReadings';
import { createWater, DOSE_EFFECTS, projectDose } from '../chemistry/projection';
import { convertQuantity } from '../units/quantities';

function calculateDosePpm({ chemicalKind, strengthPct, quantity, unit }, volumeL) {
  const dosePerPpm = calculateDose({
    chemicalKind,
    strengthPct,
    volumeL,
    deltaPpm: 1,
    stockUnit: unit,
  });
  return convertQuantity(quantity, unit, dosePerPpm.unit) / dosePerPpm.amount;
}

/**
 * Returns the water now: each value starts from its latest reading, or from the assumed one, and
 * follows the doses poured after that reading. `treatments` is newest first.
 */
export function estimateWater({ testsByParam, latestTest, treatments, volumeL }) {
  const isAfterReading = (dose, param) =>
    isTreatedAfterTest(dose, testsByParam[param] ?? latestTest);
  const initialWater = createWater(extractReadings(testsByParam));
  const params = Object.keys(initialWater);

  return treatments
    .filter(
      (dose) =>
        DOSE_EFFECTS[dose.chemicalKind] && params.some((param) => isAfterReading(dose, param)),
    )
    .reduceRight((water, dose) => {
      const dosedWater = projectDose(water, dose.chemicalKind, calculateDosePpm(dose, volumeL));
      return mapKeysToObject(params, (param) =>
        isAfterReading(dose, param) ? dosedWater[param] : water[param],
      );
    }, initialWater);
}
